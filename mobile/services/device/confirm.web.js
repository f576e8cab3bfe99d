/** Asks a yes-or-no question. Alert does nothing in a browser, so ConfirmHost draws it. */
import { createStore } from '../store';

export const questionStore = createStore(null);

export function confirm(question) {
  questionStore.get()?.answer(false);
  return new Promise((resolve) => {
    function answer(isYes) {
      questionStore.set(null);
      resolve(isYes);
    }
    questionStore.set({ ...question, answer });
  });
}
