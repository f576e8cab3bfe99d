/** One stage's figures, and for managers what can be done with it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { useStageDeletion } from '@/hooks/projects/writes';
import { officeScreen } from '../../../office';
import { BillingFacts } from '../invoices/BillingFacts';
import { LogButton } from '../log/LogButton';
import { CommittedFacts } from './CommittedFacts';
import { FinalizeSheet } from './FinalizeSheet';
import { ReopenSheet } from './ReopenSheet';
import { StageSheet } from './StageSheet';

const OwnFigure = officeScreen('OwnFigure');
const StageChanges = officeScreen('StageChanges');

const AMOUNTS = {
  contractValue: 'terms.contractValue',
  productionValue: 'terms.productionValue',
  budget: 'terms.budget',
  spent: 'budget.spent',
};

export function StageDetailsSheet({ stage, stages, changes, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useSession();
  const { remove, isDeleting } = useStageDeletion(stage);
  const [task, setTask] = useState(null);
  const sheet = { stage, onClose: () => setTask(null) };
  const isFinalized = stage.status === 'finalized';

  return (
    <Sheet
      beside
      title={stage.name}
      actions={<LogButton recordId={stage.id} subtitle={stage.name} />}
      layoutKey={stage.status}
      onClose={onClose}
    >
      {isFinalized && (
        <Notice
          kind="success"
          icon="lock-closed"
          text={t('stages.locked', { time: format.instant(stage.finalizedAt) })}
        />
      )}
      <Card>
        <Fact label={t('terms.progress')}>{format.percent(stage.progressPct)}</Fact>
        <ProgressBar label={t('terms.progress')} percent={stage.progressPct} />
        {can('seeMoney') &&
          Object.entries(AMOUNTS).map(([name, labelKey]) => (
            <Fact key={name} label={t(labelKey)}>
              <Amount value={stage[name]} />
            </Fact>
          ))}
        {can('seeMoney') && <CommittedFacts stage={stage} />}
      </Card>
      {can('seeMoney') && (
        <Card>
          <BillingFacts {...stage} />
        </Card>
      )}
      {changes.length > 0 && <StageChanges changes={changes} />}
      {!isFinalized && can('editProjects') && (
        <Stack gap="sm">
          <OwnFigure stage={stage} />
          <Button label={t('stages.edit')} disabled={isDeleting} onPress={() => setTask('edit')} />
          <Button
            kind="outline"
            label={t('stages.finalize')}
            disabled={isDeleting}
            onPress={() => setTask('finalize')}
          />
          <Button kind="danger" label={t('stages.delete')} busy={isDeleting} onPress={remove} />
        </Stack>
      )}
      {isFinalized && can('reopenStages') && (
        <Button kind="outline" label={t('stages.reopen')} onPress={() => setTask('reopen')} />
      )}
      {task === 'edit' && <StageSheet projectId={stage.projectId} stages={stages} {...sheet} />}
      {task === 'finalize' && <FinalizeSheet changes={changes} {...sheet} />}
      {task === 'reopen' && <ReopenSheet {...sheet} />}
    </Sheet>
  );
}
