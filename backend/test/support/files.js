/** Files to upload in tests. */

/** A plain picture. `orientation` is the EXIF tag, and `format` is one that sharp writes. */
export async function picture({ width = 640, height = 480, orientation, format = 'jpeg' } = {}) {
  const { default: sharp } = await import('sharp');
  const plain = sharp({ create: { width, height, channels: 3, background: 'orange' } });
  return (orientation ? plain.withMetadata({ orientation }) : plain).toFormat(format).toBuffer();
}

/** Enough of a PDF for the server, which never opens one. */
export const pdf = (text = 'Delivery note') => Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF\n`);
