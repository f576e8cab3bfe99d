/** Adds a stage to a project's `stages`, or edits `stage`. */
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { useRestatedMonths } from '@/hooks/projects/useRestatedMonths';
import { useStageForm } from '@/hooks/projects/useStageForm';
import { ContractFields } from '../ContractFields';
import { RestatedMonths } from './RestatedMonths';

export function StageSheet({ projectId, stage, stages, onClose, onSaved = onClose }) {
  const { t } = useTranslation();
  const form = useStageForm({ projectId, stage, onSaved });
  const restated = useRestatedMonths(stage, form.values.contractValue);
  // With the keyboard open, the list of months is out of sight.
  const contractValue = {
    ...form.field('contractValue'),
    ...(restated && { hint: t('stages.restatesHint') }),
  };
  const others = stages.filter(({ id }) => id !== stage?.id);
  // A stage takes the order of the one now in its place, and the server moves the rest along.
  const places = [t('stages.first'), ...others.map(({ name }) => t('stages.after', { name }))].map(
    (label, index) => ({ label, value: stages[index]?.order ?? null }),
  );

  return (
    <FormSheet title={stage ? t('stages.edit') : t('stages.new')} form={form} onClose={onClose}>
      <TextField label={t('stages.name')} {...form.field('name')} />
      {others.length > 0 && (
        <PickerField label={t('stages.order')} options={places} {...form.field('order')} />
      )}
      <ContractFields contractValue={contractValue} budget={form.field('budget')} />
      {restated && <RestatedMonths months={restated} />}
    </FormSheet>
  );
}
