/** `npm run backtest -- FILE` scores the outlook on finished projects, beside simple rules. See docs/forecast.md. */
import { printTable, runOnProjects } from './history/command.js';
import { builderOf, chooseTuning, crossValidator, forecastAsReleased } from './history/crossValidation.js';
import { InputError, PROGRESS_MEASURES } from './history/readProjects.js';
import {
  bestSimpleErrorOf,
  BOOKKEEPING,
  coverageOf,
  errorOf,
  farOffBudget,
  historyOf,
  reachOf,
  scoreSignal,
  SIMPLE_RULES,
} from './history/scoring.js';

const usage = `Usage: npm run backtest -- FILE [--released]

Scores the outlook on the finished projects in FILE. docs/forecast.md gives its format.
Each builder's projects are forecast with constants chosen on the other builders'.

  --released  use the app's own constants instead: the fair test on projects that they were not chosen on`;

const options = { released: { type: 'boolean', default: false } };

/** With fewer, there is too little to choose constants on. */
const FEWEST_BUILDERS = 10;

const shown = (number, decimals, unit) => (Number.isFinite(number) ? number.toFixed(decimals) + unit : '-');
const percent = (share, decimals = 2) => shown(share * 100, decimals, '%');

const ERROR_ROWS = {
  ...Object.fromEntries(
    Object.entries(SIMPLE_RULES).map(([rule, words]) => [
      `Error, ${words}`,
      (all) => percent(errorOf(all, rule)),
    ]),
  ),
  'Error, outlook': (all) => percent(errorOf(all, 'outlook')),
  'Outlook over the best simple rule': (all) =>
    shown(errorOf(all, 'outlook') / bestSimpleErrorOf(all), 2, 'x'),
};

const RANGE_ROWS = {
  'Holds the final cost': (all) => percent(coverageOf(all), 1),
  'The same, on projects that end over 10% off budget': (all) => percent(coverageOf(farOffBudget(all)), 1),
  'Mean reach to each side, of the budget': (all) => percent(reachOf(all), 1),
};

function signalRows(signal) {
  const row = (part, whole) => (all) => {
    const score = scoreSignal(all, signal);
    return `${score[part]} of ${score[whole]}`;
  };
  return {
    'Overruns above 5%, raised by half way': row('caught', 'overruns'),
    'Projects within budget, raised at some time': row('falseAlarms', 'within'),
  };
}

const projectRow = (project) => (all) => {
  const own = all.filter((history) => history.project === project);
  return ['workLeft', 'outlook'].map((method) => percent(errorOf(own, method), 1).padStart(6)).join(' ');
};

await runOnProjects({ usage, options }, (projects, { released }) => {
  const historiesWith = (booked) =>
    PROGRESS_MEASURES.map((measure) =>
      projects.map((project) => historyOf(project, measure, booked)).filter(({ dates }) => dates.length > 0),
    );
  const recorded = historiesWith(BOOKKEEPING.recorded);
  if (recorded.flat().length === 0) throw new InputError('No period lies between 5% and 100% progress.');

  const builders = new Set(recorded.flat().map(({ project }) => builderOf(project))).size;
  const isCrossValidated = !released && builders >= FEWEST_BUILDERS;
  const forecast = isCrossValidated ? crossValidator(recorded.flat()) : forecastAsReleased;
  const forecastAll = (columns) => columns.map((histories) => histories.map(forecast));
  const asRecorded = forecastAll(recorded);
  const section = (title, rows, columns = asRecorded) =>
    printTable([
      [title, ...PROGRESS_MEASURES],
      ...Object.entries(rows).map(([label, cell]) => [`  ${label}`, ...columns.map(cell)]),
    ]);

  const method = isCrossValidated ? 'cross-validated by builder' : 'with the app’s own constants';
  console.log(`Projects: ${projects.length}. Builders: ${builders}. The outlook is scored ${method}.\n`);
  section('As recorded', {
    ...ERROR_ROWS,
    'Dates scored': (all) => String(all.flatMap(({ dates }) => dates).length),
  });
  section('The likely range', RANGE_ROWS);
  section('"Heading over budget"', signalRows('warned'));
  section('The 80% budget alert', signalRows('alerted'));
  section(
    'Every cost booked one period late',
    ERROR_ROWS,
    forecastAll(historiesWith(BOOKKEEPING.onePeriodLate)),
  );
  section(
    'Every fourth stage never booked',
    ERROR_ROWS,
    forecastAll(historiesWith(BOOKKEEPING.everyFourthWithheld)),
  );
  section(
    'Error by project: spent plus work left, outlook',
    Object.fromEntries(
      projects.map((project, index) => [`${index + 1}. ${project.name}`, projectRow(project)]),
    ),
  );
  if (!isCrossValidated) return;
  const { estimate, range, warning } = chooseTuning(recorded.flat());
  console.log('The constants that all these projects together choose:', {
    ...estimate,
    ...range,
    ...warning,
  });
});
