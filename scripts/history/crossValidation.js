/** Chooses the outlook's constants on some builders' projects, and forecasts another builder's with them. */
import meanBy from 'lodash/meanBy.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import { assessOutlook, isHeadingOver, likelyRange, TUNING } from '#rules';
import { coverageOf, errorOf, farOffBudget, reachOf, scoreSignal } from './scoring.js';

const combinations = (choices) =>
  Object.entries(choices).reduce(
    (partial, [name, values]) =>
      partial.flatMap((some) => values.map((value) => ({ ...some, [name]: value }))),
    [{}],
  );

const ESTIMATES = combinations({
  oneOffPct: [10, 15, 25, 50],
  steadyingPct: [2, 5, 10, 25],
  trustPower: [1, 2, 3],
});
const RANGES = combinations({
  workLeftPct: [2, 4, 6, 8],
  openCostPct: [1, 2],
  toComePct: [50, 100],
  offPlanPct: [25, 50, 100],
  scatterPct: [25, 50, 75],
});
const WARNINGS = combinations({ slackPct: [2, 3, 4, 5, 6] });

/** A range should hold this often, overall and on projects that end far from their budget. */
const WANTED_COVERAGE = { all: 0.825, farOff: 0.78 };
const BEARABLE = { missed: 0.2, falseAlarms: 0.25 };

/** "Residential House (2)" and "Residential House Finishing Works (1)" are one builder's: the first two words tell. */
export const builderOf = ({ name }) =>
  name
    .replace(/\s*\(\d+\)$/, '')
    .split(/\s+/)
    .slice(0, 2)
    .join(' ');

const assessed = memoize((history) =>
  memoize((estimate) =>
    history.dates.map(({ state }) => assessOutlook(state, { ...TUNING, ...estimate }).signs),
  ),
);

/** The history with the outlook, its range and its warning on each date. `estimate` is one of `ESTIMATES`. */
function forecastWith(history, { estimate, range = TUNING, warning = TUNING }) {
  const dates = assessed(history)(estimate).map((signs, at) => ({
    ...history.dates[at],
    outlook: signs.projectedCost,
    ...likelyRange(signs, range),
    warned: isHeadingOver(signs, warning),
  }));
  return { ...history, dates };
}

/** The narrowest range that holds often enough; failing that, the one that comes nearest. */
function rangeFault({ all, farOff, reach }) {
  const shortfall = Math.max(0, WANTED_COVERAGE.all - all) + Math.max(0, WANTED_COVERAGE.farOff - farOff);
  return shortfall * 100 + reach;
}

/** The worse of the misses and the false alarms, each against what may be put up with. */
function warningFault(histories) {
  const { overruns, caught, within, falseAlarms } = scoreSignal(histories, 'warned');
  return Math.max(
    (overruns - caught) / (overruns || 1) / BEARABLE.missed,
    falseAlarms / (within || 1) / BEARABLE.falseAlarms,
  );
}

/** A project's own scores, which every fold that it is trained in uses again. */
const errorWith = memoize((history) =>
  memoize((estimate) => errorOf([forecastWith(history, { estimate })], 'outlook')),
);
const rangeScoresWith = memoize((history) =>
  memoize((estimate) =>
    RANGES.map((range) => {
      const forecast = [forecastWith(history, { estimate, range })];
      return { coverage: coverageOf(forecast), reach: reachOf(forecast) };
    }),
  ),
);

/** The constants that do best on `histories`: first the estimate's, then its range's and its warning's. */
export function chooseTuning(histories) {
  const estimate = minBy(ESTIMATES, (each) => meanBy(histories, (history) => errorWith(history)(each)));
  const farOff = farOffBudget(histories);
  const range = minBy(RANGES, (each) => {
    const at = RANGES.indexOf(each);
    const score = (some, name) => meanBy(some, (history) => rangeScoresWith(history)(estimate)[at][name]);
    return rangeFault({
      all: score(histories, 'coverage'),
      farOff: farOff.length > 0 ? score(farOff, 'coverage') : 1,
      reach: score(histories, 'reach'),
    });
  });
  const warning = minBy(WARNINGS, (each) =>
    warningFault(histories.map((history) => forecastWith(history, { estimate, warning: each }))),
  );
  return { estimate, range, warning };
}

export const forecastAsReleased = (history) => forecastWith(history, { estimate: TUNING });

/**
 * Answers a function that forecasts a history with constants chosen on `histories` without any of its builder's.
 * It needs two builders or more.
 */
export function crossValidator(histories) {
  const tuningWithout = memoize((builder) =>
    chooseTuning(histories.filter(({ project }) => builderOf(project) !== builder)),
  );
  return (history) => forecastWith(history, tuningWithout(builderOf(history.project)));
}
