/**
 * The server logs a change as facts, and they are put into sentences here. A newer server may log actions, fields
 * and values that this app has no words for, so each of them has a plain fallback.
 */
import { useTranslation } from 'react-i18next';
import { isDay } from '#rules';
import { FIELD_LABELS, STATUS_GROUPS } from '@/context/fieldWords';
import { useFormat } from '@/context/format';

const EFFECT_LABELS = {
  contractValue: 'terms.contractValue',
  budget: 'terms.budget',
  productionValue: 'terms.productionValue',
  expenses: 'terms.expenses',
  committed: 'budget.committed',
  billed: 'terms.billed',
  unpaid: 'log.fields.unpaid',
  retentionHeld: 'cash.retentionHeld',
  depositHeld: 'cash.depositHeld',
  billsDue: 'cash.billsDue',
};

/** The groups of labels that name the values of a field with a closed list. */
const CHOICE_GROUPS = [...STATUS_GROUPS, 'categories.', 'weather.'];

const isAmount = (value) => typeof value === 'string' && /^-?\d+\.\d\d$/.test(value);
const isBlank = (value) => (value ?? '') === '';

export function useLogWords(entry) {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, recordType, changes = [], effects } = entry;
  // An entry outlives its record, and with it the lock on the currency.
  const currency = entry.currency ?? format.currency;
  const labelOf = (labels, name) => (Object.hasOwn(labels, name) ? t(labels[name]) : name);

  function show(type, value) {
    if (type === 'amount' && isAmount(value)) return format.amount(value, { currency });
    if (type === 'day' && isDay(value)) return format.day(value);
    if (type === 'percent' && Number.isFinite(value)) return format.percent(value, { maxDecimals: 2 });
    if (Number.isFinite(value)) return format.number(value, { maxDecimals: 4 });
    if (type === 'flag') return value ? t('log.yes') : t('log.no');
    const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
    if (type !== 'choice') return t('log.quoted', { text });
    return t([...CHOICE_GROUPS.map((group) => group + text), 'log.quoted'], { text });
  }

  function sentenceOf({ field, type, line, before, after }) {
    const name = labelOf(FIELD_LABELS, field);
    const subject = line && line !== entry.label ? t('log.fieldOfLine', { name, line }) : name;
    // The weather is free text to the API, but the app picks it from a list.
    const shown = (value) => show(field === 'weather' ? 'choice' : type, value);
    if (isBlank(before))
      return t(type === 'amount' ? 'log.added' : 'log.setTo', { subject, after: shown(after) });
    if (isBlank(after)) return t('log.removed', { subject, before: shown(before) });
    return t('log.fromTo', { subject, before: shown(before), after: shown(after) });
  }

  const who = { actor: entry.actorName ?? t('log.upgrade'), label: entry.label ?? '' };
  // A report's and an expense's label is optional, so their sentences leave it to the line below.
  const isLabelApart = ['report', 'expense'].includes(recordType);
  // Projects, stages, change orders and the crew list are every manager's, whoever typed them in.
  const isOthers =
    !['project', 'stage', 'change_order', 'crew_member'].includes(recordType) &&
    entry.authorName &&
    entry.authorName !== who.actor;
  const hasAmountChanged = changes.some(({ field }) => ['amount', 'price'].includes(field));
  return {
    title: t([`log.did.${recordType}.${action}`, `log.did.${recordType}.edited`, 'log.did.other'], who),
    about: [
      isLabelApart && entry.label,
      entry.date && show('day', entry.date),
      entry.amount && !hasAmountChanged && show('amount', entry.amount),
      isOthers && t('log.enteredBy', { name: entry.authorName }),
    ].filter(Boolean),
    changes: changes.map(sentenceOf),
    effects: Object.entries(effects ?? {})
      .filter(([name, value]) => isAmount(value) && !changes.some(({ field }) => field === name))
      .map(([name, value]) => ({
        label: labelOf(EFFECT_LABELS, name),
        figure: format.amount(value, { currency, signed: true }),
      })),
    when: format.instant(entry.createdAt),
  };
}
