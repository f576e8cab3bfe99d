/**
 * Retention is held in parts, `{ vatHundredths, amount }`, by the rate of the VAT that it has put off. So a release
 * bears the VAT of the invoices that held it back, whatever the firm's rate has become.
 */
import { divideHalfUp, sumOf } from './exact.js';

export const totalOfParts = (parts) => sumOf(parts, ({ amount }) => amount);

export const negatedParts = (parts) => parts.map((part) => ({ ...part, amount: 0 - part.amount }));

/** One part for each rate that has anything left, in the order in which the rates first appear. */
export function mergedParts(parts) {
  const byRate = new Map();
  for (const { vatHundredths, amount } of parts)
    byRate.set(vatHundredths, (byRate.get(vatHundredths) ?? 0) + amount);
  return [...byRate]
    .filter(([, amount]) => amount)
    .map(([vatHundredths, amount]) => ({ vatHundredths, amount }));
}

/** The first `cents` of these parts. */
export function firstOfParts(parts, cents) {
  let left = cents;
  const taken = parts.map((part) => {
    const amount = Math.max(0, Math.min(left, part.amount));
    left -= amount;
    return { ...part, amount };
  });
  return mergedParts(taken);
}

/** The VAT that these parts put off, rounded once. */
export function vatOfParts(parts) {
  const exact = parts.reduce((sum, part) => sum + BigInt(part.amount) * BigInt(part.vatHundredths), 0n);
  return divideHalfUp(exact, 10_000);
}
