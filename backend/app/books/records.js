/** Finding a declared record, creating it once, and the checks that come before changing one. */
import { randomUUID } from 'node:crypto';

import { can, canChangeRecord, toRow } from '#rules';

import { findOpenStageOf, findStageOf, refuseIfFinalized } from '../access/projects.js';
import { createOnce, findRecord } from '../access/records.js';
import { Refusal } from '../http/answers.js';
import { refuseOtherCurrency } from './currency.js';
import { rememberEdits } from './edits.js';
import { stageStanding } from './standing.js';

/** For the lookups of `access/`: what tells a kind's rows from the others in its table. */
const discriminatorOf = (kind) => (kind.sharesTable ? kind.name : undefined);

export const findOfKind = (call, kind, id, field, read) =>
  findRecord(call, kind.table, id, { kind: discriminatorOf(kind), field, read });

/** The columns that a request's fields set. Its lists and options are left to the caller. */
export function valuesOf(kind, body) {
  const isColumn = ([name]) => Object.hasOwn(kind.sent, name) && !kind.sent[name].item;
  return toRow(kind, Object.fromEntries(Object.entries(body).filter(isColumn)));
}

/** `createOnce` for a declared kind: 201 with what `create(call, found)` gives, or 200 with `read(call, id)`. */
export function createOfKind(call, kind, { find, create, read }) {
  return createOnce(call, {
    table: kind.table,
    kind: discriminatorOf(kind),
    repeat: ({ id }) => read(call, id),
    find: () => find?.(call),
    async create(found) {
      refuseOtherCurrency(call, kind);
      const record = await create(call, found);
      const { touched } = call.body;
      await rememberEdits(call, record.id, touched ? [{ id: randomUUID(), touched }] : []);
      return record;
    },
  });
}

export function refuseUnlessAuthor(call, record) {
  if (!canChangeRecord(call.member, record.createdBy)) throw new Refusal('not_author');
}

/** The stage on which a new cost is booked. With `reopenStage`, the owner may book on a finalized one. */
export async function findStageToBook(call, cost) {
  const { reopenStage } = call.body;
  if (reopenStage && !can(call.member.role, 'reopenStages')) throw new Refusal('forbidden');
  const stage = await findStageOf(call, cost, stageStanding);
  if (!reopenStage) refuseIfFinalized(stage, 'stageId');
  return stage;
}

export const findStageOfBody = (call) => findStageToBook(call, call.body);

/** The record that the route names, if the caller may change it and neither its stage nor its next is finalized. */
export async function findChangeable(call, kind, values = {}) {
  const record = await findOfKind(call, kind, call.params.id);
  refuseUnlessAuthor(call, record);
  if (record.stageId) await findOpenStageOf(call, record);
  if (values.stageId || values.projectId) await findOpenStageOf(call, { ...record, ...values });
  return record;
}
