/** A project's client, address and dates, and for managers its amounts and what can be done with it. */
import { useTranslation } from 'react-i18next';
import { PROJECT_STATUSES } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { useErrand, useSend } from '@/hooks/writes';
import { ProjectStatus } from './ProjectCard';

function StatusButtons({ project }) {
  const { t } = useTranslation();
  const send = useSend();
  const { run, isBusy } = useErrand();
  return PROJECT_STATUSES.filter((status) => status !== project.status).map((status) => (
    <Button
      key={status}
      kind="outline"
      label={t(`projects.mark.${status}`)}
      disabled={isBusy}
      onPress={() => run(() => send('PATCH', `/projects/${project.id}`, { status }))}
    />
  ));
}

export function ProjectDetailsSheet({ project, onEdit, onDelete, onClose, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useSession();
  const { name, status, client, siteAddress, startDate, plannedEnd, contractValue, budget } = project;
  return (
    <Sheet title={name} onClose={onClose}>
      <Card>
        <Fact label={t('projects.statusLabel')}>
          <ProjectStatus status={status} />
        </Fact>
        {Boolean(client) && <Fact label={t('projects.client')}>{client}</Fact>}
        {Boolean(siteAddress) && <Fact label={t('projects.siteAddress')}>{siteAddress}</Fact>}
        <Fact label={t('projects.startDate')}>{format.day(startDate)}</Fact>
        {Boolean(plannedEnd) && <Fact label={t('projects.plannedEnd')}>{format.day(plannedEnd)}</Fact>}
        {can('seeMoney') && (
          <>
            <Fact label={t('terms.contractValue')}>
              <Amount value={contractValue} />
            </Fact>
            <Fact label={t('terms.budget')}>
              <Amount value={budget} />
            </Fact>
          </>
        )}
      </Card>
      {can('editProjects') && (
        <Stack gap="sm">
          <Button label={t('projects.edit')} onPress={onEdit} />
          <StatusButtons project={project} />
          <Text variant="small" tone="secondary" align="center">
            {t('projects.statusHint')}
          </Text>
          <Button kind="danger" label={t('projects.delete')} onPress={onDelete} />
        </Stack>
      )}
      {children}
    </Sheet>
  );
}
