/** Finalizing and reopening a stage. Doing either twice changes nothing more. */
import { randomUUID } from 'node:crypto';

import takeWhile from 'lodash/takeWhile.js';

import { finalizingEntry, PROGRESS, STAGE } from '#rules';

import { findProject } from '../access/projects.js';
import { changeBooks } from '../books/change.js';
import { stepsOf } from '../books/progress.js';
import { findOfKind } from '../books/records.js';
import { commitmentsClosed, commitmentsReopened } from '../commitments/withStage.js';
import { notify } from '../notifications/notify.js';
import { readStage } from './reads.js';

export async function finalizeStage(call) {
  const { db, member, now } = call;
  const stage = await findOfKind(call, STAGE, call.params.id);
  if (stage.status === 'open') {
    const last = await stepsOf(db, stage.id, 'desc').limit(1).executeTakeFirst();
    const step = finalizingEntry({ date: call.body.date ?? call.today, createdAt: now }, last);
    const changes = [
      {
        kind: STAGE,
        before: stage,
        values: { status: 'finalized', finalizedAt: now, finalizedBy: member.userId },
      },
      { kind: PROGRESS, stage, values: { ...step, id: randomUUID(), stageId: stage.id } },
      ...(await commitmentsClosed(db, stage.id)),
    ];
    await changeBooks(call, changes, { action: 'finalized' });
    const project = await findProject(call, stage.projectId);
    await notify(call, { type: 'stage_finalized', targetId: stage.id, project, stage });
  }
  return readStage(call, stage.id);
}

/** The steps to 100% that finalizing has added since the stage's last report. */
async function finalizingSteps(db, stage) {
  return takeWhile(
    await stepsOf(db, stage.id, 'desc').execute(),
    (step) => !step.reportId && !step.isOpening,
  );
}

/** The stage stays at 100% until a later report, unless finalizing it was a mistake: then it is as last reported. */
export async function reopenStage(call) {
  const stage = await findOfKind(call, STAGE, call.params.id);
  const steps = call.body.mistake ? await finalizingSteps(call.db, stage) : [];
  if (stage.status === 'finalized' || steps.length > 0) {
    const changes = [
      { kind: STAGE, before: stage, values: { status: 'open', finalizedAt: null, finalizedBy: null } },
      ...steps.map((before) => ({ kind: PROGRESS, stage, before })),
      ...(call.body.mistake ? await commitmentsReopened(call.db, stage.id) : []),
    ];
    await changeBooks(call, changes, { action: call.body.mistake ? 'reopened_as_mistake' : 'reopened' });
  }
  return readStage(call, stage.id);
}
