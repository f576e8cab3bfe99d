/** One schema for each request body. `xSchema` creates a record, and `xChangesSchema` edits one. */
import { TAX_DECIMALS } from '../books/labour.js';
import {
  amount,
  between,
  changesTo,
  checked,
  choice,
  day,
  flag,
  freeText,
  hours,
  id,
  instant,
  list,
  optional,
  pastDay,
  record,
  text,
} from './fieldRules.js';
import { CURRENCIES, EXPENSE_CATEGORIES, INVOICE_STATUSES, LANGUAGES, PROJECT_STATUSES } from './kinds.js';
import { LIMITS } from './limits.js';

const itself = (value) => value;
const idOf = (line) => line.id;
const creating = (shape, defaults) => record({ id: optional(id()), ...shape }, defaults);

const company = {
  name: text(),
  currency: choice(CURRENCIES),
  employerTaxPct: between(0, LIMITS.employerTaxPct, TAX_DECIMALS),
  language: choice(LANGUAGES).optional(),
};
export const companySchema = creating(company, { employerTaxPct: 0 });
export const companyChangesSchema = changesTo(company);

export const endsBeforeStart = ({ startDate, plannedEnd }) => Boolean(plannedEnd) && plannedEnd < startDate;

const project = {
  name: text(),
  client: freeText(),
  siteAddress: freeText(),
  startDate: day(),
  plannedEnd: checked(
    optional(day()),
    (_, { parent }) => endsBeforeStart(parent) && { code: 'end_before_start' },
  ),
  contractValue: amount(),
  budget: amount(),
  status: choice(PROJECT_STATUSES),
  assignedUserIds: list(id(), LIMITS.workersPerProject),
};
export const projectSchema = creating(project, {
  client: '',
  siteAddress: '',
  plannedEnd: null,
  status: 'active',
  assignedUserIds: [],
});
export const projectChangesSchema = changesTo(project);

const stage = {
  projectId: id(),
  name: text(),
  order: optional(between(0, 1_000_000, 0)),
  contractValue: amount(),
  budget: amount(),
};
export const stageSchema = creating(stage);
export const stageChangesSchema = changesTo(stage);
export const stageFinalizeSchema = record({ date: optional(pastDay()) });

const progressLineSchema = creating({ stageId: id(), newPct: between(0, 100, 0) });
const costLineSchema = creating(
  { stageId: optional(id()), description: text(), amount: amount() },
  { stageId: null },
);
const pixels = () => optional(between(0, LIMITS.picturePixels, 0));
const photoLine = creating({ width: pixels(), height: pixels() }, { width: null, height: null });

/** The two coordinates are set together and cleared together. */
const coordinate = (max, other) =>
  optional(between(-max, max)).test('paired', 'required', (value, { parent }) =>
    value === undefined ? parent[other] === undefined : value !== null || typeof parent[other] !== 'number',
  );

const report = {
  projectId: id(),
  date: pastDay(),
  currency: optional(choice(CURRENCIES)),
  notes: freeText(LIMITS.notesLength),
  weather: optional(text()),
  lat: coordinate(90, 'lng'),
  lng: coordinate(180, 'lat'),
  gpsAccuracyM: optional(between(0, 40_000_000)),
  progress: list(progressLineSchema, LIMITS.stagesPerProject, idOf, (line) => line.stageId),
  costs: list(costLineSchema, LIMITS.costLinesPerReport, idOf),
  photos: list(photoLine, LIMITS.photosPerReport, idOf),
};
export const reportSchema = record(
  { id: id(), createdAt: optional(instant()), ...report },
  { notes: '', weather: null, lat: null, lng: null, gpsAccuracyM: null, progress: [], costs: [], photos: [] },
);
/** A list that is sent replaces the stored one. `revision` is that of the report on which the edit is based. */
export const reportChangesSchema = changesTo({ ...report, revision: optional(between(1, 2 ** 31, 0)) });

const expense = {
  projectId: id(),
  stageId: id(),
  category: choice(EXPENSE_CATEGORIES),
  supplier: optional(text()),
  invoiceNo: optional(text()),
  description: optional(text()),
  date: pastDay(),
  amount: amount(),
  isRefund: flag(),
  attachmentIds: list(id(), LIMITS.attachmentsPerExpense, itself),
};
export const expenseSchema = creating(expense, { isRefund: false, attachmentIds: [] });
export const expenseChangesSchema = changesTo(expense);

const timesheet = {
  projectId: id(),
  stageId: id(),
  workerName: text(),
  date: pastDay(),
  hours: hours(),
  hourlyRate: amount(),
};
export const timesheetSchema = creating(timesheet);
export const timesheetChangesSchema = changesTo(timesheet);

const invoice = {
  projectId: id(),
  stageId: id(),
  number: optional(text()),
  date: day(),
  amount: amount(),
  status: choice(INVOICE_STATUSES),
};
export const invoiceSchema = creating(invoice, { status: 'draft' });
export const invoiceChangesSchema = changesTo(invoice);
