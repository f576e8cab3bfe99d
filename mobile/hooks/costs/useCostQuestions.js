/** The server's doubts about an expense or a crew, put to the user: entered twice, or late for a finalized stage. */
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { useFormat } from '@/context/format';
import { confirm } from '@/services/device/confirm';

/** Returns useRecordSaver's `around`. A question that is declined stays on the form as its refusal. */
export function useCostQuestions({ mayBookLate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const saveAnyway = { confirmLabel: t('costs.saveAnyway'), flags: { askIfRepeated: false } };

  function hoursLine({ workerName, booked, total }) {
    const facts = { workerName, booked: format.number(booked), total: format.number(total) };
    return Number(booked) > 0 ? t('timesheet.hasHours', facts) : t('timesheet.wouldHave', facts);
  }

  const questions = {
    invoice_repeated: ({ supplier, invoiceNo, date, amount, projectName }) => ({
      ...saveAnyway,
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
      ...saveAnyway,
      title: items.some(({ total }) => total > LIMITS.hoursPerEntry)
        ? t('timesheet.longDayTitle')
        : t('timesheet.hasHoursTitle'),
      message: items.map(hoursLine).join('\n'),
    }),
    stage_finalized: () =>
      mayBookLate && {
        title: t('costs.lateTitle'),
        message: t('costs.late'),
        confirmLabel: t('costs.bookLate'),
        flags: { reopenStage: true },
      },
  };

  return async function sendAsking(request, flags = { askIfRepeated: true }, asked = []) {
    try {
      return await request(flags);
    } catch (refusal) {
      const question = !asked.includes(refusal.code) && questions[refusal.code]?.(refusal.details);
      if (!question || !(await confirm(question))) throw refusal;
      return sendAsking(request, { ...flags, ...question.flags }, [...asked, refusal.code]);
    }
  };
}
