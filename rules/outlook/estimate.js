/** Estimates each stage's final cost from its own spending and from the drift of the work done so far. */
import { sumOf } from '../books/index.js';
import { atPct, shareOf, within } from './shares.js';

/** An overrun is steady when four in five of the stages that are half done share it, and they are at least three. */
const STEADY = { fromProgressPct: 50, fewestStages: 3, oneExceptionIn: 5 };

function steadyOverrunPct(stages) {
  const advanced = stages.filter((stage) => stage.progressPct >= STEADY.fromProgressPct);
  if (advanced.length < STEADY.fewestStages) return 0;
  const overruns = advanced.map(({ booked, earned }) => shareOf(booked - earned, 100, earned));
  return overruns.sort((a, b) => a - b)[Math.floor(advanced.length / STEADY.oneExceptionIn)];
}

/**
 * How far the work so far has run from its plan. Stages count by their progress squared. Answers two functions of a
 * planned cost: `withDrift` scales it by their mean, in which a stage that is far off is a one-off and is capped,
 * unless the overrun is steady; `scatterOf` is the share of it by which they differ from that mean.
 */
function measureDrift(stages, { oneOffPct, steadyingPct }) {
  const telling = stages.filter((stage) => stage.earned > 0 && stage.gap === 0);
  const weighted = (pick) =>
    sumOf(telling, (stage) => atPct(pick(stage) * stage.progressPct, stage.progressPct));
  const weight = weighted(({ earned }) => earned) + sumOf(stages, ({ planned }) => planned) * steadyingPct;

  const mostOverPct = Math.max(oneOffPct, steadyOverrunPct(telling));
  const excess = weighted(({ earned, booked }) =>
    within(booked - earned, -atPct(earned, oneOffPct), atPct(earned, mostOverPct)),
  );
  const withDrift = (planned) => planned + shareOf(planned, excess, weight);
  const scatter = weighted(({ earned, booked }) => Math.min(earned, Math.abs(booked - withDrift(earned))));
  return { withDrift, scatterOf: (planned) => shareOf(planned, scatter, weight) };
}

/**
 * Adds to each stage its `estimate`, without extras, and the part of that which is bills `toCome` for work done:
 * the whole gap with nothing booked, and less of it as the bookings near half the budget for that work. Its
 * `scatter` is how far its work left may stray, going by the other stages.
 */
export function estimateStages(stages, tuning) {
  const { withDrift, scatterOf } = measureDrift(stages, tuning);
  const { trustPower } = tuning;
  for (const stage of stages) {
    const { planned, booked, progressPct, gap } = stage;
    stage.toCome = within(gap - booked, 0, gap);
    stage.scatter = scatterOf(planned - stage.earned);
    const cost = booked + stage.toCome;
    const expected = withDrift(planned);
    const difference = cost - atPct(expected, progressPct);
    stage.estimate = Math.max(
      cost,
      expected + shareOf(difference, progressPct ** trustPower, 100 ** trustPower),
    );
  }
}
