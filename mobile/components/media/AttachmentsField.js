/** Adds photos and PDFs to a record. Its props, but for `label`, come from useAttachments. */
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import { Field } from '../fields/Field';
import { useRedField } from '../FormScroller';
import { Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { Attachments } from './Attachments';
import { PickOutcome } from './PickOutcome';

export function AttachmentsField({ label, files, error, refusals, outcome, isBusy, isFull, add, remove }) {
  const { t } = useTranslation();
  const isShort = refusals.length > 0 || outcome?.unreadable > 0 || outcome?.overLimit > 0;
  const shortfall = useRedField(isShort);
  const source = (from, icon, name) => (
    <Chip role="button" icon={icon} label={name} disabled={isBusy || isFull} onPress={() => add(from)} />
  );
  return (
    <Field
      label={label ?? t('attachments.title')}
      hint={isBusy ? t('attachments.uploading') : t('attachments.hint')}
      error={error}
    >
      {files.length > 0 && <Attachments files={files} onRemove={remove} />}
      <Row wrap>
        {source('camera', 'camera-outline', t('photos.camera'))}
        {source('gallery', 'images-outline', t('photos.gallery'))}
        {source('files', 'document-outline', t('attachments.file'))}
      </Row>
      <Stack ref={shortfall} gap="xs">
        <PickOutcome outcome={outcome} onGallery={() => add('gallery')} />
        {refusals.length > 0 && <Notice kind="error" text={refusals.join('\n')} />}
      </Stack>
    </Field>
  );
}
