/** A short message over the page, for what happened away from any form. */
import { onCacheWiped } from './cache';
import { createStore } from './store';

export const toastStore = createStore(null);

const stayingOf = (toast) => (toast?.stays ? toast : toast?.covers);

// It may hold a figure that the user is no longer to see.
onCacheWiped(() => stayingOf(toastStore.get()) && toastStore.set(null));

/**
 * `toast` is `{ text, title?, tone?: 'error', onPress?, stays? }`. One that `stays` waits to be dismissed, and comes
 * back from under a later one.
 */
export const showToast = (toast) => toastStore.set({ ...toast, covers: stayingOf(toastStore.get()) });

export const dismissToast = () => toastStore.set(toastStore.get()?.covers ?? null);
