/** `npm run backtest -- FILE` scores the forecast and the outlook on finished projects. See docs/forecast.md. */
import { printTable, runOnProjects } from './history/command.js';
import { InputError, PROGRESS_MEASURES } from './history/readProjects.js';
import { BOOKKEEPING, errorOf, forecastPeriods, meanOf, scoreSignal } from './history/scoring.js';

const usage = `Usage: npm run backtest -- FILE

Scores the forecasts on the finished projects in FILE. docs/forecast.md gives its format.`;

const shown = (number, decimals, unit) => (Number.isFinite(number) ? number.toFixed(decimals) + unit : '-');
const percent = (share, decimals = 2) => shown(share * 100, decimals, '%');
const times = (ratio) => shown(ratio, 2, 'x');
const ratioOf = (periods) => errorOf(periods, 'outlook') / errorOf(periods, 'formula');

const ERROR_ROWS = {
  'Error, forecast formula': (periods) => percent(errorOf(periods, 'formula')),
  'Error, larger of budget and spending': (periods) => percent(errorOf(periods, 'largerOf')),
  'Error, outlook': (periods) => percent(errorOf(periods, 'outlook')),
  'Outlook over formula': (periods) => times(ratioOf(periods)),
  'Range holds the final cost': (periods) =>
    percent(
      meanOf(periods, (period) => period.inRange),
      0,
    ),
};

const DETAIL_ROWS = {
  'Half the range, mean': (periods) =>
    percent(
      meanOf(periods, (period) => period.halfWidth),
      1,
    ),
  'Outlook over formula, any one project left out': (periods) => {
    const without = (project) => ratioOf(periods.filter((period) => period.project !== project));
    const ratios = [...new Set(periods.map((period) => period.project))].map(without);
    return `${times(Math.min(...ratios))} to ${times(Math.max(...ratios))}`;
  },
  'Periods scored': (periods) => String(periods.length),
};

function signalRows(signal) {
  const row = (word) => (periods) => word(scoreSignal(periods, signal));
  return {
    'Overruns caught before the end': row((score) => `${score.caught} of ${score.overruns}`),
    'Median progress when first raised on them': row((score) => shown(score.medianProgressPct, 0, '%')),
    'Projects within budget, raised on at some time': row(
      (score) => `${score.othersRaised} of ${score.others}`,
    ),
    'Periods raised in which it was wrong': row((score) => `${score.wrongPeriods} of ${score.raisedPeriods}`),
  };
}

await runOnProjects({ usage }, (projects) => {
  const forecastAll = (booked) =>
    PROGRESS_MEASURES.map((measure) =>
      projects.flatMap((project) => forecastPeriods(project, measure, booked)),
    );
  const recorded = forecastAll(BOOKKEEPING.recorded);
  if (recorded.flat().length === 0) throw new InputError('No period lies between 5% and 100% progress.');

  const section = (title, rows, columns = recorded) =>
    printTable([
      [title, ...PROGRESS_MEASURES],
      ...Object.entries(rows).map(([label, cell]) => [`  ${label}`, ...columns.map(cell)]),
    ]);
  const projectRow = (project) => (periods) => {
    const own = periods.filter((period) => period.project === project);
    return ['formula', 'outlook'].map((method) => percent(errorOf(own, method), 1).padStart(6)).join(' ');
  };

  section(`${projects.length} projects, as recorded`, { ...ERROR_ROWS, ...DETAIL_ROWS });
  section('"Heading over budget"', signalRows('warned'));
  section('The 80% budget alert', signalRows('alerted'));
  section('Every cost booked one period late', ERROR_ROWS, forecastAll(BOOKKEEPING.onePeriodLate));
  section('Every fourth stage never booked', ERROR_ROWS, forecastAll(BOOKKEEPING.everyFourthWithheld));
  section(
    'Error by project: formula, outlook',
    Object.fromEntries(
      projects.map((project, index) => [`${index + 1}. ${project.name}`, projectRow(project)]),
    ),
  );
});
