/** A report's problem: who has seen it, or for a manager the button that says so. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { useMarkSeen } from '@/hooks/reports/writes';

export function ProblemNotice({ report, isUnsent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useSession();
  const { markSeen, isBusy } = useMarkSeen(report.id);
  const { problemSeenAt, problemSeenByName: name } = report;
  if (problemSeenAt)
    return (
      <Notice kind="success" text={t('problem.seenBy', { name, time: format.instant(problemSeenAt) })} />
    );
  return (
    <Notice kind="warning" text={t('problem.waiting')}>
      {can('markProblemsSeen') && !isUnsent && (
        <Button
          kind="dark"
          icon="eye-outline"
          label={t('problem.markSeen')}
          busy={isBusy}
          onPress={markSeen}
        />
      )}
    </Notice>
  );
}
