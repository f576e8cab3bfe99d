/** Files as suppliers, scanners and cameras really make them, and pictures that would cost too much memory. */
import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { crc32, deflateSync } from 'node:zlib';

import { beforeAll, describe, expect, test } from '@jest/globals';
import sharp from 'sharp';

import { buildFirm, pdf, picture } from '../support/index.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

const server = serverForTests();
const sample = (name) => readFileSync(new URL(`files/${name}`, import.meta.url));
const storedFiles = () => readdir(path.join(server.dataDir, 'media'));
const joined = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const plain = (width, height, channels = 3) =>
  sharp({ create: { width, height, channels, background: '#f808' } });
const invoice = sample('invoice.xml').toString();
let firm;
beforeAll(async () => {
  firm = await buildFirm(server.url);
});

function pngChunk(name, data) {
  const chunk = joined(Buffer.alloc(4), name, data, Buffer.alloc(4));
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A small picture whose header claims a size. Decoding it would fail, so a 413 shows that none was tried. */
async function claiming(width, height, small) {
  const bytes = await small.toBuffer();
  const { format } = await sharp(bytes).metadata();
  if (format === 'png') {
    bytes.writeUInt32BE(width, 16);
    bytes.writeUInt32BE(height, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  } else if (format === 'jpeg') {
    const frame = bytes.indexOf('ffc2', 0, 'hex');
    bytes.writeUInt16BE(height, frame + 5);
    bytes.writeUInt16BE(width, frame + 7);
  } else {
    bytes.writeUInt32LE(width - 1 + ((height - 1) << 14), bytes.indexOf('VP8L') + 9);
  }
  return bytes;
}

describe('a document', () => {
  test.each([
    ['a PDF with a line before its header', sample('leading-bytes.pdf'), 'application/pdf'],
    ['an XML e-invoice', invoice, 'application/xml'],
    ['an e-invoice with no declaration', invoice.replace(/.*\n/, ''), 'application/xml'],
    [
      'an e-invoice after a licence',
      invoice.replace('\n', `<!--${'<a> '.repeat(900)}-->`),
      'application/xml',
    ],
    ['an e-invoice with a byte order mark', `\ufeff${invoice}`, 'application/xml'],
    ['an e-invoice in UTF-16', Buffer.from(`\ufeff${invoice}`, 'utf16le'), 'application/xml'],
    ['an e-invoice that quotes a PDF', invoice.replace('S-104', '%PDF-1.4'), 'application/xml'],
    ['a HEIC photo', sample('orange.heic'), 'image/heic'],
  ])('such as %s is attached, and served only as a download', async (_, content, contentType) => {
    const { manager, expense } = firm;
    const file = await manager.upload(Buffer.from(content));
    const { attachments } = await manager.post('/expenses', expense({ attachmentIds: [file.mediaId] }));
    expect(attachments).toMatchObject([{ contentType, thumbUrl: null }]);
    await expectRefusal(manager.get(`${file.fullUrl}/thumb`), 404, 'not_found');

    const { body, headers } = await manager.send('GET', file.fullUrl);
    expect(Buffer.from(body).equals(Buffer.from(content))).toBe(true);
    expect(headers).toMatchObject({
      'content-disposition': `attachment; filename="${file.mediaId}.${contentType.split('/')[1]}"`,
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('a picture', () => {
  test('with no end marker is stored as it came, with a thumbnail', async () => {
    const file = await firm.worker.upload(sample('no-end-marker.jpg'));
    expect((await firm.worker.get(file.fullUrl)).equals(sample('no-end-marker.jpg'))).toBe(true);
    expect(await sharp(await firm.worker.get(file.thumbUrl)).metadata()).toMatchObject({ width: 320 });
  });

  test.each([
    ['a progressive JPEG', () => plain(4000, 3000).jpeg({ progressive: true })],
    ['a CMYK JPEG', () => plain(640, 480).toColourspace('cmyk').jpeg()],
    ['an interlaced PNG', () => plain(640, 480, 4).png({ progressive: true })],
    ['a 16-bit PNG', () => plain(640, 480).toColourspace('rgb16').png()],
    ['a PNG with a palette', () => plain(640, 480, 4).png({ palette: true })],
    ['a lossless WebP', () => plain(640, 480, 4).webp({ lossless: true })],
    ['a panorama', () => plain(30_000, 100).jpeg()],
  ])('such as %s gets a thumbnail', async (_, make) => {
    const { thumbUrl } = await firm.worker.upload(await make().toBuffer());
    expect(await sharp(await firm.worker.get(thumbUrl)).metadata()).toMatchObject({ width: 320 });
  });

  test('whose texts would unpack to gigabytes is taken without unpacking them', async () => {
    const png = await picture({ format: 'png' });
    const text = pngChunk('zTXt', joined('Comment\0\0', deflateSync(Buffer.alloc(7_000_000, 'a'))));
    const peakKb = process.resourceUsage().maxRSS;
    await firm.worker.upload(joined(png.subarray(0, 33), ...Array(20).fill(text), png.subarray(33)));
    expect(process.resourceUsage().maxRSS - peakKb).toBeLessThan(200_000);
  });

  test.each([
    ['progressive', 10_000, 10_000, () => plain(64, 64).jpeg({ progressive: true })],
    ['progressive', 6000, 5000, () => plain(64, 64).toColourspace('cmyk').jpeg({ progressive: true })],
    ['interlaced', 10_000, 10_000, () => plain(64, 64).png({ progressive: true })],
    ['interlaced', 6000, 4000, () => plain(64, 64, 4).toColourspace('rgb16').png({ progressive: true })],
    ['lossless', 10_000, 10_000, () => plain(64, 64).webp({ lossless: true })],
    ['shape', 60_000, 1600, () => plain(64, 64, 4).png()],
    ['shape', 1, 9_000_000, () => plain(64, 64).png()],
  ])('that would take too much memory is refused: %s, %i × %i', async (cause, width, height, small) => {
    await expectRefusal(
      firm.worker.upload(await claiming(width, height, small())),
      413,
      'picture_too_heavy',
      {
        details: { cause, width, height },
      },
    );
  });

  test('from a phone goes ahead of large ones that came first', async () => {
    const [plan, photo] = [await plain(7000, 7000).png({ compressionLevel: 1 }).toBuffer(), await picture()];
    const done = [];
    const plans = [1, 2, 3, 4].map(() => firm.manager.upload(plan).then(() => done.push('plan')));
    await Promise.race(plans);
    await firm.worker.upload(photo).then(() => done.push('photo'));
    await Promise.all(plans);
    expect(done.at(-1)).toBe('plan');
  });
});

test.each([
  ['a JPEG that lacks its last rows', async () => sample('no-end-marker.jpg').subarray(0, -100)],
  [
    'a cut progressive JPEG',
    async () =>
      (
        await sharp(sample('no-end-marker.jpg'), { failOn: 'none' }).jpeg({ progressive: true }).toBuffer()
      ).subarray(0, -100),
  ],
  ['a large cut PNG', async () => (await plain(5000, 3000).png().toBuffer()).subarray(0, -2000)],
  ['a cut PNG', async () => (await picture({ format: 'png' })).subarray(0, -200)],
  ['a cut WebP', async () => (await picture({ format: 'webp' })).subarray(0, -100)],
  ['a cut HEIC', async () => sample('orange.heic').subarray(0, -5)],
  ['a JPEG’s first bytes before text', async () => joined([0xff, 0xd8, 0xff], 'no picture')],
  ['a video', async () => joined([0, 0, 0, 16], 'ftypmp42\0\0\0\0', [0, 0, 0, 16], 'mdat12345678')],
  ['an SVG that declares itself XML', async () => '<?xml version="1.0"?>\n<!-- a --><s:svg xmlns:s="s"/>'],
  ['an XHTML page', async () => '<?xml version="1.0"?><!DOCTYPE html><html xmlns="h"></html>'],
  ['an archive with a PDF inside', async () => joined('PK\x03\x04bill.pdf', pdf())],
])('%s is refused, and nothing is kept', async (_, make) => {
  const before = await storedFiles();
  await expectRefusal(firm.worker.upload(Buffer.from(await make())), 422, 'file_unsupported');
  expect(await storedFiles()).toEqual(before);
});
