/** Shares of an amount, in whole cents. */
import { scaleHalfUp } from '../books/index.js';

/** `cents × part ÷ whole`; 0 when there is no whole to share. */
export const shareOf = (cents, part, whole) =>
  cents === 0 || part === 0 || whole === 0 ? 0 : scaleHalfUp(cents, part, whole);

export const atPct = (cents, pct) => (pct === 100 ? cents : shareOf(cents, pct, 100));

export const within = (cents, lowest, highest) => Math.max(lowest, Math.min(highest, cents));
