/** What a file's sheets mean: the preview, with amounts in cents. It stores nothing and knows nothing of the books. */
import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { budgetAtMargin, LIMITS, spreadDeductions, sumOf } from '#rules';

import { Refusal } from '../../http/answers.js';
import { readCosts } from './costs.js';
import { isAbout } from './figures.js';
import { Reading } from './reading.js';
import { readStages } from './stages.js';
import { tableOf } from './table.js';

const KINDS = {
  stages: { read: readStages, amount: 'contractValue' },
  costs: { read: readCosts, amount: 'amount' },
};
const MOST_QUESTIONS = 100;
const MOST_SKIPPED = 2000;
/** A stated total this far from our sum is no slip in the sheet: one of us has misread it. */
const SUSPECT_SHARE = 0.25;
/** A cover page has a figure or two. */
const FEWEST_UNHEADED_ROWS = 3;

function readSheet(sheet, options) {
  const reading = new Reading(sheet, options);
  const table = tableOf(reading);
  const { read, amount } = KINDS[options.kind];
  const { questions, skipped, warnings } = reading;
  const result = read(reading, table);
  return {
    sheet,
    table,
    questions,
    skipped,
    warnings,
    ...result,
    total: sumOf(result.rows, (row) => row[amount]),
  };
}

const holdsItems = ({ table, itemCount, total, questions }) =>
  table.headerLine > 0
    ? total !== 0 || (questions.length > 0 && table.rows.length > 0)
    : itemCount >= FEWEST_UNHEADED_ROWS;

/** The sheets to read. Several with items are a question, unless one is just the summary of the others. */
function chooseSheets(sheets, options) {
  const { sheet: chosen, columns: _, headerLine: __, amountColumn: ___, ...general } = options.choices;
  const named = sheets.length === 1 ? sheets[0] : sheets[chosen];
  if (named) return { used: [named] };

  const all = sheets.map((sheet) => readSheet(sheet, { ...options, choices: general }));
  const filled = all.filter(holdsItems);
  if (filled.length < 2) return { used: [(filled[0] ?? maxBy(all, ({ table }) => table.rows.length)).sheet] };

  const [sum, fewest] = [
    sumOf(filled, ({ total }) => total),
    Math.min(...filled.map(({ itemCount }) => itemCount)),
  ];
  const sumsUpOthers = (each) =>
    options.kind === 'stages' &&
    each.total !== 0 &&
    isAbout(sum - each.total, each.total) &&
    (filled.length > 2 || each.itemCount === fewest);
  const summary = filled.findLast(sumsUpOthers);
  const used = filled.filter((each) => each !== summary).map(({ sheet }) => sheet);
  if (summary || chosen === 'all') return { used, statedTotal: summary?.total, isSeveral: used.length > 1 };
  return {
    used: used.slice(0, 1),
    question: { id: 'sheet', code: 'sheet', options: [...used.map(({ index }) => index), 'all'] },
  };
}

/** A stage cannot be worth less than nothing, so a discount is shared among the others. */
function asStages(rows, { choices, warnings }) {
  const stages = spreadDeductions(rows);
  if (stages.length < rows.length) warnings.push({ code: 'deduction_spread' });
  if (stages.length > LIMITS.stagesPerProject) warnings.push({ code: 'too_many_stages' });
  if (stages.some((stage) => stage.billed > stage.contractValue))
    warnings.push({ code: 'billed_over_value' });
  if (choices.marginPct === undefined) return stages;
  return stages.map((stage) => ({
    budget: budgetAtMargin(stage.contractValue, choices.marginPct),
    ...stage,
  }));
}

function withShortTexts(row) {
  const cut = (value) =>
    typeof value === 'string' && value.length > LIMITS.nameLength
      ? `${value.slice(0, LIMITS.nameLength - 1).toWellFormed()}…`
      : value;
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, cut(value)]));
}

const tooManyRows = () => new Refusal('import_too_many_rows', { details: { max: LIMITS.importRows } });

export function previewOf(given, options) {
  if (sumOf(given, ({ rows }) => rows.length) > LIMITS.sheetRows) throw tooManyRows();
  const { kind, choices } = options;
  const sheets = given.map((sheet, index) => ({ ...sheet, index }));
  const { used, question, isSeveral, statedTotal: ofSummary } = chooseSheets(sheets, options);
  const results = used.map((sheet) => readSheet(sheet, { ...options, isOneOfSeveral: isSeveral }));
  const gathered = (name) => results.flatMap((result) => result[name] ?? []);

  const warnings = uniqBy(gathered('warnings'), 'code');
  const rows = kind === 'stages' ? asStages(gathered('rows'), { choices, warnings }) : gathered('rows');
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  const total = sumOf(rows, (row) => row[KINDS[kind].amount]);
  const statesTotal = results.every(({ statedTotal }) => statedTotal !== null);
  const statedTotal = ofSummary ?? (statesTotal ? sumOf(results, (result) => result.statedTotal) : null);

  const questions = question ? [question] : uniqBy(gathered('questions'), 'id');
  const isSuspect = statedTotal && Math.abs(statedTotal - total) > Math.abs(statedTotal) * SUSPECT_SHARE;
  if (questions.length === 0 && rows.length === 0)
    questions.push({ id: 'nothing', code: 'nothing', options: [] });
  if (questions.length === 0 && isSuspect && choices.totalDiffers !== 'items')
    questions.push({ id: 'totalDiffers', code: 'totalDiffers', options: ['items'] });

  const [{ table, sheet }] = results;
  const skipped = results.flatMap((result) => result.skipped.sort((a, b) => a.line - b.line));
  return {
    rows: rows.map(withShortTexts),
    total: questions.length > 0 ? null : total,
    statedTotal,
    skipped: skipped.slice(0, MOST_SKIPPED),
    skippedCount: skipped.length,
    questions: questions.slice(0, MOST_QUESTIONS),
    warnings,
    sheets: sheets.map(({ name }) => name).filter(Boolean),
    sheet: isSeveral ? 'all' : sheet.index,
    headerLine: table.headerLine,
    headings: table.titles,
    columns: table.chosen,
    level: gathered('level')[0] ?? null,
    dateOrder: gathered('dateOrder')[0] ?? null,
    projects: [...new Set(gathered('projects'))].slice(0, MOST_QUESTIONS),
  };
}
