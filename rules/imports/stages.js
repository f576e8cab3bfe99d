/** Figures that a sheet of stages leaves to be worked out. Amounts are cents. */
import { scaleHalfUp, sumOf, toUnits } from '../books/exact.js';

/** The budget that leaves this margin on a value. */
export const budgetAtMargin = (contractValue, marginPct) =>
  scaleHalfUp(contractValue, 10_000 - toUnits(marginPct, 2), 10_000);

/** Takes the stages of negative value out, and off the others in proportion. The sum stays the same to the cent. */
export function spreadDeductions(stages) {
  const kept = stages.filter(({ contractValue }) => contractValue >= 0);
  const [before, after] = [kept, stages].map((list) => sumOf(list, ({ contractValue }) => contractValue));
  if (before === after) return stages;
  if (after <= 0) return [];
  let passed = 0;
  return kept.map((stage) => {
    const start = scaleHalfUp(passed, after, before);
    passed += stage.contractValue;
    return { ...stage, contractValue: scaleHalfUp(passed, after, before) - start };
  });
}
