/** An edit is laid over what is stored, and applied once however often it is sent. */
import { mergeEdit, toWire } from '#rules';

import { insertRows, prepared } from '../database/queries.js';
import { accepted } from '../http/mount.js';
import { refuseOtherCurrency } from './currency.js';

const selectEdit = prepared((db, $) =>
  db.selectFrom('edits').select('replaced').where('id', '=', $.id).where('createdBy', '=', $.createdBy),
);

/**
 * Answers the call's PATCH. `read(call, id)` gives the record as it is answered, and `change(call, fields)` checks
 * and stores the fields as they are to be. A repeat meets none of those checks, since it has passed them before.
 */
export async function editOnce(call, kind, { schema, read, change }) {
  const { db, member, body } = call;
  const { editId, before, ...fields } = body;
  const readRecord = () => read(call, call.params.id);
  const key = { id: editId, createdBy: member.userId };
  const [earlier] = editId ? await selectEdit(db, key) : [];
  if (earlier) return { ...(await readRecord()), replaced: JSON.parse(earlier.replaced) };

  refuseOtherCurrency(call, kind);
  const merged = before && mergeEdit(toWire(kind, await readRecord(), member), body);
  // Two people's lines together may be more than a list takes.
  await change(call, merged ? accepted(schema, merged.changes, call.today) : fields);
  const replaced = merged?.replaced;
  if (editId) {
    const edit = { ...key, companyId: member.companyId, createdAt: call.now };
    await insertRows(db, 'edits', [{ ...edit, replaced: JSON.stringify(replaced ?? []) }]);
  }
  return { ...(await readRecord()), replaced };
}
