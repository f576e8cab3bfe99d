/** Which column plays which role: by its heading, then by what it holds. Where two could be the amount, the user is asked. */
import maxBy from 'lodash/maxBy.js';

import { sumOf } from '#rules';

import { readingsOf } from './days.js';
import { centsOf, figureReader, looksLikeFigure, notationOf, productOf } from './figures.js';

const ROWS_SAMPLED = 400;
const CODE = /^\s*(?:[a-z]{0,3}[\d.,\s/-]*\d[a-z.)]?|[a-z]\.?|[ivx]+\.?)$/i;

/** What the first rows hold, column by column. */
function survey({ header, rows: all }, { locale, currency }) {
  const rows = all.slice(0, ROWS_SAMPLED).map(({ cells }) => cells);
  const width = Math.max(header.titles.length, ...rows.map((cells) => cells.length));
  const { sign } = notationOf({ amounts: [], measures: rows.flat(), locale });
  const read = figureReader(sign, currency);
  return Array.from({ length: width }, (_, at) => {
    const cells = rows.map((each) => each[at] ?? null);
    const filled = cells.filter((cell) => cell !== null);
    const mostly = (test) => filled.filter(test).length * 2 > filled.length;
    const texts = filled.filter(
      (cell) => typeof cell === 'string' && !looksLikeFigure(cell) && !CODE.test(cell),
    );
    return {
      at,
      ...header.roles[at],
      isKnown: Boolean(header.roles[at]),
      isEmpty: filled.length === 0,
      figures: cells.map(read),
      holdsFigures: mostly((cell) => read(cell).units !== undefined),
      holdsDays: mostly((cell) => typeof cell !== 'number' && Object.values(readingsOf(cell)).some(Boolean)),
      holdsCodes: mostly((cell) => CODE.test(cell)),
      textLength: sumOf(texts, (text) => text.length),
    };
  });
}

/** Whether, on most rows where both have a figure, `expected(index)` is what the column holds. */
function agrees(column, expected) {
  const pairs = column.figures
    .map((figure, index) => [centsOf(figure), expected(index)])
    .filter(([a, b]) => a && b);
  return pairs.filter(([a, b]) => Math.abs(a - b) <= 1 + Math.abs(a) / 200).length * 2 > pairs.length;
}
const isProduct = (column, a, b) => agrees(column, (index) => productOf(a.figures[index], b.figures[index]));
const isSum = (column, parts) =>
  agrees(column, (index) => sumOf(parts, ({ figures }) => centsOf(figures[index]) ?? 0));
const isCopy = (a, b) => a.figures.every((figure, index) => figure.units === b.figures[index].units);

/** Those of a role's columns that rank highest. An empty one counts only if all are. */
function bestOf(all, role) {
  const columns = all.filter((column) => column.role === role);
  const used = columns.some(({ isEmpty }) => !isEmpty) ? columns.filter(({ isEmpty }) => !isEmpty) : columns;
  return used.filter(({ rank }) => rank === maxBy(used, 'rank').rank);
}

const firstOfEach = (all) =>
  Object.fromEntries(all.filter(({ role }) => role).map(({ role }) => [role, bestOf(all, role)[0]]));
const unnamed = (all, test) => all.filter((column) => !column.isKnown && test(column));
const wordiest = (columns) =>
  maxBy(
    columns.filter(({ textLength }) => textLength > 0),
    'textLength',
  );

/** Columns that could each be the amount, narrowed to one where the figures show it. */
function narrowed(candidates, isRight = () => false) {
  if (candidates.every((each) => isCopy(each, candidates[0]))) return candidates.slice(0, 1);
  const total =
    candidates.length > 2 &&
    candidates.find((each) =>
      isSum(
        each,
        candidates.filter((other) => other !== each),
      ),
    );
  const right = total ? [total] : candidates.filter(isRight);
  return right.length === 1 ? right : candidates;
}

