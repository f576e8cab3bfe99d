/** Takes an import out of the books again. Nobody's later work goes with it unasked. */
import { EXPENSE, IMPORT, KINDS, OPENING_BILL, PROGRESS, PROJECT, STAGE } from '#rules';

import { findProject, refuseIfFinalized } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { isInBooks, listAsLeftover } from '../books/leftovers.js';
import { findOfKind, refuseUnlessAuthor } from '../books/records.js';
import { clearImport } from '../cleanup/leftovers.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { stagesOf } from './reads.js';
import { leftoverOf } from './staging.js';

/** All that the books ask of an expense besides its amount. */
const SHARE_KEY = [
  'projectId',
  'stageId',
  'date',
  'kind',
  'category',
  'isOpening',
  'payableOn',
  'commitmentId',
];

const rowsOf = (db, { table }, { id }) =>
  db.selectFrom(table).where('importId', '=', id).where(isInBooks(table));

async function refuseIfBuiltOn(db, record) {
  const tables = new Set(
    KINDS.filter(({ columns }) => columns.includes('stageId')).map(({ table }) => table),
  );
  for (const table of tables) {
    let later = db
      .selectFrom(table)
      .select('stageId')
      .where(isInBooks(table))
      .where('stageId', 'in', rowsOf(db, STAGE, record).select('id'));
    if (KINDS.some((kind) => kind.table === table && kind.columns.includes('importId')))
      later = later.where('importId', 'is distinct from', record.id);
    const { stageId } = (await later.limit(1).executeTakeFirst()) ?? {};
    if (stageId)
      throw new Refusal('import_built_on', {
        details: { stageId, stageName: (await rowById(db, 'stages', stageId)).name },
      });
  }
}

const isEdited =
  ({ table }) =>
  (where) =>
    where.exists(where.selectFrom('edits').select('recordId').whereRef('recordId', '=', `${table}.id`));

async function askIfEdited(db, record) {
  let count = 0;
  for (const kind of [STAGE, EXPENSE, OPENING_BILL])
    count += (await rowsOf(db, kind, record).select('id').where(isEdited(kind)).execute()).length;
  if (count > 0) throw new Refusal('import_edited', { details: { count } });
}

/** A figure that the import set goes back, unless someone has changed it since. */
async function projectChanges(call, { projectId, projectFigures }) {
  if (!projectFigures) return [];
  const { before, after } = JSON.parse(projectFigures);
  const project = await findProject(call, projectId);
  const untouched = Object.entries(before).filter(([name]) => project[name] === after[name]);
  return [{ kind: PROJECT, before: project, values: Object.fromEntries(untouched) }];
}

/** Expenses are left over, and leave the totals as sums. One that has been edited may have files, so it goes at once. */
async function rowChanges(db, record) {
  const deletionsOf = async (kind, rows, more) =>
    (await rows.execute()).map((before) => ({ kind, before, ...more }));
  const whole = (kind) => rowsOf(db, kind, record).selectAll();
  const sums = rowsOf(db, EXPENSE, record)
    .where((where) => where.not(isEdited(EXPENSE)(where)))
    .select([...SHARE_KEY, db.fn.sum('counted').as('counted')])
    .groupBy(SHARE_KEY);
  return [
    await deletionsOf(PROGRESS, whole(PROGRESS), { stage: { projectId: record.projectId } }),
    await deletionsOf(EXPENSE, sums, { isStoredApart: true }),
    await deletionsOf(EXPENSE, whole(EXPENSE).where(isEdited(EXPENSE))),
    await deletionsOf(OPENING_BILL, whole(OPENING_BILL)),
    await deletionsOf(STAGE, whole(STAGE)),
  ].flat();
}

async function closeGaps(db, projectId) {
  for (const [index, { id, order }] of (await stagesOf(db, projectId)).entries())
    if (order > index + 1) await updateRow(db, 'stages', id, { order: index + 1 });
}

export async function undoImport(call) {
  const { db } = call;
  const record = await findOfKind(call, IMPORT, call.params.id);
  refuseUnlessAuthor(call, record);
  await refuseIfBuiltOn(db, record);
  const finalized = db
    .selectFrom('stages')
    .selectAll()
    .where('companyId', '=', record.companyId)
    .where('status', '=', 'finalized');
  refuseIfFinalized(
    await finalized.where('id', 'in', rowsOf(db, EXPENSE, record).select('stageId')).executeTakeFirst(),
  );
  if (!call.query.edited) await askIfEdited(db, record);

  const changes = [{ kind: IMPORT, before: record }, ...(await rowChanges(db, record))];
  await listAsLeftover(call, leftoverOf(record));
  call.afterCommit((committed) => clearImport(committed, leftoverOf(record)));
  await changeBooks(call, changes.concat(await projectChanges(call, record)), {
    action: 'import_undone',
    isBulk: true,
  });
  if (record.kind === 'stages') await closeGaps(db, record.projectId);
}
