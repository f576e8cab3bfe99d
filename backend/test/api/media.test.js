/** Uploads: what is taken, who gets it back, and that a refusal leaves nothing behind. */
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { crc32 } from 'node:zlib';

import { beforeAll, describe, expect, test } from '@jest/globals';
import sharp from 'sharp';

import { LIMITS } from '#rules';

import { addSite, buildFirm, hire, pdf, picture, uploadForm } from '../support/index.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

const server = serverForTests();
const storedFiles = () => readdir(path.join(server.dataDir, 'media'));
const pdfOf = (bytes) => Buffer.concat([pdf()], bytes);
let firm;
let photo;
beforeAll(async () => {
  firm = await buildFirm(server.url);
  photo = await picture();
});

/** A small PNG whose header claims a size. */
async function pngClaiming(width, height) {
  const png = await picture({ format: 'png' });
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('an upload', () => {
  test.each(['jpeg', 'png', 'webp'])(
    'of a %s comes back whole, with an upright 320 px thumbnail',
    async (format) => {
      const bytes = await picture({ width: 800, height: 600, orientation: 6, format });
      const file = await firm.worker.upload(bytes, { name: 'Șantier 1.html', type: 'text/html' });
      expect(file).toMatchObject({
        fileName: 'Șantier 1.html',
        contentType: `image/${format}`,
        bytes: bytes.length,
      });
      expect(await sharp(await firm.worker.get(file.thumbUrl)).metadata()).toMatchObject({
        width: 240,
        height: 320,
      });

      const { body, headers } = await firm.worker.send('GET', file.fullUrl);
      expect(body.equals(bytes)).toBe(true);
      expect(headers).toMatchObject({
        'content-type': `image/${format}`,
        'content-disposition': `attachment; filename="${file.mediaId}.${format}"`,
        'content-security-policy': expect.stringContaining('sandbox'),
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test.each([
    [' Factură\t 12.pdf ', 'Factură 12.pdf'],
    [' ', 'a1b2.pdf'],
  ])('with the field fileName %j is named %s', async (fileName, kept) => {
    expect(await firm.owner.upload(pdf(), { name: 'a1b2.pdf', fileName })).toMatchObject({ fileName: kept });
  });

  test('of exactly 15 MiB is taken', async () => {
    expect(await firm.owner.upload(pdfOf(LIMITS.fileBytes))).toMatchObject({
      bytes: LIMITS.fileBytes,
      thumbUrl: null,
    });
  });

  test.each([
    [
      'a page named as a photo',
      () => Buffer.from('<html><script>alert(1)</script>'),
      422,
      'file_unsupported',
    ],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422, 'file_unsupported'],
    ['an empty file', () => Buffer.alloc(0), 422, 'file_unsupported'],
    ['half a photo', () => photo.subarray(0, photo.length / 2), 422, 'file_unsupported'],
    ['over 100 megapixels', () => pngClaiming(10_001, 10_000), 413, 'picture_too_large'],
    ['one byte too many', () => pdfOf(LIMITS.fileBytes + 1), 413, 'file_too_large'],
    ['far too many bytes', () => pdfOf(2 * LIMITS.fileBytes), 413, 'file_too_large'],
  ])('of %s is refused, and nothing is kept', async (_, bytes, status, code) => {
    const before = await storedFiles();
    await expectRefusal(firm.worker.upload(await bytes()), status, code);
    expect(await storedFiles()).toEqual(before);
  });

  test('that is no proper form is refused', async () => {
    const [form, headers] = uploadForm(photo);
    await expectRefusal(firm.worker.post('/media', {}), 422, 'unreadable_request');
    await expectRefusal(
      firm.worker.post('/media', form.subarray(0, -200), headers),
      422,
      'unreadable_request',
    );
    await expectRefusal(firm.worker.upload(photo, { id: '../records' }), 422, 'invalid', { field: 'id' });
  });

  test('that breaks off leaves nothing, and can be sent again', async () => {
    const [id, before] = [randomUUID(), (await storedFiles()).length];
    const [form, headers] = uploadForm(pdfOf(500_000), { id });
    const request = http.request(`${server.url}/media`, {
      method: 'POST',
      headers: { ...headers, 'content-length': form.length, authorization: `Bearer ${firm.worker.token}` },
    });
    request.on('error', () => {}).write(form.subarray(0, 200_000));
    while ((await storedFiles()).length === before) await sleep(5);
    request.destroy();
    while ((await storedFiles()).length > before) await sleep(5);
    expect((await firm.worker.send('POST', '/media', form, headers)).status).toBe(201);
  });

  test('that is sent again changes nothing, and nobody else can use its id', async () => {
    const first = await firm.worker.upload(photo);
    const [id, before] = [first.mediaId, await storedFiles()];
    expect(await firm.worker.send('POST', '/media', ...uploadForm(pdf(), { id }))).toMatchObject({
      status: 200,
      body: first,
    });
    await expectRefusal(firm.owner.upload(photo, { id }), 403, 'id_taken');
    expect(await storedFiles()).toEqual(before);
  });
});

describe('a report’s photo', () => {
  test('is done once its author has uploaded it, before or after the report, and goes with the report', async () => {
    const { worker } = firm;
    const before = await storedFiles();
    const [early, lateId] = [await worker.upload(photo), randomUUID()];
    const report = await worker.post(
      '/reports',
      firm.report({ photos: [{ id: early.mediaId }, { id: lateId }] }),
    );
    expect(report.photos).toMatchObject([
      { uploadState: 'done', thumbUrl: early.thumbUrl },
      { uploadState: 'pending' },
    ]);
    await worker.upload(photo, { id: lateId });
    expect((await worker.get(`/reports/${report.id}`)).photos[1]).toMatchObject({
      uploadState: 'done',
      mediaId: lateId,
    });
    await worker.delete(`/reports/${report.id}`);
    expect(await storedFiles()).toEqual(before);
  });

  test('is for those who can read the report', async () => {
    const [colleague, outsider] = [await hire(firm.owner, 'field'), await hire(firm.owner, 'field')];
    const site = await addSite(firm.owner, { assignedUserIds: [firm.worker.user.id, colleague.user.id] });
    const { mediaId, fullUrl, thumbUrl } = await firm.worker.upload(photo);
    await expectRefusal(colleague.get(fullUrl), 403, 'forbidden');
    await firm.worker.post('/reports', site.report({ photos: [{ id: mediaId }] }));
    expect((await colleague.get(fullUrl)).equals(photo)).toBe(true);
    await expectRefusal(outsider.get(thumbUrl), 403, 'forbidden');
  });

  test('that names someone else’s file neither reveals nor deletes it', async () => {
    const { manager, worker } = firm;
    const receipt = await manager.upload(photo);
    const report = await worker.post('/reports', firm.report({ photos: [{ id: receipt.mediaId }] }));
    expect(report.photos).toMatchObject([{ uploadState: 'pending' }]);
    await expectRefusal(worker.get(receipt.fullUrl), 403, 'forbidden');
    await worker.delete(`/reports/${report.id}`);
    expect((await manager.get(receipt.fullUrl)).equals(photo)).toBe(true);
  });
});

test('an expense lists its attachments in order, and takes them along when deleted', async () => {
  const { manager, expense } = firm;
  const files = [await manager.upload(pdf(), { name: 'bill.pdf' }), await manager.upload(photo)];
  const attachmentIds = files.map((file) => file.mediaId);
  await expectRefusal(
    manager.post('/expenses', expense({ attachmentIds: [randomUUID()] })),
    422,
    'unknown_attachment',
  );
  const { id } = await manager.post('/expenses', expense({ attachmentIds }));
  expect(await manager.patch(`/expenses/${id}`, { amount: 5 })).toMatchObject({
    attachmentIds,
    attachments: files,
  });
  await manager.delete(`/expenses/${id}`);
  await expectRefusal(manager.get(files[0].fullUrl), 404, 'not_found');
});
