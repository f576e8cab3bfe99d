/** `npm run replay -- FILE` enters finished projects through the HTTP API and prints the server's figures. */
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { formatAmount, fromCents, sumOf, toCents } from '#rules';
import { printTable, runOnProjects, typedPath } from './history/command.js';
import { enterProject, openCompany } from './history/enterProject.js';
import { InputError, PROGRESS_MEASURES } from './history/readProjects.js';
import { startServerProcess } from './serverProcess.js';

const usage = `Usage: npm run replay -- FILE [options]

Enters the projects in FILE into a new company, period by period. docs/forecast.md gives the file's format.

  --only TEXT       only the projects whose name holds this text
  --progress FIELD  ${PROGRESS_MEASURES.join(' (the default) or ')}
  --data FOLDER     the data folder of the server that it starts (default: a new temporary one)
  --server ADDRESS  use this running server instead`;

const options = {
  only: { type: 'string', default: '' },
  progress: { type: 'string', default: PROGRESS_MEASURES[0] },
  data: { type: 'string' },
  server: { type: 'string' },
};

const HEADINGS = [
  'Date',
  'Progress',
  'Production',
  'Expenses',
  'Published',
  'Net profit',
  'Forecast',
  'Margin',
  'Outlook',
  '',
];

const money = (amount) =>
  amount ? formatAmount(toCents(amount), { locale: 'en-US', currency: 'EUR' }).replace('€', '') : '-';

function rowOf({ period, overview }) {
  const { forecast, outlook } = overview;
  return [
    period.date,
    `${overview.progressPct.toFixed(1)}%`,
    money(overview.productionValue),
    money(overview.expenses),
    money(period.publishedCost !== null && fromCents(period.publishedCost)),
    money(overview.netProfit),
    money(forecast?.projectedCost),
    forecast ? `${forecast.marginPct.toFixed(1)}%` : '-',
    money(outlook?.projectedCost),
    outlook?.headingOverBudget ? 'heading over budget' : '',
  ];
}

async function replayProject(call, project, measure) {
  const entered = [];
  for await (const step of enterProject(call, project, measure)) entered.push(step);
  const expensesOf = ({ overview }) => toCents(overview.expenses);

  const matches = entered.filter((step) => expensesOf(step) === step.period.publishedCost).length;
  console.log(
    `${project.name}: ${project.stages.length} stages, final cost ${money(fromCents(project.finalCost))}`,
  );
  console.log(`Expenses equal the published cost, to the cent, in ${matches} of ${entered.length} periods.`);
  printTable([HEADINGS, ...entered.map(rowOf)]);

  const wrong = entered.find((step) => expensesOf(step) !== sumOf(step.period.spent, (cents) => cents));
  if (wrong)
    throw new Error(`On ${wrong.period.date} the server's expenses are not the sum of the stages' costs.`);
}

await runOnProjects({ usage, options }, async (all, { only, progress, data, server }) => {
  if (!PROGRESS_MEASURES.includes(progress))
    throw new InputError(`--progress is ${PROGRESS_MEASURES.join(' or ')}.`);
  if (data && server) throw new InputError('Give --data or --server, not both.');
  const projects = all.filter(({ name }) => name.toLowerCase().includes(only.toLowerCase()));
  if (projects.length === 0) throw new InputError(`No project's name holds "${only}".`);

  async function replay(address) {
    const { call, signIn } = await openCompany(address);
    for (const project of projects) await replayProject(call, project, progress);
    console.log(`Sign in as ${signIn.email} with the password ${signIn.password}`);
  }

  if (server) return replay(server);
  const dataDir = data ? typedPath(data) : await mkdtemp(join(tmpdir(), 'replay-'));
  const own = await startServerProcess({ DATA_DIR: dataDir, RATE_LIMIT_PER_MINUTE: '1000000' });
  await replay(own.url).finally(() => own.stop());
  console.log(`To open it in the app: DATA_DIR="${dataDir}" npm start`);
});
