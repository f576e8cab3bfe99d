/**
 * Saves one form's record. When an answer is lost, the server may or may not hold that try, and the user
 * may retype before the next. The saver remembers such tries, and leaves the record stored once, as last typed.
 */
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { editBetween } from '#rules';
import { newId } from './ids';

function unlessNeverStored(failure) {
  if (failure.kind !== 'refused') throw failure;
}

/** Each call takes `send(method, parts of the path, body?)`, and resolves to the server's record. */
export function createRecordSaver() {
  let unanswered = [];
  let lastEdit = null;

  async function trying(record, request) {
    try {
      return await request();
    } catch (failure) {
      if (failure.kind !== 'refused') unanswered.push(record);
      throw failure;
    }
  }

  const retypedFields = (record) =>
    Object.keys(record).filter((name) =>
      unanswered.some((tried) => tried.id === record.id && !isEqual(tried[name], record[name])),
    );

  /** Only what differs from `seen` is sent, so that a colleague's edit of another field stands. */
  function sendEdit(send, seen, { id, ...values }) {
    const edit = editBetween(seen, values);
    if (!edit) return null;
    // Under the same id, a repeat changes nothing and learns again what the first try replaced.
    if (!isEqual([id, edit], lastEdit?.content)) lastEdit = { content: [id, edit], editId: newId() };
    const body = { ...edit, editId: lastEdit.editId };
    return trying({ id, ...values }, () => send('PATCH', [id], body));
  }

  return {
    async create(send, record) {
      const isDropped = ({ id }) => id !== record.id;
      for (const id of new Set(unanswered.filter(isDropped).map((tried) => tried.id)))
        await send('DELETE', [id]).catch(unlessNeverStored);
      unanswered = unanswered.filter((tried) => !isDropped(tried));

      const stored = await trying(record, () => send('POST', [], record));
      const seen = { ...record, ...pick(stored, retypedFields(record)) };
      return (await sendEdit(send, seen, record)) ?? stored;
    },

    /** `opened` is the record as the form began with it. Resolves to null when there was nothing to change. */
    async edit(send, opened, record) {
      const retyped = retypedFields(record);
      const stored = retyped.length > 0 && (await send('GET', [record.id]));
      return sendEdit(send, { ...opened, ...pick(stored, retyped) }, record);
    },
  };
}
