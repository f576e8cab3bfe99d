/** Sharing the site diary as a PDF: one report, or a site's from one day to another. */
import { useTranslation } from 'react-i18next';
import { addDays, addMonths, DAY_RANGE, fieldRules, firstDayOf, lastDayOf, monthOf } from '#rules';
import { useFormat } from '@/context/format';
import { useOutboxItems } from '@/context/outbox';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { shareServerFile } from '@/services/device/serverFiles';
import { RequestFailure } from '@/services/http';
import { isUnsent } from '@/services/outbox/items';
import { useForm } from '../useForm';
import { useBusyTask } from '../writes';
import { hasReports, reportDiaryPath, siteDiaryPath } from './reads';

const rangeSchema = fieldRules.record(DAY_RANGE);

function useSharing(siteName) {
  const { t } = useTranslation();
  const session = useSession();
  return (path, days) => {
    const name = `${[t('diary.title'), siteName.slice(0, 40), ...new Set(days)].join(' ')}.pdf`;
    return shareServerFile(session, { path, name, mimeType: 'application/pdf' });
  };
}

export function useReportDiary(report, siteName) {
  const { locale } = useFormat();
  const share = useSharing(siteName);
  const { run, isBusy } = useBusyTask();
  return { share: () => run(() => share(reportDiaryPath(report.id, { locale }), [report.date])), isBusy };
}

/** The ranges that one tap chooses. */
function useUsualRanges() {
  const { t } = useTranslation();
  const format = useFormat();
  const to = today();
  const ofMonth = (month, last) => ({ label: format.month(month), from: firstDayOf(month), to: last });
  const lastMonth = addMonths(monthOf(to), -1);
  return [
    { label: t('diary.lastDays'), from: addDays(to, -6), to },
    ofMonth(monthOf(to), to),
    ofMonth(lastMonth, lastDayOf(lastMonth)),
    { label: t('diary.wholeJob'), from: null, to: null },
  ];
}

export function useSiteDiary(project, onShared) {
  const { api } = useSession();
  const { locale } = useFormat();
  const share = useSharing(project.name);
  const ranges = useUsualRanges();

  async function submit(range) {
    const days = Object.fromEntries(Object.entries(range).filter(([, day]) => day));
    if (!(await hasReports(api, { projectId: project.id, ...days })))
      throw new RequestFailure('refused', { code: 'no_reports' });
    await share(siteDiaryPath(project.id, { ...days, locale }), Object.values(days).sort());
    onShared();
  }
  const form = useForm({ schema: rangeSchema, defaults: { from: ranges[0].from, to: ranges[0].to }, submit });

  return {
    form,
    ranges,
    chosenRange: ranges.find(({ from, to }) => from === form.values.from && to === form.values.to),
    chooseRange: ({ from, to }) => form.reset({ from, to }),
    hasUnsent: useOutboxItems().some(
      (item) => item.kind === 'report' && item.record.projectId === project.id && isUnsent(item),
    ),
  };
}
