/** Finding a company's own records, and creating each exactly once however often it is sent. */
import { randomUUID } from 'node:crypto';

import memoize from 'lodash/memoize.js';

import { isInBooks } from '../books/leftovers.js';
import { insertIfNew, prepared } from '../database/queries.js';
import { together } from '../database/together.js';
import { created, Refusal } from '../http/answers.js';

const selectById = memoize((table) =>
  prepared((db, $) => db.selectFrom(table).selectAll().where('id', '=', $.id).where(isInBooks(table))),
);

/** The row with this id, whichever company it belongs to. */
export const rowById = async (db, table, id) => (await selectById(table)(db, { id }))[0];

/** The caller's company's row. Another company's is answered like one that does not exist. `read` may give more of it. */
export async function findRecord({ db, member }, table, id, { kind, field, read = rowById } = {}) {
  const row = await read(db, table, id);
  if (row?.companyId !== member.companyId || (kind && row.kind !== kind))
    throw new Refusal('not_found', { field });
  return row;
}

const selectDeletions = prepared((db, $) => db.selectFrom('deletions').selectAll().where('id', '=', $.id));

export const deletionsOf = (db, id) => selectDeletions(db, { id });

const selectAnyUse = memoize((table) =>
  prepared((db, $) => {
    const useIn = (each) => db.selectFrom(each).select('id').where('id', '=', $.id);
    return useIn(table).unionAll(useIn('deletions'));
  }),
);

/** The row that the caller has already created under this id, or nothing if the id is free. */
export async function findRepeat({ db, member }, table, id, kind) {
  // Nearly every id is new, which one statement shows.
  if ((await selectAnyUse(table)(db, { id })).length === 0) return undefined;
  const row = await rowById(db, table, id);
  const claims = row ? [row] : await deletionsOf(db, id);
  const isOwn = (claim) => claim.createdBy === member.userId && claim.companyId === member.companyId;
  if (claims.some(isOwn)) {
    if (!row) throw new Refusal('deleted');
    if (kind && row.kind !== kind) throw new Refusal('id_taken');
    return row;
  }
  // Deleting a report that never arrived must not let anyone block another's id.
  const taken = claims.find((claim) => claim.arrived !== 0);
  if (taken) throw new Refusal(taken.companyId === member.companyId ? 'id_taken' : 'not_found');
  return undefined;
}

/** The columns with which every new record starts. */
export function newRecord({ member, now }, id) {
  return { id: id ?? randomUUID(), companyId: member.companyId, createdBy: member.userId, createdAt: now };
}

/**
 * Answers 201 with what `create(found)` gives, or 200 with `repeat(row)` when the body's id was stored before.
 * `find()` is asked beside the id. `found` is its promise, so that a refusal of its own does not meet a repeat.
 */
export async function createOnce(call, { table, kind, find, create, repeat }) {
  let found;
  const [stored] = await together(
    call.db,
    () => call.body.id && findRepeat(call, table, call.body.id, kind),
    () => (found = find?.())?.catch((error) => error instanceof Refusal || Promise.reject(error)),
  );
  return stored ? repeat(stored) : created(await create(found));
}

/** Remembers a deleted record's id, so that a create that is sent again cannot bring it back. */
export async function keepDeleted(db, { id, createdBy, companyId }, { arrived = 1, name = null } = {}) {
  await insertIfNew(db, 'deletions', { id, createdBy, companyId, arrived, name });
}

/** An edit may repeat the record's project, as a form does, but not change it. */
export function refuseProjectChange(row, { projectId = row.projectId }) {
  if (projectId !== row.projectId) throw new Refusal('project_fixed', { field: 'projectId' });
}
