/** The open forms that hold typing, for whatever could take one away. */
import { createStore } from './store';

export const typedFormCount = createStore(0);

/** The latest `{ title, text }` of a form that went without being saved or discarded. */
export const lostTyping = createStore(null);

/** Counts one more, until the returned function is called. */
export function countTypedForm() {
  typedFormCount.set(typedFormCount.get() + 1);
  return () => typedFormCount.set(typedFormCount.get() - 1);
}
