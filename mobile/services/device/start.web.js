/** The moment after the first screen has been drawn from what the device holds. The network and upkeep wait for it. */
import once from 'lodash/once.js';

const AT_THE_LATEST_MS = 1000;

export const whenStarted = once(
  () =>
    new Promise((resolve) => {
      // Safari does not say when it is idle.
      if (window.requestIdleCallback) requestIdleCallback(resolve, { timeout: AT_THE_LATEST_MS });
      else setTimeout(resolve);
    }),
);
