/** One cost, with what may be done to it, or the reason why nothing may. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CostRecordSheet } from '@/components/costs/CostRecordSheet';
import { Columns } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useCostActions } from '@/hooks/costs/useCostActions';
import { LogButton } from '../log/LogButton';
import { PaidMarkButton } from './PaidMarkButton';

export function CostSheet({ cost, onEdit, onOpenReport, onClose }) {
  const { t } = useTranslation();
  const { whyLocked, remove, isDeleting } = useCostActions(cost, onClose);
  const isLine = cost.kind === 'cost_line';

  const changes = isLine ? (
    <Button label={t('expense.convert')} onPress={onEdit} />
  ) : (
    <Columns always gap="sm">
      <Button kind="danger" label={t('common.delete')} busy={isDeleting} onPress={remove} />
      <Button label={t('common.edit')} onPress={onEdit} />
    </Columns>
  );
  const footer = (
    <>
      <PaidMarkButton cost={cost} onDone={onClose} />
      {whyLocked ? <Notice icon="lock-closed" text={whyLocked} /> : changes}
      {Boolean(cost.reportId) && (
        <Button kind="outline" label={t('costs.openReport')} onPress={onOpenReport} />
      )}
    </>
  );
  // A cost line is changed in its report, and logged there.
  const history = <LogButton recordId={isLine ? cost.reportId : cost.id} subtitle={cost.title} />;
  return <CostRecordSheet beside cost={cost} actions={history} footer={footer} onClose={onClose} />;
}
