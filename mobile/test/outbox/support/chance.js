/** What every seeded schedule needs: its dice, and an author who does not give up. */

export function seeded(seed) {
  let state = (seed * 2654435761) % 2 ** 32;
  const next = () => (state = (state * 1664525 + 1013904223) % 2 ** 32) / 2 ** 32;
  const below = (count) => Math.floor(next() * count);
  return { below, chance: (odds) => next() < odds, pick: (list) => list[below(list.length)] };
}

/** An author who saw the app die, or heard that it could not save, does the same again unless it `isDone`. */
export async function insist(phone, act, isDone = () => false) {
  do {
    if (!phone.isAlive || phone.isSignedOut) phone.start();
    try {
      await act();
      return;
    } catch (error) {
      if (phone.isAlive && !phone.isFull) throw error;
      phone.isFull = false;
    }
  } while (!isDone());
}
