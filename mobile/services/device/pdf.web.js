/** Shows a PDF, given as a blob address, in the browser's own viewer. Browsers on phones mostly have none. */
import { useEffect } from 'react';

export const canShowPdf = () => navigator.pdfViewerEnabled;

export function PdfView({ uri, title }) {
  useEffect(() => () => URL.revokeObjectURL(uri), [uri]);
  return <iframe src={`${uri}#navpanes=0&view=FitH`} title={title} style={{ flex: 1, border: 0 }} />;
}
