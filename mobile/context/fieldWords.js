/** Words a form's field away from its form, as "Hourly rate: €30.00". */
import { useTranslation } from 'react-i18next';
import { isDay } from '#rules';
import { isAmount } from '@/services/formFields';
import { useFormat } from './format';

/** What each field of a record is called, here and in the log. */
export const FIELD_LABELS = {
  address: 'invoiceTerms.address',
  amount: 'terms.amount',
  approvedOn: 'changes.approvedOn',
  attachmentIds: 'attachments.title',
  bankDetails: 'invoiceTerms.bankDetails',
  budget: 'terms.budget',
  category: 'expense.category',
  client: 'projects.client',
  clientAddress: 'invoiceTerms.clientAddress',
  clientTaxNumber: 'invoiceTerms.clientTaxNumber',
  commitmentId: 'orders.one',
  contractValue: 'terms.contractValue',
  cost: 'changes.cost',
  date: 'terms.date',
  dayRate: 'crew.dayRate',
  depositRecovered: 'invoices.sums.depositRecovered',
  description: 'expense.description',
  dueDate: 'invoices.dueDate',
  email: 'auth.email',
  expectedCost: 'ownFigure.label',
  hourlyRate: 'timesheet.hourlyRate',
  hours: 'timesheet.hours',
  invoiceNo: 'expense.invoiceNo',
  isRefund: 'expense.refund',
  lat: 'location.title',
  lng: 'location.title',
  name: 'log.fields.name',
  newPct: 'terms.progress',
  notes: 'report.notes',
  number: 'invoices.number',
  order: 'stages.order',
  paidOn: 'bills.paidOn',
  paymentDays: 'invoiceTerms.paymentDays',
  photos: 'report.photos',
  plannedEnd: 'projects.plannedEnd',
  price: 'changes.price',
  problem: 'problem.tick',
  projectId: 'terms.project',
  receiptId: 'receipt.title',
  retentionPct: 'invoiceTerms.retention',
  reverseCharge: 'invoiceTerms.reverseCharge',
  siteAddress: 'projects.siteAddress',
  stageId: 'terms.stage',
  startDate: 'projects.startDate',
  status: 'invoices.statusLabel',
  supplier: 'expense.supplier',
  taxNumber: 'invoiceTerms.taxNumber',
  title: 'changes.name',
  vatName: 'invoiceTerms.vatName',
  vatOnRetention: 'invoiceTerms.owedAtOnce',
  vatPct: 'invoiceTerms.vatPct',
  weather: 'report.weather',
  workerName: 'timesheet.worker',
};

/** The groups of labels that name a `status`. No value is in two of them. */
export const STATUS_GROUPS = ['invoices.status.', 'projects.status.', 'changes.status.', 'orders.status.'];

/** Returns `wordField({ name, rule, value })`, for a field as `fieldsOf` gives it. */
export function useFieldWords() {
  const { t } = useTranslation();
  const format = useFormat();

  function wordValue({ name, rule, value }) {
    if ((value ?? '') === '') return t('forms.blank');
    if (value.typed) return value.typed;
    if (isAmount({ rule })) return format.amount(value);
    if (name === 'category') return t(`categories.${value}`);
    if (name === 'status') return t(STATUS_GROUPS.map((group) => group + value));
    if (typeof value === 'boolean') return value ? t('log.yes') : t('log.no');
    if (typeof value === 'number') return format.number(value, { maxDecimals: 4 });
    return isDay(value) ? format.day(value) : value;
  }

  return (field) => t('forms.fieldValue', { label: t(FIELD_LABELS[field.name]), value: wordValue(field) });
}

/**
 * Returns `typedText(fields)`, a line for each, fit for someone who may no longer see the firm's money. A
 * rate is left out, since it is mostly filled in from earlier timesheets. A password has no label here.
 */
export function useTypedText() {
  const wordField = useFieldWords();
  const isText = ({ name, rule, value }) =>
    value &&
    FIELD_LABELS[name] &&
    !['hourlyRate', 'dayRate'].includes(name) &&
    rule.meta()?.format !== 'uuid';
  return (fields) => fields.filter(isText).map(wordField).join('\n');
}
