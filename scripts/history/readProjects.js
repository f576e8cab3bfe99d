/** Reads a JSON file of finished projects with their progress and cost at each tracking date. See docs/forecast.md. */
import { readFile } from 'node:fs/promises';
import { array, mixed, object, string, ValidationError } from 'yup';
import { isDay, readDecimal, scaleHalfUp, toCents, toUnits } from '#rules';

export const PROGRESS_MEASURES = ['reportedPct', 'earnedPct'];

/** Such files have budgets but no prices, so a stage's contract value is taken as this share of its budget. */
const CONTRACT_PCT_OF_BUDGET = 120;

/** A fault in the file or the arguments, which the user can mend: printed without a stack. */
export class InputError extends Error {}

const must = (what, holds) =>
  mixed()
    .nullable()
    .test({
      message: ({ path, value }) => `${path} must be ${what}, not ${JSON.stringify(value) ?? 'missing'}`,
      test: holds,
    });

// Three decimals are refused even when they are zeros: "1.000" is a thousand in much of Europe.
const isAmount = (value) =>
  ['string', 'number'].includes(typeof value) && /^-?\d{1,9}(\.\d\d?)?$/.test(value);
const amount = (limit = '', holds = () => true) =>
  must(`an amount like "1234.50"${limit}`, (value) => isAmount(value) && holds(value));
const percent = must(
  'a percentage from 0 to 100',
  (value) => readDecimal(value, 0) && value >= 0 && value <= 100,
);
const list = (item) =>
  array(item)
    .required()
    .min(1, ({ path }) => `${path} is empty`)
    .typeError(({ path }) => `${path} must be a list`);

const project = object({
  name: string().required(),
  finalCost: amount(', above 0', (value) => value > 0),
  stages: list(object({ name: string().required(), budget: amount(', 0 or more', (value) => value >= 0) })),
  periods: list(
    object({
      date: must('a day like "2024-03-31"', isDay),
      publishedCost: must('an amount like "1234.50"', (value) => value === undefined || isAmount(value)),
      spent: list(amount()),
      ...Object.fromEntries(PROGRESS_MEASURES.map((measure) => [measure, list(percent)])),
    }),
  ),
});

function checkPeriods({ name, stages, periods }) {
  for (const [index, period] of periods.entries()) {
    const uneven = ['spent', ...PROGRESS_MEASURES].find((field) => period[field].length !== stages.length);
    if (uneven) {
      const count = period[uneven].length;
      throw new InputError(
        `"${name}", ${period.date}: ${uneven} has ${count} values for ${stages.length} stages`,
      );
    }
    if (period.date < periods[index - 1]?.date) {
      throw new InputError(`"${name}", ${period.date}: periods must be in date order`);
    }
  }
}

function inCents({ name, finalCost, stages, periods }) {
  return {
    name,
    finalCost: toCents(finalCost),
    stages: stages.map((stage) => {
      const budget = toCents(stage.budget);
      return { name: stage.name, budget, contractValue: scaleHalfUp(budget, CONTRACT_PCT_OF_BUDGET, 100) };
    }),
    periods: periods.map((period) => ({
      date: period.date,
      publishedCost: period.publishedCost === undefined ? null : toCents(period.publishedCost),
      spent: period.spent.map(toCents),
      ...Object.fromEntries(
        PROGRESS_MEASURES.map((measure) => [measure, period[measure].map((pct) => toUnits(pct, 0))]),
      ),
    })),
  };
}

/** Answers the projects with amounts in cents and progress in whole percents, as the app keeps them. */
export async function readProjects(path) {
  try {
    const projects = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
    await object({ projects: list(project) }).validate({ projects }, { strict: true });
    projects.forEach(checkPeriods);
    return projects.map(inCents);
  } catch (error) {
    const named = error instanceof ValidationError || error instanceof InputError;
    throw new InputError(
      named ? `${path}: ${error.message}` : `${path} can't be read as JSON: ${error.message}`,
    );
  }
}