function stageColumns(all) {
  const found = firstOfEach(all);
  const { quantity, price, cost, budget, gross } = found;
  let values = bestOf(all, 'value');

  // A bare "Price" or "Cost" is the rate beside a quantity, and otherwise the amount, or beside an amount the budget.
  const costIsRate =
    cost &&
    quantity &&
    !found.rate &&
    !price &&
    (values.length === 0 || isProduct(values[0], quantity, cost));
  if (quantity && !found.rate) found.rate = costIsRate ? cost : price;
  if (values.length === 0 && found.rate !== price) values = bestOf(all, 'price');
  if (cost && !costIsRate && values.length > 0) found.budget ??= cost;
  else if (cost && !costIsRate) values = bestOf(all, 'cost');
  if (values.length === 0 && !(quantity && found.rate)) {
    const parts = bestOf(all, 'part');
    if (parts.length > 1 && (parts[0].rank === 2 || !quantity)) found.parts = parts;
    else values = [gross ?? found.rate].filter(Boolean);
  }
  const rates = bestOf(all, 'rate');
  if (values.length === 0 && rates.length > 1) found.rate = undefined;

  const names = bestOf(all, 'name').filter(({ holdsCodes }) => !holdsCodes);
  const chapter = found.chapter?.holdsCodes ? undefined : found.chapter;
  found.name =
    wordiest(names) ??
    chapter ??
    wordiest(unnamed(all, () => true)) ??
    found.name ??
    found.chapter ??
    wordiest([found.code ?? {}]);
  found.chapter = chapter === found.name ? undefined : chapter;
  const mayNumber = (each) =>
    each.holdsCodes && each.at < found.name?.at && [undefined, 'name', 'chapter'].includes(each.role);
  if (!found.code || found.code === found.name) found.code = all.find(mayNumber);

  const fitsMeasures = (each) =>
    rates.length < 2 && found.quantity && found.rate && isProduct(each, found.quantity, found.rate);
  // Lump sums stand only in the column of amounts, so it is looked for even under an unknown heading.
  if (values.length === 0) values = unnamed(all, fitsMeasures);
  const hasAmount = found.parts || (quantity && found.rate);
  if (values.length === 0 && !hasAmount) {
    values = unnamed(all, (each) => each.holdsFigures && each !== found.code);
    const [a, b, last] = values.slice(-3);
    if (last && isProduct(last, a, b)) [found.quantity, found.rate, values] = [a, b, [last]];
    // An unknown heading, or a budget, is never taken for the value unasked.
    else if (all.some(({ isKnown }) => isKnown))
      return { found, role: 'value', candidates: [...values, budget].filter(Boolean), isGuess: true };
  }

  return { found, role: 'value', candidates: narrowed(values, fitsMeasures), needsNone: hasAmount };
}

function costColumns(all) {
  const found = firstOfEach(all);
  found.date ??= unnamed(all, ({ holdsDays }) => holdsDays)[0];
  const hasHeader = all.some(({ isKnown }) => isKnown);
  if (!hasHeader) found.description = wordiest(unnamed(all, (each) => each !== found.date));

  let amounts = bestOf(all, 'amount').filter(({ isEmpty }) => !isEmpty);
  // With no tax to explain the difference, "Amount" and "Total" could each be the cost.
  if (amounts[0]?.rank === 2 && found.gross?.rank === 1 && !found.gross.isEmpty && !found.tax)
    amounts.push(found.gross);
  if (amounts.length === 0 && !found.debit) amounts = bestOf(all, found.gross ? 'gross' : 'price');
  if (amounts.length === 1 && found.credit?.holdsFigures && !found.debit)
    [found.debit, amounts] = [amounts[0], []];
  if (amounts.length > 0 || found.debit)
    return { found, role: 'amount', candidates: narrowed(amounts), needsNone: true };
  return {
    found,
    role: 'amount',
    candidates: unnamed(all, (each) => each.holdsFigures && each !== found.date),
    isGuess: hasHeader,
  };
}

/** By role, the index of its column. The user's own choice of columns holds for the sheet's main table. */
export function chooseColumns(reading, body, { isMain }) {
  const all = survey(body, reading);
  const { found, role, candidates, isGuess, needsNone } = (
    reading.kind === 'stages' ? stageColumns : costColumns
  )(all);
  const chosen = (isMain && reading.choices.columns) || {};
  const columns = Object.fromEntries(
    Object.entries(found).map(([name, column]) => [
      name,
      Array.isArray(column) ? column.map(({ at }) => at) : column?.at,
    ]),
  );

  const isOpen = isGuess || candidates.length > 1 || (candidates.length === 0 && !needsNone);
  columns[role] = candidates[0]?.at;
  if (isOpen && !(role in chosen) && !(chosen.quantity >= 0 && chosen.rate >= 0) && body.rows.length > 0) {
    const options = (candidates.length > 0 ? candidates : all.filter(({ holdsFigures }) => holdsFigures)).map(
      ({ at }) => at,
    );
    if (isMain || options.length > 0) columns[role] = reading.ask('amountColumn', options);
  }
  for (const [name, at] of Object.entries(chosen)) columns[name] = at ?? undefined;
  const { role: headed, rank } = all[columns[role]] ?? {};
  return {
    ...columns,
    isGross: headed === 'gross',
    isNet: rank === 4,
    saysGross: headed === 'gross' && rank === 2,
  };
}
