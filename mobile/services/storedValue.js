/** One JSON value among the device's preferences. Changes take turns, so that none overwrites another. */
import { preferences } from './device/preferences';

export function storedValue(key, fallback) {
  let last = Promise.resolve();
  const read = async () => JSON.parse(await preferences.read(key)) ?? fallback;

  async function change(next) {
    const before = await read();
    const after = next(before);
    if (after !== before) await preferences.write(key, JSON.stringify(after));
    return after;
  }

  return {
    /** Stores what `next(value)` gives, and resolves to it. */
    update(next) {
      const turn = last.then(() => change(next));
      last = turn.catch(() => {});
      return turn;
    },
    read: () => last.then(read),
  };
}
