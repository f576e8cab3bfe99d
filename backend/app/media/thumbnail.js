/**
 * Makes a picture's thumbnail, and with that proves it whole. Pictures take turns, so that memory has a bound,
 * and in two queues, so that a photo from the site never waits for a scanned plan.
 */
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { LIMITS } from '#rules';

import { Refusal } from '../http/answers.js';
import { oneAtATime } from '../turns.js';
import { unsupported } from './content.js';
import { decodingCost } from './decoding.js';
import { headerOf, readPicture, shrinkIfWhole } from './shrinking.js';

// With this much for one picture, the server and its decoder stay under 512 MB together.
const MAX_DECODING_BYTES = 150 * 1024 * 1024;
// A JPEG shrinks as it is read, which makes it several times quicker than the others.
const LIGHT = { bytes: 12 * 1024 * 1024, pixels: { jpeg: 13_000_000, png: 3_000_000, webp: 3_000_000 } };
const THUMBNAIL = { edge: LIMITS.thumbnailEdgePx, quality: LIMITS.photoQuality * 100 };
const SHRINK_PROCESS = fileURLToPath(new URL('shrinkProcess.js', import.meta.url));
const SHRINK_PATIENCE_MS = 60_000;

const inLightTurn = oneAtATime();
const inHeavyTurn = oneAtATime();

/** Refuses, from its header alone, a picture that the server could not afford. Gives whether it is a light one. */
async function weigh(content) {
  const header = await headerOf(content);
  if (!header) throw unsupported();
  const { format, width, height } = header;
  const max = LIMITS.picturePixels;
  if (width * height > max) throw new Refusal('picture_too_large', { field: 'file', details: { max } });

  const { bytes, cause } = decodingCost(header, content);
  if (bytes > MAX_DECODING_BYTES || Math.max(width, height) > LIMITS.pictureEdgePx) {
    throw new Refusal('picture_too_heavy', { field: 'file', details: { cause, width, height } });
  }
  return bytes <= LIGHT.bytes && width * height <= LIGHT.pixels[format];
}

/** Each of the decoder's threads keeps the memory that it has once used, and only a process's end gives it back. */
async function shrinkApart(job) {
  const options = { encoding: 'buffer', timeout: SHRINK_PATIENCE_MS };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [SHRINK_PROCESS, JSON.stringify(job)],
    options,
  );
  return stdout;
}

/** A JPEG of the picture, upright. While it waits for a turn, none of it is in memory. */
export async function thumbnailOf(file, contentType, size = THUMBNAIL) {
  const job = { file, contentType, ...size };
  const ofLightPicture = await inLightTurn(async () => {
    const content = await readPicture(job);
    return (await weigh(content)) ? shrinkIfWhole(content, job) : null;
  });
  const thumbnail = ofLightPicture ?? (await inHeavyTurn(() => shrinkApart(job)));
  if (thumbnail.length === 0) throw unsupported();
  return thumbnail;
}
