/** A short message over the page, for what happened away from any form. */
import { createStore } from './store';

export const toastStore = createStore(null);

/** `toast` is `{ text, title?, tone?: 'error', onPress? }`. */
export const showToast = (toast) => toastStore.set({ ...toast });
