/** The outbox's items in memory, in the order of their submission, kept in step with the device's store. */
import { fromFormatOne } from './formatOne.js';
import { FORMAT } from './items.js';
import { KINDS } from './kinds/index.js';

export function createQueue({ records, newId, onChange }) {
  const items = new Map();
  // Progress that a full disk would not take. Sending goes on from memory, since that is what frees space.
  const unsaved = new Map();
  let lastOrder = 0;

  const list = () => [...items.values()].sort((a, b) => a.order - b.order);

  function current(id, stored) {
    if (!stored) return null;
    return unsaved.get(id) ?? (stored.format === 1 ? fromFormatOne(stored, newId()) : stored);
  }

  function hold(id, item) {
    // An item written by a later release is left alone, for that release to send.
    if (item?.format !== FORMAT || !KINDS[item.kind]) return items.delete(id);
    lastOrder = Math.max(lastOrder, item.order);
    return items.set(id, item);
  }

  function publish(id, item) {
    hold(id, item);
    onChange(list());
    return items.get(id) ?? null;
  }

  /** Applies `change` to the stored item (null: none) in one step. Rejects if that could not be stored. */
  async function save(id, change) {
    const item = await records.update(id, (stored) => change(current(id, stored)));
    unsaved.delete(id);
    return publish(id, item);
  }

  /** Like `save`, for what the server has answered: asking again would recover it, so it never rejects. */
  async function note(id, change) {
    const changeIfThere = (item) => (item ? change(item) : null);
    try {
      return await save(id, changeIfThere);
    } catch {
      const item = changeIfThere(items.get(id));
      if (item) unsaved.set(id, item);
      return publish(id, item);
    }
  }

  /** Reads an item again, because another tab may have changed it. */
  async function reread(id) {
    const stored = await records.get(id);
    const item = publish(id, current(id, stored));
    // The id of its edit must be on the device before the edit is sent.
    return stored?.format === 1 && !unsaved.has(id) ? note(id, (migrated) => migrated) : item;
  }

  return {
    list,
    save,
    note,
    reread,
    nextOrder: () => ++lastOrder,
    find: (recordId) => [...items.values()].find(({ record }) => record.id === recordId),

    async load() {
      const stored = await records.all();
      for (const item of stored) hold(item.id, current(item.id, item));
      for (const { id, format } of stored) if (format === 1) await reread(id);
      onChange(list());
    },
  };
}
