/** A project's client, address and dates, and for managers its amounts and what can be done with it. */
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { Field } from '@/components/fields/Field';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { ProjectStatus } from './ProjectCard';
import { ProjectStatusButtons } from './ProjectStatusButtons';

export function ProjectDetailsSheet({ project, onEdit, onDelete, onClose, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useSession();
  const { name, status, client, siteAddress, startDate, plannedEnd, contractValue, budget } = project;
  return (
    <Sheet title={name} onClose={onClose}>
      <Card>
        {!can('editProjects') && (
          <Fact label={t('projects.statusLabel')}>
            <ProjectStatus status={status} />
          </Fact>
        )}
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
        <>
          <Field label={t('projects.statusLabel')} hint={t('projects.statusHint')}>
            <Stack gap="sm">
              <ProjectStatusButtons project={project} />
            </Stack>
          </Field>
          <Stack gap="sm">
            <Button label={t('projects.edit')} onPress={onEdit} />
            <Button kind="danger" label={t('projects.delete')} onPress={onDelete} />
          </Stack>
        </>
      )}
      {children}
    </Sheet>
  );
}
