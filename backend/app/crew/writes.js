/** Adding to the crew list, and changing it. A rate prices the hours that wait for one, and no others. */
import { CREW_MEMBER, crewMemberChangesSchema, searchKey } from '#rules';

import { newRecord } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, valuesOf } from '../books/records.js';
import { hintCompany } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { waitingHoursOf } from './rates.js';
import { readMember } from './reads.js';

async function save(call, before, values) {
  const member = { ...before, ...values };
  const nameKey = searchKey(member.name);
  const holder = await call.db
    .selectFrom('crew')
    .select('id')
    .where((where) => where.and({ companyId: call.company.id, nameKey }))
    .executeTakeFirst();
  if (holder && holder.id !== member.id) throw new Refusal('name_taken', { field: 'name' });
  const formerKey = before && before.nameKey !== nameKey ? before.nameKey : undefined;

  const waiting = await waitingHoursOf(call, member, [nameKey, formerKey ?? nameKey]);
  const action = waiting.some((line) => !line.values.isUnpriced) ? 'priced' : undefined;
  const changes = [{ kind: CREW_MEMBER, before, values: { ...values, formerKey } }, ...waiting];
  const [saved] = await changeBooks(call, changes, { action });
  hintCompany(call);
  return saved;
}

const create = (call) =>
  save(call, undefined, { ...newRecord(call, call.body.id), ...valuesOf(CREW_MEMBER, call.body) });

export const createMember = (call) => createOfKind(call, CREW_MEMBER, { create, read: readMember });

/** A rate of one sort takes the place of the other. */
async function change(call, fields) {
  const otherRate = (fields.dayRate && { hourlyRate: null }) || (fields.hourlyRate && { dayRate: null });
  await save(call, await readMember(call, call.params.id), {
    ...valuesOf(CREW_MEMBER, fields),
    ...otherRate,
  });
}

export const changeMember = (call) =>
  editOnce(call, CREW_MEMBER, { schema: crewMemberChangesSchema, change, read: readMember });

export async function deleteMember(call) {
  await changeBooks(call, [{ kind: CREW_MEMBER, before: await readMember(call, call.params.id) }]);
  hintCompany(call);
}
