/** Judges an upload by its content, whatever its name or label says, and makes a picture's thumbnail. */
import { open } from 'node:fs/promises';

import { LIMITS } from '#rules';

import { Refusal } from '../http/answers.js';
import { oneAtATime } from '../turns.js';

export const PDF = 'application/pdf';

const SIGNATURES = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/webp', /^RIFF.{4}WEBP/s],
  // Some scanners and mail gateways put a byte order mark or blank lines first.
  [PDF, /^(\xef\xbb\xbf)?[\s\0]*%PDF-/],
];
const HEAD_BYTES = 1024;

const unsupported = () => new Refusal('file_unsupported', { field: 'file' });

export async function contentTypeOf(file) {
  const handle = await open(file);
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(HEAD_BYTES)).finally(() => handle.close());
  const head = buffer.toString('latin1', 0, bytesRead);
  const match = SIGNATURES.find(([, signature]) => signature.test(head));
  if (!match) throw unsupported();
  return match[0];
}

async function shrink(file) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  const refuse = () => Promise.reject(unsupported());

  // Many cameras write harmless faults, so only a picture that is cut short is refused.
  const picture = sharp(file, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuse);
  const max = LIMITS.picturePixels;
  if (width * height > max) throw new Refusal('picture_too_large', { field: 'file', details: { max } });

  const edge = LIMITS.thumbnailEdgePx;
  return picture
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: LIMITS.photoQuality * 100 })
    .toBuffer()
    .catch(refuse);
}

const inTurn = oneAtATime();

/** A JPEG of the picture, upright. */
export const thumbnailOf = (file) => inTurn(() => shrink(file));
