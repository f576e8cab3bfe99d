/** Finalizing and reopening a stage. Doing either twice changes nothing more. */
import { randomUUID } from 'node:crypto';

import { finalizingEntry } from '#rules';

import { findProject } from '../access/projects.js';
import { findRecord } from '../access/records.js';
import { logAction } from '../audit/log.js';
import { changeProgress, lastEntryOf } from '../books/progress.js';
import { updateRow } from '../database/queries.js';
import { hintProject } from '../hints.js';
import { notify } from '../notifications/notify.js';
import { readStage } from './reads.js';

export async function finalizeStage(call) {
  const { db, member, now } = call;
  const stage = await findRecord(call, 'stages', call.params.id);
  if (stage.status === 'open') {
    const wanted = { date: call.body.date ?? call.today, createdAt: now };
    const entry = finalizingEntry(wanted, await lastEntryOf(db, stage.id));
    await changeProgress(call, [{ stage, after: { ...entry, id: randomUUID() } }]);
    await updateRow(db, 'stages', stage.id, {
      status: 'finalized',
      finalizedAt: now,
      finalizedBy: member.userId,
    });

    const project = await findProject(call, stage.projectId);
    await notify(call, { type: 'stage_finalized', targetId: stage.id, project, stage });
    await hintProject(call, project.id);
  }
  return readStage(call, stage.id);
}

/** The entry of 100 stays, so the stage is at 100% until a later report says otherwise. */
export async function reopenStage(call) {
  const stage = await findRecord(call, 'stages', call.params.id);
  if (stage.status === 'finalized') {
    await updateRow(call.db, 'stages', stage.id, { status: 'open', finalizedAt: null, finalizedBy: null });
    await logAction(call, {
      action: 'reopened',
      recordType: 'stage',
      record: stage,
      facts: { label: stage.name },
    });
    await hintProject(call, stage.projectId);
  }
  return readStage(call, stage.id);
}
