/** A short message over the page, for what happened away from any form. */
import { onCacheWiped } from './cache';
import { createStore } from './store';

export const toastStore = createStore(null);

// It may hold a figure that the user is no longer to see.
onCacheWiped(() => toastStore.get()?.stays && toastStore.set(null));

/** `toast` is `{ text, title?, tone?: 'error', onPress?, stays? }`. One that `stays` waits to be dismissed. */
export const showToast = (toast) => toastStore.set({ ...toast });
