/** Shares of an amount, in whole cents. */
import { scaleHalfUp } from '../books/index.js';

/** `cents × part ÷ whole`; 0 when there is no whole to share. */
export const shareOf = (cents, part, whole) => (whole === 0 ? 0 : scaleHalfUp(cents, part, whole));

export const atPct = (cents, pct) => scaleHalfUp(cents, pct, 100);
