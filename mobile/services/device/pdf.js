/** Shows a PDF that is on this phone's disk. */
export const canShowPdf = () => true;

export function PdfView({ uri, onError }) {
  // Required on first use: its native parts are heavy, and most sessions never open a PDF.
  const Pdf = require('react-native-pdf').default;
  return (
    <Pdf source={{ uri }} fitPolicy={FIT_WIDTH} trustAllCerts={false} style={{ flex: 1 }} onError={onError} />
  );
}

const FIT_WIDTH = 0;
