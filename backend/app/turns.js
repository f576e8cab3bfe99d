/** Work that needs much memory takes turns, so that the server's size does not grow with the number of phones. */

/** Gives a function that runs tasks in their order, at most `count` at once, and answers with each one's outcome. */
export function someAtATime(count) {
  const waiting = [];
  let free = count;
  return async (task) => {
    if (free > 0) free -= 1;
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await task();
    } finally {
      if (waiting.length > 0) waiting.shift()();
      else free += 1;
    }
  };
}

export const oneAtATime = () => someAtATime(1);
