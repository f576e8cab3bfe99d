/** What an author can do with unsent work, and with a report that has arrived. */
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { useOutbox } from '@/context/outbox';
import { useReportWords } from '@/context/reportWords';
import { recordError } from '@/services/crashLog';
import { confirm } from '@/services/device/confirm';
import { shareText } from '@/services/device/shareText';
import { isUnsent } from '@/services/outbox/items';
import { finalizedStagesOf, reportOfItem, storedFormOf } from '@/services/outbox/views';
import { showToast } from '@/services/toast';

export function useOutboxActions() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  const outbox = useOutbox();

  /** Resolves to whether the change is on the device. */
  const store = (change) =>
    change.then(
      () => true,
      (error) => {
        recordError(error, 'outbox');
        showToast({ text: t('report.notStored'), tone: 'error' });
        return false;
      },
    );

  const confirmDeleting = () =>
    confirm({
      title: t('report.deleteTitle'),
      message: t('report.deleteMessage'),
      confirmLabel: t('report.delete'),
      danger: true,
    });

  function asText(item) {
    const report = reportOfItem(item);
    const amount = (value) => format.amount(value, { currency: report.currency, withCode: true });
    const lines = [
      `${item.labels.siteName} · ${format.day(report.date)} · ${report.authorName}`,
      ...report.progress.map((line) => `${words.stage(line)}: ${words.change(line)}`),
      report.weather && `${t('report.weather')}: ${words.weather(report.weather)}`,
      ...report.crew.map((line) =>
        [line.workerName, words.hours(line.hours), line.stageName].filter(Boolean).join(' · '),
      ),
      report.problem && t('problem.tick'),
      report.notes,
      ...report.costs.map((line) => `${line.description}: ${amount(line.amount)}`),
      report.lat !== null && words.coordinates(report),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return {
    retry: (item) => outbox.retry(item?.id),

    async discard(item) {
      const question = {
        title: t('outbox.discardChanges'),
        message: t('outbox.discardEditMessage'),
        confirmLabel: t('common.discard'),
        danger: true,
      };
      const isNewReport = item.kind === 'report' && item.intent === 'create';
      const isSure = !isUnsent(item) || (await (isNewReport ? confirmDeleting() : confirm(question)));
      if (isSure) await store(outbox.discard(item.id));
    },

    insist: (item) => store(outbox.insist(item.id)),

    leaveOutFiles: (item) => store(outbox.leaveOutRefusedFiles(item.id)),

    /** Resolves to whether the deletion is queued. `stages` are those of the report's site. */
    async remove(report, { siteName, stages }) {
      const [stage] = finalizedStagesOf(report, stages);
      if (stage) showToast({ text: t('report.cannotDelete', { stage }), tone: 'error' });
      return !stage && (await confirmDeleting()) && store(outbox.remove(storedFormOf(report, siteName)));
    },

    async share(item) {
      if (await shareText(asText(item))) showToast({ text: t('outbox.copied') });
    },
  };
}
