/** A PDF from the server or just `picked`, `{ path, name, title }`, in a sheet with a button that shares it. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/context/errorText';
import { useSession } from '@/context/session';
import { canShowPdf, PdfView } from '@/services/device/pdf';
import { fetchServerFile } from '@/services/device/serverFiles';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { EmptyState, Loading } from '../States';

function Pages({ path, name, picked }) {
  const { t } = useTranslation();
  const { server, token } = useSession();
  const errorText = useErrorText();
  const [{ uri, error, isUnreadable }, setState] = useState({});

  useEffect(() => {
    fetchServerFile({ server, token }, { path, name, picked, mimeType: 'application/pdf' }).then(
      (local) => setState({ uri: local }),
      (failure) => setState({ error: failure }),
    );
  }, [server, token, path, name, picked]);

  if (error) return <EmptyState icon="cloud-offline-outline" text={errorText(error)} />;
  if (isUnreadable) return <EmptyState icon="document-text-outline" text={t('attachments.cannotShow')} />;
  return uri ? (
    <PdfView uri={uri} title={name} onError={() => setState({ isUnreadable: true })} />
  ) : (
    <Loading />
  );
}

export function PdfSheet({ file, onShare, onClose }) {
  const { t } = useTranslation();
  if (!canShowPdf()) {
    const download = (
      <Button icon="download-outline" label={t('attachments.downloadPdf')} onPress={onShare} />
    );
    return (
      <Sheet title={file.title} footer={download} onClose={onClose}>
        <EmptyState icon="document-text-outline" text={t('attachments.pdfAsFile')} />
      </Sheet>
    );
  }
  const share = <Button kind="outline" icon="share-outline" label={t('common.share')} onPress={onShare} />;
  return (
    <Sheet tall title={file.title} footer={share} onClose={onClose}>
      <Pages path={file.path} name={file.name} picked={file.picked} />
    </Sheet>
  );
}
