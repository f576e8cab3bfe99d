/** Alerts as banners over the page, one after another. */
import { onCacheWiped } from '../cache';
import { createStore } from '../store';
import { showToast, toastStore } from '../toast';

const taps = createStore(null);
let waiting = [];

function showNext() {
  if (waiting.length > 0 && !toastStore.get()) showToast(waiting.shift());
}

toastStore.subscribe(showNext);
onCacheWiped(() => {
  waiting = [];
});

export const alerts = {
  async allow() {},

  /** A banner in a hidden tab would be gone before anyone looked. */
  canBeSeen: () => document.visibilityState === 'visible',

  async show(wording, subject) {
    waiting.push({ ...wording, onPress: () => taps.set(subject) });
    showNext();
  },

  onTap: taps.subscribe,
};
