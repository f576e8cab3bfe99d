/** One change order, with the client's sign-off and what can be done with it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Card';
import { Columns, Stack } from '@/components/Layout';
import { Attachments } from '@/components/media/Attachments';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useChangeActions } from '@/hooks/changes/writes';
import { LogButton } from '../log/LogButton';
import { ApproveSheet } from './ApproveSheet';
import { ChangeFigures } from './ChangeFigures';
import { ChangeSheet } from './ChangeSheet';
import { ChangeTag } from './ChangeTag';

export function ChangeDetailsSheet({ change, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { saving, setStatus, remove } = useChangeActions(change);
  const [task, setTask] = useState(null);
  const sheet = { change, onClose: () => setTask(null) };
  const { status } = change;
  const isLocked = change.stageStatus === 'finalized';
  const isApproved = status === 'approved';
  // The outlook counts on no saving before it is agreed.
  const meaning = status === 'pending' && toCents(change.cost) <= 0 ? 'awaited' : status;

  const button = (name, kind, label, onPress = () => setStatus(name)) => (
    <Button kind={kind} label={label} busy={saving === name} disabled={Boolean(saving)} onPress={onPress} />
  );
  const footer = (
    <>
      {isApproved && !isLocked && button('pending', 'outline', t('changes.takeBack'))}
      {status === 'rejected' && button('pending', 'outline', t('changes.makePending'))}
      {status === 'pending' && (
        <Columns always gap="sm">
          {button('rejected', 'outline', t('changes.reject'))}
          {!isLocked && button('approved', 'primary', t('changes.approve'), () => setTask('approve'))}
        </Columns>
      )}
      <Columns always gap="sm">
        {!(isApproved && isLocked) && button('deleted', 'danger', t('common.delete'), remove)}
        {button('edited', 'outline', t('common.edit'), () => setTask('edit'))}
      </Columns>
    </>
  );

  return (
    <Sheet
      title={change.title}
      actions={<LogButton recordId={change.id} subtitle={change.title} />}
      layoutKey={status}
      footer={footer}
      onClose={onClose}
    >
      <Stack gap="sm">
        <ChangeTag status={status} />
        <Text variant="small" tone="secondary">
          {t(`changes.means.${meaning}`)}
        </Text>
      </Stack>
      <ChangeFigures price={change.price} cost={change.cost} />
      <Stack>
        <Fact label={t('terms.stage')}>{change.stageName}</Fact>
        <Fact label={t('terms.date')}>{format.day(change.date)}</Fact>
        {isApproved && <Fact label={t('changes.approvedOn')}>{format.day(change.approvedOn)}</Fact>}
        <Fact label={t('costs.enteredBy')}>{change.authorName}</Fact>
      </Stack>
      {change.attachments.length > 0 && <Attachments files={change.attachments} />}
      {isLocked && <Notice icon="lock-closed" text={t('changes.locked')} />}
      {task === 'edit' && <ChangeSheet {...sheet} />}
      {task === 'approve' && <ApproveSheet {...sheet} />}
    </Sheet>
  );
}
