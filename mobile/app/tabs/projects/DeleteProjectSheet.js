/** Deletes a project and all that it holds, once its name is typed. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useProjectDeletion } from '@/hooks/projects/useProjectDeletion';
import { showToast } from '@/services/toast';

/** Stands in for the form, so that a manager doesn't type the name only to be refused. */
export function OwnersToDeleteSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('projects.delete')} onClose={onClose}>
      <Notice icon="lock-closed" text={t('projects.ownersToDelete')} />
      <Button kind="outline" label={t('common.back')} onPress={onClose} />
    </Sheet>
  );
}

export function DeleteProjectSheet({ project, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useProjectDeletion({
    project,
    onDeleted() {
      navigation.popTo('Tabs', { screen: 'Projects' });
      showToast({ text: t('projects.deleted', { name: project.name }) });
    },
  });
  return (
    <FormSheet
      title={t('projects.delete')}
      form={form}
      submitLabel={t('projects.deleteForGood')}
      submitKind="danger"
      onClose={onClose}
    >
      <Notice kind="warning" text={t('projects.deleteWarning')} />
      <TextField
        label={t('projects.name')}
        hint={t('projects.typeName', { name: project.name })}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('confirmName')}
      />
    </FormSheet>
  );
}
