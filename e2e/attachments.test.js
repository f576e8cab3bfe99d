/** Attachments in a phone's browser: what is sent for each kind of file, and how a PDF is read. */
import { readFileSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import sharp from 'sharp';
import { LIMITS } from '#rules';
import {
  buildFirm,
  eventually,
  pdf,
  PHONE,
  pick,
  picture,
  see,
  setUpProduct,
  sheetsClosed,
  tap,
  type,
} from './support/index.js';

const product = setUpProduct();
const LONG_RECEIPT = readFileSync(new URL('../mobile/test/fixtures/long-receipt.png', import.meta.url));
const HEIC = readFileSync(new URL('../backend/test/api/files/orange.heic', import.meta.url));
const INVOICE = Buffer.from('<?xml version="1.0"?><Invoice/>');

async function choose(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(files);
}

test('a receipt stays legible, a heavy photo is shrunk, and a PDF is offered as a file', async () => {
  const { manager, project } = await buildFirm(product.url);
  const path = `projects/${project.id}/expenses`;
  const page = await product.open(manager, { path, hasTouch: true, isMobile: true });
  // As in Safari before 16.4.
  await page.evaluate(() => delete window.OffscreenCanvas);
  await tap(page, 'Add expense');
  await type(page, 'Amount', '850');
  await pick(page, 'Stage', 'Walls');

  await choose(page, 'Gallery', { name: 'receipt.png', mimeType: 'image/png', buffer: LONG_RECEIPT });
  const sideways = await picture({ width: 4000, height: 3000, orientation: 6 });
  await choose(page, 'File', [
    {
      name: 'heavy.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.concat([sideways, Buffer.alloc(LIMITS.fileBytes)]),
    },
    { name: 'invoice.xml', mimeType: 'text/xml', buffer: INVOICE },
    // Chromium can't decode it, and Windows has no type for it.
    { name: 'IMG_1.HEIC', mimeType: '', buffer: HEIC },
    { name: 'invoice.pdf', mimeType: 'application/pdf', buffer: pdf() },
  ]);

  await tap(page, 'Open photo 1');
  const receiptShown = () => page.getByRole('img', { name: '1 of 2' }).boundingBox();
  await eventually(async () =>
    expect((await receiptShown()).height).toBeCloseTo((PHONE.width * 12_000) / 1080, 0),
  );
  await tap(page, 'Close');

  await tap(page, 'invoice.pdf');
  await see(page, 'Download this PDF to read all its pages.');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download PDF')]);
  expect(readFileSync(await download.path())).toEqual(pdf());
  expect(await page.locator('iframe').count()).toBe(0);
  await tap(page, 'Close');
  await tap(page, 'Save');
  await sheetsClosed(page);

  await eventually(async () => expect((await manager.all('/expenses'))[0].attachments).toHaveLength(5));
  const [{ attachmentIds }] = await manager.all('/expenses');
  const [receipt, heavy, xml, heic] = await Promise.all(
    attachmentIds.map((id) => manager.get(`/media/${id}`)),
  );
  expect(await sharp(receipt).metadata()).toMatchObject({ width: 1080, height: 12_000 });
  expect(await sharp(heavy).metadata()).toMatchObject({ width: 1440, height: 1920 });
  expect([xml, heic]).toEqual([INVOICE, HEIC]);
});
