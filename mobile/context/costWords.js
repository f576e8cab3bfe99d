/** A queued cost in the reader's words: what it is, the server's question about it, and what did not go as meant. */
import { useTranslation } from 'react-i18next';
import { COMMITMENT, crewCost, EXPENSE, LIMITS, signedAmount, TIMESHEET, toCents } from '#rules';
import { MAX_ATTEMPTS } from '@/services/outbox/items';
import { useErrorText } from './errorText';
import { useFieldWords } from './fieldWords';
import { useFormat } from './format';

const FIELDS = { ...COMMITMENT.sent, ...TIMESHEET.sent, ...EXPENSE.sent };

function centsOf({ record, labels }) {
  if (record.amount) return signedAmount({ ...record, amount: toCents(record.amount) });
  return crewCost(record.workers ?? [record], labels.taxPct ?? 0).cost;
}

export function useCostWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const wordField = useFieldWords();

  function hoursLine({ workerName, booked, total }) {
    const facts = { workerName, booked: format.number(booked), total: format.number(total) };
    return Number(booked) > 0 ? t('timesheet.hasHours', facts) : t('timesheet.wouldHave', facts);
  }

  const questions = {
    invoice_repeated: ({ supplier, invoiceNo, date, amount, projectName }) => ({
      title: t('expense.twinTitle'),
      message: t('expense.twin', {
        supplier,
        invoiceNo,
        project: projectName,
        day: format.day(date),
        amount: format.amount(amount),
      }),
    }),
    hours_repeated: ({ items }) => ({
      title: items.some(({ total }) => total > LIMITS.hoursPerEntry)
        ? t('timesheet.longDayTitle')
        : t('timesheet.hasHoursTitle'),
      message: items.map(hoursLine).join('\n'),
    }),
  };
  const question = ({ code, details }) => ({
    ...questions[code](details),
    confirmLabel: t('costs.saveAnyway'),
  });

  function holdUp({ state, reason, attempts }) {
    if (state === 'asking') return question(reason).message;
    if (reason.code === 'record_awaited') return t('costs.awaited');
    if (reason.code === 'server_outdated') return t('outbox.serverOutdated');
    if (state === 'queued') return t('outbox.tryingAgain', { number: attempts, total: MAX_ATTEMPTS });
    return reason.code === 'device' ? t('outbox.deviceError') : errorText(reason);
  }

  function replaced({ field, value }) {
    if (FIELDS[field].type === 'id') return t('forms.replaced');
    return `${t('forms.replaced')}\n${wordField({ name: field, rule: FIELDS[field].rule, value })}`;
  }

  function tell(item, each) {
    if (each.code === 'replaced') return replaced(each);
    if (each.code === 'not_deleted') return t('costs.notDeleted', { reason: errorText(each.reason) });
    return fileNews(item, each.fileId, t('outbox.deviceError'));
  }

  const fileNews = ({ labels }, fileId, reason) =>
    t('attachments.refused', { name: labels.files?.find(({ id }) => id === fileId)?.name, reason });

  return {
    question,
    lateQuestion: {
      title: t('costs.lateTitle'),
      message: t('costs.late'),
      confirmLabel: t('costs.bookLate'),
    },

    /** `{ title, amount }` */
    summary(item) {
      const { supplier, description, category, workerName, workers, currency } = item.record;
      const names = workers?.map((worker) => worker.workerName).join(', ');
      return {
        title: supplier ?? description ?? workerName ?? names ?? t(`categories.${category}`),
        amount: format.cents(centsOf(item), currency && { currency }),
      };
    },

    news: (item) =>
      [
        item.reason && holdUp(item),
        ...item.refusedFiles.map(({ id, reason }) => fileNews(item, id, errorText(reason))),
        ...item.news.map((each) => tell(item, each)),
      ].filter(Boolean),
  };
}
