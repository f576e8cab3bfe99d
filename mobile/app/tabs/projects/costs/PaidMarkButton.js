/** For an expense with a due date. Any manager marks it paid, and its author or the owner takes that back. */
import { useTranslation } from 'react-i18next';
import { canChangeRecord } from '#rules';
import { Button } from '@/components/Button';
import { useSession } from '@/context/session';
import { usePaidMark } from '@/hooks/costs/usePaidMark';

export function PaidMarkButton({ cost, onDone }) {
  const { t } = useTranslation();
  const session = useSession();
  const { toggle, isBusy } = usePaidMark(cost);
  if (!cost.dueDate || (cost.paidOn && !canChangeRecord(session, cost.createdBy))) return null;
  return (
    <Button
      kind="outline"
      label={cost.paidOn ? t('bills.markUnpaid') : t('bills.markPaid')}
      busy={isBusy}
      onPress={async () => (await toggle()) && onDone()}
    />
  );
}
