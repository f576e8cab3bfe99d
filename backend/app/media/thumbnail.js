/**
 * Makes a picture's thumbnail, and with that proves it whole. Pictures take turns, so that memory has a bound,
 * and in two queues, so that a photo from the site never waits for a scanned plan.
 */
import { readFile } from 'node:fs/promises';

import { LIMITS } from '#rules';

import { Refusal } from '../http/answers.js';
import { oneAtATime } from '../turns.js';
import { unsupported } from './content.js';
import { decodingCost, pixelsOfPng } from './decoding.js';

const LIGHT = { bytes: 24 * 1024 * 1024, pixels: 13_000_000 };
const JPEG_END = Buffer.from([0xff, 0xd9]);

const inLightTurn = oneAtATime();
const inHeavyTurn = oneAtATime();
const refuse = () => Promise.reject(unsupported());

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

async function readPicture(file, contentType) {
  const content = await readFile(file);
  return contentType === 'image/png' ? pixelsOfPng(content) : content;
}

/** Refuses, from its header alone, a picture that the server could not afford. Gives whether it is a light one. */
async function weigh(content) {
  const sharp = await loadSharp();
  const metadata = await sharp(content, { failOn: 'truncated', limitInputPixels: false })
    .metadata()
    .catch(refuse);
  const { width, height } = metadata;
  const max = LIMITS.picturePixels;
  if (width * height > max) throw new Refusal('picture_too_large', { field: 'file', details: { max } });

  const { bytes, cause } = decodingCost(metadata, content);
  if (bytes > LIMITS.decodingBytes || Math.max(width, height) > LIMITS.pictureEdgePx) {
    throw new Refusal('picture_too_heavy', { field: 'file', details: { cause, width, height } });
  }
  return bytes <= LIGHT.bytes && width * height <= LIGHT.pixels;
}

async function shrink(content, failOn) {
  const sharp = await loadSharp();
  const edge = LIMITS.thumbnailEdgePx;
  return sharp(content, { failOn, limitInputPixels: false })
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: LIMITS.photoQuality * 100 })
    .toBuffer();
}

/**
 * Many cameras write harmless faults, so only a picture that is cut short is refused. Some leave out a JPEG's end
 * marker, which looks the same until one is added: a picture that lacks pixels then raises a warning.
 */
function shrinkWhole(content, contentType) {
  const withEnd = () => shrink(Buffer.concat([content, JPEG_END]), 'warning').catch(refuse);
  return shrink(content, 'truncated').catch(contentType === 'image/jpeg' ? withEnd : refuse);
}

/** A JPEG of the picture, upright. While it waits for a turn, none of it is in memory. */
export async function thumbnailOf(file, contentType) {
  const ofLightPicture = await inLightTurn(async () => {
    const content = await readPicture(file, contentType);
    return (await weigh(content)) ? shrinkWhole(content, contentType) : null;
  });
  return (
    ofLightPicture ?? inHeavyTurn(async () => shrinkWhole(await readPicture(file, contentType), contentType))
  );
}
