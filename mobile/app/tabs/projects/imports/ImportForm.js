/** Brings `kind`, stages or costs, into `project`, or starts a project with its stages. The preview always comes first. */
import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { Fact } from '@/components/Card';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { ReadState } from '@/components/States';
import { useErrorText } from '@/context/errorText';
import { useImportForm } from '@/hooks/imports/useImportForm';
import { showToast } from '@/services/toast';
import { Preview } from './Preview';
import { Source } from './Source';

export function ImportForm({ kind = 'stages', project, onImported, onClose }) {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const errorText = useErrorText();
  const draft = useImportForm({
    kind,
    project,
    onImported({ projectId }) {
      onClose();
      onImported?.();
      showToast({ text: t('imports.done') });
      if (!project) navigation.navigate('Project', { projectId, screen: 'Overview' });
    },
  });
  const { form, reader, preview, copy, rows } = draft;
  const hasSource = Boolean(preview || copy);
  // Not a copy, since the form's `failure` must be read after its fields.
  const busyForm = Object.create(form, {
    isSubmitting: { value: form.isSubmitting || Boolean(reader.isReading) },
  });

  const summary = (
    <>
      {reader.error && <Notice kind="error" text={errorText(reader.error)} />}
      {Boolean(preview?.total) && (
        <Fact label={t('imports.toImport', { number: rows.length })}>
          <Amount cents={draft.total} />
        </Fact>
      )}
    </>
  );
  return (
    <FormSheet
      title={project ? t(`imports.title.${kind}`) : t('imports.title.project')}
      subtitle={hasSource ? (copy?.project.name ?? reader.source.name ?? t('imports.pasted')) : undefined}
      form={busyForm}
      submitLabel={hasSource ? t('imports.submit') : t('imports.showPreview')}
      summary={summary}
      layoutKey={hasSource}
      onBack={hasSource ? draft.back : undefined}
      onClose={onClose}
    >
      {!hasSource && <Source kind={kind} project={project} draft={draft} />}
      {copy && !preview && <ReadState read={copy.read} />}
      {preview && <Preview kind={kind} project={project} draft={draft} />}
    </FormSheet>
  );
}
