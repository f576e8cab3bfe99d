/** Reads a picture and shrinks it. It imports little, since a process of its own loads it for each large picture. */
import { readFile } from 'node:fs/promises';

import { pixelsOfPng } from './decoding.js';

const JPEG_END = Buffer.from([0xff, 0xd9]);

async function openPicture(content, failOn) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp(content, { failOn, limitInputPixels: false });
}

/** What sharp is given. A JPEG needs no look at its bytes, so it is read from the disk as it is decoded. */
export async function readPicture({ file, contentType }) {
  if (contentType === 'image/jpeg') return file;
  const content = await readFile(file);
  return contentType === 'image/png' ? pixelsOfPng(content) : content;
}

/** sharp's metadata, or null if the header is broken. */
export const headerOf = async (content) =>
  (await openPicture(content, 'truncated')).metadata().catch(() => null);

async function shrink(content, failOn, { edge, quality }) {
  return (await openPicture(content, failOn))
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer()
    .catch(() => Buffer.alloc(0));
}

/**
 * An upright JPEG, or no bytes if the picture is cut short. Many cameras write harmless faults, and those pass. Some
 * leave out a JPEG's end marker, which looks like a cut until one is added: only missing pixels then raise a warning.
 */
export async function shrinkIfWhole(content, job) {
  const thumbnail = await shrink(content, 'truncated', job);
  if (thumbnail.length > 0 || job.contentType !== 'image/jpeg') return thumbnail;
  return shrink(Buffer.concat([await readFile(job.file), JPEG_END]), 'warning', job);
}
