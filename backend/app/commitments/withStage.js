/** Finalizing a stage closes its commitments, and reopening it as a mistake opens those again. */
import { COMMITMENT } from '#rules';

async function changesTo(db, stageId, matching, values) {
  const commitments = db
    .selectFrom('commitments')
    .selectAll()
    .where((where) => where.and({ stageId, ...matching }));
  return (await commitments.execute()).map((before) => ({ kind: COMMITMENT, before, values }));
}

export const commitmentsClosed = (db, stageId) =>
  changesTo(db, stageId, { status: 'open' }, { status: 'closed', isClosedWithStage: 1 });

export const commitmentsReopened = (db, stageId) =>
  changesTo(db, stageId, { isClosedWithStage: 1 }, { status: 'open' });
