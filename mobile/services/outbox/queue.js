/** The outbox's items in memory, in the order of their submission, kept in step with the device's store. */
import { FORMAT } from './items.js';

export function createQueue(records, onChange) {
  const items = new Map();
  // Progress that a full disk would not take. Sending goes on from memory, since that is what frees space.
  const unsaved = new Map();
  let lastOrder = 0;

  const list = () => [...items.values()].sort((a, b) => a.order - b.order);

  function hold(id, item) {
    // An item written by a later release is left alone, for that release to send.
    if (item?.format !== FORMAT) return items.delete(id);
    lastOrder = Math.max(lastOrder, item.order);
    return items.set(id, { ...item, kind: 'report', record: item.report });
  }

  function publish(id, item) {
    hold(id, item);
    onChange(list());
    return items.get(id) ?? item;
  }

  /** Applies `change` to the stored item (null: none) in one step. Rejects if that could not be stored. */
  async function save(id, change) {
    const item = await records.update(id, (stored) => change(stored && (unsaved.get(id) ?? stored)));
    unsaved.delete(id);
    return publish(id, item);
  }

  return {
    list,
    save,
    nextOrder: () => ++lastOrder,

    async load() {
      for (const item of await records.all()) hold(item.id, item);
      onChange(list());
    },

    /** Reads an item again, because another tab may have changed it. */
    async reread(id) {
      const stored = await records.get(id);
      return publish(id, stored && (unsaved.get(id) ?? stored));
    },

    /** Like `save`, for what the server has answered: asking again would recover it, so it never rejects. */
    async note(id, change) {
      const changeIfThere = (item) => (item ? change(item) : null);
      try {
        return await save(id, changeIfThere);
      } catch {
        const item = changeIfThere(items.get(id));
        if (item) unsaved.set(id, item);
        return publish(id, item);
      }
    },
  };
}
