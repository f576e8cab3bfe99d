/** Edits `project`, or creates one and opens it at its stages, which are the next thing it needs. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Columns } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useProjectForm } from '@/hooks/projects/useProjectForm';
import { ContractFields } from './ContractFields';
import { ImportSheet } from './imports/ImportSheet';

export function ProjectSheet({ project, onCreated, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isImporting, setImporting] = useState(false);
  const form = useProjectForm({
    project,
    onSaved({ id }) {
      onClose();
      if (project) return;
      onCreated?.();
      navigation.navigate('Project', { projectId: id, screen: 'Stages' });
    },
  });
  const { contractValue } = form.values;
  const isRepriced =
    project?.progressPct > 0 && typeof contractValue === 'string' && contractValue !== project.contractValue;
  if (isImporting) return <ImportSheet onImported={onCreated} onClose={onClose} />;
  // Once something is typed the project is saved first, and its Stages tab makes the same offer.
  const importOffer = !project && !form.isDirty && (
    <Button kind="plain" label={t('imports.fromSheet')} onPress={() => setImporting(true)} />
  );
  return (
    <FormSheet
      summary={importOffer}
      title={project ? t('projects.edit') : t('projects.new')}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('projects.name')} {...form.field('name')} />
      <TextField label={t('projects.client')} autoCapitalize="words" {...form.field('client')} />
      <TextField label={t('projects.siteAddress')} {...form.field('siteAddress')} />
      <Columns>
        <DateField label={t('projects.startDate')} {...form.field('startDate')} />
        <DateField optional label={t('projects.plannedEnd')} {...form.field('plannedEnd')} />
      </Columns>
      <ContractFields contractValue={form.field('contractValue')} budget={form.field('budget')} />
      {isRepriced && <Notice text={t('projects.repriced')} />}
    </FormSheet>
  );
}
