/** The columns of an export of costs. Between those that every cost has stand the fields declared with `exportAs`. */
import { columnOf, KINDS_OF_COST } from '#rules';

const exported = KINDS_OF_COST.flatMap(({ fields }) =>
  Object.entries(fields)
    .filter(([, field]) => field.exportAs)
    .map(([name, field]) => ({ ...field, column: columnOf(name, field) })),
);

/** Several kinds can share a heading, as a supplier and a worker do. A row fills at most one of their columns. */
function declaredColumn(heading) {
  const fields = exported.filter((field) => field.exportAs === heading);
  const [{ type, toWire }] = fields;
  function of(row) {
    const stored = fields.reduce((found, { column }) => found ?? row[column], null);
    return stored !== null && toWire && type !== 'amount' ? toWire(stored) : stored;
  }
  return { heading, type, of };
}

/** What to select from `costRows`: only what is shown, since building the rows is much of an export's time. */
export const EXPORTED_COLUMNS = [
  ...new Set(exported.map(({ column }) => `costs.${column}`)),
  'date',
  'kind',
  'category',
  'counted',
  'projects.name as projectName',
  'stages.name as stageName',
  'users.displayName as authorName',
];

/** Each is `{ title, type, of(row) }`. An amount is in cents. */
export function exportColumns(t, currency) {
  const [kinds, categories] = ['export.kinds', 'categories'].map((key) => t(key, { returnObjects: true }));
  const text = (heading, of) => ({ heading, type: 'text', of });
  return [
    { heading: 'date', type: 'day', of: (row) => row.date },
    text('project', (row) => row.projectName),
    text('stage', (row) => row.stageName),
    text('kind', (row) => kinds[row.kind]),
    text('category', (row) => categories[row.category]),
    ...[...new Set(exported.map((field) => field.exportAs))].map(declaredColumn),
    { heading: 'amount', type: 'amount', of: (row) => row.counted },
    text('currency', () => currency),
    text('author', (row) => row.authorName),
  ].map(({ heading, ...column }) => ({ ...column, title: t(`export.columns.${heading}`) }));
}
