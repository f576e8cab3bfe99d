/** Where the rows come from: the clipboard, a file or another project. Below stand the imports that can be undone. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canChangeRecord } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { RecordCard, Section } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { Stack } from '@/components/Layout';
import { PickerSheet } from '@/components/PickerSheet';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { useImports } from '@/hooks/imports/reads';
import { useUndoing } from '@/hooks/imports/writes';
import { useProjects } from '@/hooks/reads';
import { openPicker } from '@/services/device/picker';

function EarlierImport({ record }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, user } = useSession();
  const { undo, isUndoing } = useUndoing(record);
  const facts = [
    t('imports.rowCount', { number: record.rowCount }),
    record.authorName,
    format.instant(record.createdAt),
  ];
  return (
    <RecordCard
      title={record.fileName ?? t('imports.pasted')}
      detail={facts.join(' · ')}
      figure={<Amount value={record.total} />}
    >
      {canChangeRecord({ role, userId: user.id }, record.createdBy) && (
        <Button
          kind="danger"
          icon="arrow-undo-outline"
          label={t('imports.undo')}
          busy={isUndoing}
          onPress={undo}
        />
      )}
    </RecordCard>
  );
}

export function Source({ kind, project, draft }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const earlier = useImports(project?.id, kind).items;
  const others = useProjects().items.filter(({ id, stageCount }) => stageCount > 0 && id !== project?.id);

  async function pickFile() {
    const [source] = (await openPicker('sheet')).chosen;
    if (source) draft.reader.read(source);
  }
  return (
    <>
      <TextField
        multiline
        numberOfLines={5}
        autoCorrect={false}
        label={t('imports.paste')}
        hint={t(`imports.pasteHint.${kind}`)}
        {...draft.form.field('pasted')}
      />
      <Stack gap="sm">
        <Button kind="outline" icon="document-outline" label={t('imports.pickFile')} onPress={pickFile} />
        {kind === 'stages' && others.length > 0 && (
          <Button
            kind="outline"
            icon="copy-outline"
            label={t('imports.copy')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Stack>
      {earlier.length > 0 && (
        <Section title={t('imports.earlier')}>
          {earlier.map((record) => (
            <EarlierImport key={record.id} record={record} />
          ))}
        </Section>
      )}
      {isChoosing && (
        <PickerSheet
          title={t('imports.copy')}
          options={others.map((other) => ({ value: other.id, label: other.name }))}
          onChange={(id) =>
            draft.setCopy({ project: others.find((other) => other.id === id), keepsAmounts: true })
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
