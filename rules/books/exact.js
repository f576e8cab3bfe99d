/** Exact decimal arithmetic, and the way between whole cents and the decimal strings on the wire. */

const DECIMAL = /^(-?)(\d+)(?:\.(\d+))?$/;

/** `dividend / divisor` as a whole number. A half goes away from zero, so a refund mirrors its expense. */
export function divideHalfUp(dividend, divisor) {
  const [top, bottom] = [BigInt(dividend), BigInt(divisor)];
  const size = (value) => (value < 0n ? -value : value);
  const quotient = (2n * size(top) + size(bottom)) / (2n * size(bottom));
  return Number(top < 0n === bottom < 0n ? quotient : -quotient);
}

/** `value × numerator / denominator`, rounded once. */
export function scaleHalfUp(value, numerator, denominator) {
  return divideHalfUp(BigInt(value) * BigInt(numerator), denominator);
}

/**
 * Reads a number or a plain decimal string in units of its last kept decimal, from its digits alone:
 * ('7.25', 4) gives `{ units: 72500, exact: true }`. Anything else gives null.
 */
export function readDecimal(decimal, places) {
  const match = ['string', 'number'].includes(typeof decimal) && DECIMAL.exec(String(decimal).trim());
  if (!match) return null;
  const [, minus, whole, fraction = ''] = match;
  const dropped = fraction.slice(places);
  const size = Number(whole + fraction.slice(0, places).padEnd(places, '0')) + (dropped >= '5' ? 1 : 0);
  return { units: minus ? 0 - size : size, exact: !/[1-9]/.test(dropped) };
}

/** Like `readDecimal`, for a value that is known to be one. */
export function toUnits(decimal, places) {
  const read = readDecimal(decimal, places);
  if (!read) throw new TypeError('Expected a number or a decimal string');
  return read.units;
}

/** The way back, for hours and percentages: (72500, 4) gives 7.25. */
export const fromUnits = (units, places) => units / 10 ** places;

/** "240.00" or 240 gives 24000. */
export const toCents = (amount) => toUnits(amount, 2);

/** 24000 gives "240.00". */
export function fromCents(cents) {
  const digits = String(BigInt(Math.abs(cents))).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `part` as a percentage of `whole`, to two decimals, or null when there is no whole. */
export function percentOf(part, whole) {
  return whole === 0 ? null : scaleHalfUp(part, 10_000, whole) / 100;
}

/** Adds up `pick(item)` over the items. */
export const sumOf = (items, pick) => items.reduce((total, item) => total + pick(item), 0);

/**
 * `part` as a percentage of `whole` for showing beside a threshold, to one decimal, or null when there is no whole.
 * It reads 5, 80 or 100 only once the amounts are there, and more than 100 as soon as they are past it.
 */
export function reachedPct(part, whole) {
  if (whole === 0) return null;
  const tenths = Number((BigInt(part) * 1000n) / BigInt(whole));
  return (tenths === 1000 && part > whole ? 1001 : tenths) / 10;
}
