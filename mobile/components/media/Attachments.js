/**
 * A record's photos and documents, each `{ mediaId, fileName, contentType, thumbUrl, fullUrl }`, to view and to share.
 * One that has not been uploaded has no addresses, and has its `picked` file if that is at hand.
 */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasThumbnail } from '#rules';
import { useErrorText } from '@/context/errorText';
import { useSession } from '@/context/session';
import { shareServerFile } from '@/services/device/serverFiles';
import { showToast } from '@/services/toast';
import { IconButton } from '../Button';
import { RecordCard } from '../Card';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { PdfSheet } from './PdfSheet';
import { PhotoStrip } from './PhotoStrip';

/** The one kind of document that the app can show. The others are handed to another app. */
const isPdf = ({ contentType }) => contentType === 'application/pdf';

const isAtHand = (file) => Boolean(file.fullUrl ?? file.picked);
const isShownAsPhoto = (file) => hasThumbnail(file.contentType) && isAtHand(file);

/** With `onRemove(file)`, each has a button that removes it. */
export function Attachments({ files, onRemove }) {
  const { t } = useTranslation();
  const session = useSession();
  const errorText = useErrorText();
  const [openPdf, setOpenPdf] = useState(null);

  const named = files.map((file) => {
    const title = file.fileName.replace(/\.[a-z]{3,4}$/i, '') || t('attachments.file');
    // The ending follows the content, whatever the file was called.
    const name = file.fullUrl ? `${title}.${file.contentType.split('/')[1]}` : file.fileName || title;
    return { ...file, id: file.mediaId, title, name, path: file.fullUrl, mimeType: file.contentType };
  });
  const photos = named.filter(isShownAsPhoto).map((photo) => ({
    ...photo,
    thumb: photo.picked ?? { path: photo.thumbUrl },
    file: photo.picked ?? { path: photo.fullUrl },
  }));
  const documents = named.filter((file) => !isShownAsPhoto(file));
  const open = (file) => (isPdf(file) ? setOpenPdf(file) : share(file));
  const share = (file) =>
    shareServerFile(session, file).catch((error) => showToast({ text: errorText(error), tone: 'error' }));
  const shareButton = (photo) =>
    photo.fullUrl && (
      <IconButton
        icon="share-outline"
        size="glove"
        tone="onDark"
        label={t('common.share')}
        onPress={() => share(photo)}
      />
    );

  return (
    <Stack gap="sm">
      <PhotoStrip photos={photos} onRemove={onRemove} renderActions={shareButton} />
      {documents.map((file) => (
        <Row key={file.id} gap="xs">
          <Stack grow>
            <RecordCard
              title={file.name}
              label={file.name}
              leading={<Icon name="document-text-outline" />}
              figure={isAtHand(file) && !isPdf(file) && <Icon name="download-outline" tone="secondary" />}
              onPress={isAtHand(file) ? () => open(file) : undefined}
            />
          </Stack>
          {onRemove && (
            <IconButton
              icon="close"
              label={t('attachments.remove', { name: file.name })}
              onPress={() => onRemove(file)}
            />
          )}
        </Row>
      ))}
      {openPdf && <PdfSheet file={openPdf} onShare={() => share(openPdf)} onClose={() => setOpenPdf(null)} />}
    </Stack>
  );
}
