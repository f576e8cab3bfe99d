/** Each reason for attention: its sign, its sentence, and the page where it is dealt with. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { useFormat } from '@/context/format';

const tab = (screen) => (job) => ['Project', { projectId: job.id, screen }];

export const REASONS = {
  loss: { icon: 'trending-down', tone: 'red', placeOf: tab('Overview') },
  over_budget: { icon: 'alert-circle', tone: 'red', placeOf: tab('Overview') },
  heading_over: { icon: 'trending-up', tone: 'red', placeOf: tab('Overview') },
  spent_ahead: { icon: 'trending-up', tone: 'amber', placeOf: tab('Overview') },
  margin_fell: { icon: 'trending-down', tone: 'amber', placeOf: tab('Overview') },
  pending_change: { icon: 'create', tone: 'amber', placeOf: tab('Stages') },
  late: { icon: 'time', tone: 'red', placeOf: tab('Stages') },
  heading_late: { icon: 'time', tone: 'amber', placeOf: tab('Stages') },
  no_report: { icon: 'document-text', tone: 'secondary', placeOf: tab('Reports') },
  unassigned: { icon: 'person-add', tone: 'secondary', placeOf: tab('ProjectTeam') },
  problem: { icon: 'warning', tone: 'red', placeOf: (_job, { reportId }) => ['ReportDetail', { reportId }] },
  unpriced_hours: { icon: 'people', tone: 'amber', placeOf: () => ['CrewList'] },
  to_bill: { icon: 'receipt', tone: 'link', placeOf: tab('Invoices') },
  overdue: { icon: 'cash', tone: 'amber', placeOf: tab('Invoices') },
};

/** Gives a function from a reason, as the server gives it, to its sentence. */
export function useReasonSentence() {
  const { t } = useTranslation();
  const format = useFormat();
  const written = (write, value) => (value === undefined ? undefined : write(value));

  return ({ reason, ...facts }) => {
    const values = {
      count: facts.days,
      amount: format.amount(facts.atStake),
      loss: written(format.amount, facts.loss),
      overrun: written(format.amount, facts.overrun),
      from: written(format.percent, facts.fromPct),
      to: written(format.percent, facts.toPct),
      progress: written(format.progress, facts.progressPct),
      time: written(format.percent, facts.timePct),
      day: written(format.day, facts.date),
      hours: written(format.number, facts.unpricedHours),
      name: facts.authorName,
      note: facts.note,
    };
    if (reason === 'loss' && toCents(facts.overrun) > 0) return t('attention.lossAndOver', values);
    if (reason === 'problem' && facts.note) return t('attention.problemWithNote', values);
    return t(`attention.reasons.${reason}`, values);
  };
}
