/** Work that needs much memory takes turns, so that the server's size does not grow with the number of phones. */

/** Gives a function that runs each task after those given to it before, and answers with the task's outcome. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (task) => {
    const turn = last.then(task);
    last = turn.catch(() => {});
    return turn;
  };
}
