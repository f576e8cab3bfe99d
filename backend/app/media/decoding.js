/** What decoding a picture costs in memory, known from its header. */

// The resizer keeps this many rows of a tall picture, and several copies of each row of a flat one.
const ROWS_KEPT = 2000;
const COPIES_OF_A_ROW = 5;
// A JPEG's decoder shrinks it by this much as it reads.
const JPEG_SHRINK = 8;

// The samples that a pixel has, where the colour is stored coarser than the brightness.
const JPEG_SAMPLES = { '4:2:0': 1.5 };
const PNG_CHUNKS_WITH_PIXELS = ['IHDR', 'PLTE', 'tRNS', 'eXIf', 'IDAT', 'IEND'];

function rowBytes({ width, height, channels, depth }) {
  return width * channels * (depth === 'ushort' ? 2 : 1) * Math.min(ROWS_KEPT, COPIES_OF_A_ROW * height);
}

/** Most pictures are read row by row. These kinds are held whole, at so many bytes for each pixel. */
function heldWhole({ format, channels, depth, isProgressive, chromaSubsampling, hasAlpha }, content) {
  if (format === 'webp') {
    if (content.includes('VP8L')) return { cause: 'lossless', bytesPerPixel: 4.5 };
    return hasAlpha && { cause: 'transparent', bytesPerPixel: 5 };
  }
  if (!isProgressive) return null;
  return format === 'jpeg'
    ? { cause: 'progressive', bytesPerPixel: 2 * (JPEG_SAMPLES[chromaSubsampling] ?? channels) }
    : { cause: 'interlaced', bytesPerPixel: channels * (depth === 'ushort' ? 2 : 1) };
}

/** Gives `{ bytes, cause }` for sharp's `metadata` of `content`. The cause is what takes most of them. */
export function decodingCost(metadata, content) {
  const rows = rowBytes(metadata) / (metadata.format === 'png' ? 1 : JPEG_SHRINK);
  const { cause, bytesPerPixel = 0 } = heldWhole(metadata, content) || {};
  const whole = bytesPerPixel * metadata.width * metadata.height;
  return { bytes: rows + whole, cause: whole > 0 ? cause : 'shape' };
}

/** Drops a PNG's texts and profiles, in place. They are packed, and 300 KB of them can unpack to gigabytes. */
export function pixelsOfPng(png) {
  let kept = 8;
  for (let start = kept; start + 8 <= png.length;) {
    const end = start + 12 + png.readUInt32BE(start);
    const name = png.toString('latin1', start + 4, start + 8);
    if (PNG_CHUNKS_WITH_PIXELS.includes(name)) kept += png.copy(png, kept, start, end);
    if (name === 'IEND') break;
    start = end;
  }
  return png.subarray(0, kept);
}
