/** Shows a PDF, given as a blob address, in the browser's own viewer. */
import { useEffect } from 'react';
import { isTouchBrowser } from './touch';

/** Browsers on phones and tablets have no viewer, or show only the first page in a frame. */
export const canShowPdf = () => navigator.pdfViewerEnabled && !isTouchBrowser();

export function PdfView({ uri, title }) {
  useEffect(() => () => URL.revokeObjectURL(uri), [uri]);
  return <iframe src={`${uri}#navpanes=0&view=FitH`} title={title} style={{ flex: 1, border: 0 }} />;
}
