/** The open forms that hold typing, each as `{ title, asText() }`, for whatever is about to take one away. */
import { createStore } from './store';

export const typedForms = createStore([]);

/** Lists `form` until the returned function is called. */
export function listTypedForm(form) {
  typedForms.set([...typedForms.get(), form]);
  return () => typedForms.set(typedForms.get().filter((other) => other !== form));
}
