/** The site diary, read as it is printed. */
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { beforeAll, expect, test } from '@jest/globals';
import sharp from 'sharp';

import { photoShrinker } from '../../app/diary/photos.js';
import { addSite, buildFirm, picture } from '../support/index.js';
import { pagesOfPdf, picturesOfPdf } from '../support/printed.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

const server = serverForTests({ env: { LOG_LEVEL: 'silent' } });

let firm;
let first;
const diaryOf = (person, query, site = firm) => person.get(`/projects/${site.project.id}/diary.pdf?${query}`);
const textOf = async (bytes) => (await pagesOfPdf(bytes)).join(' ');
const uploaded = async (person, width) => (await person.upload(await picture({ width, height: 30 }))).mediaId;
const storedFile = (id) => server.db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();

beforeAll(async () => {
  firm = await buildFirm(server.url, { client: 'Ana Client', siteAddress: 'Str. Morii 4' });
  const { owner, worker, stages } = firm;
  const stageId = stages[0].id;
  await owner.post('/crew', { name: 'Ștefan', hourlyRate: '73.19' });
  await worker.post(
    '/reports',
    firm.report({ date: '2026-03-20', notes: 'Scaffold down', weather: 'toString' }),
  );
  first = await worker.post(
    '/reports',
    firm.report({
      date: '2026-03-02',
      weather: 'rain',
      problem: true,
      notes: 'Pompa a întârziat\nȚevile au sosit',
      progress: [{ stageId, newPct: 40 }],
      crew: [
        { workerName: 'Ștefan', stageId, hours: 7.5 },
        { workerName: 'Ion', hours: 8 },
      ],
      costs: [{ description: 'Cement', amount: '731.97', receiptId: await uploaded(worker, 77) }],
      photos: [{ id: await uploaded(worker, 40) }, { id: randomUUID() }, { id: await uploaded(worker, 41) }],
    }),
  );
});

test('a diary prints each report, oldest first, and neither costs nor receipts, even for the owner', async () => {
  const bytes = await diaryOf(firm.owner, 'from=2026-03-01&to=2026-03-31');
  expect(await textOf(bytes)).toBe(
    [
      'Site diary Test Builders Project Mill Lane Site address Str. Morii 4 Client Ana Client',
      'Period Mar 1, 2026 – Mar 31, 2026 Reports 2',
      'Monday, March 2, 2026 Will Worker A problem or delay Weather Rain Progress Foundations 0% → 40%',
      'Crew and hours Ștefan Foundations 7.5 h Ion 8 h Total 15.5 h Notes Pompa a întârziat Țevile au sosit',
      'Photos 1 photo has not arrived from the site yet.',
      'Photo 1 · Mar 2, 2026 · Will Worker Photo 2 · Mar 2, 2026 · Will Worker',
      'Friday, March 20, 2026 Will Worker Weather toString Notes Scaffold down',
      'Page 1 · Mar 1, 2026 – Mar 31, 2026 · Mill Lane',
    ].join(' '),
  );
  expect(picturesOfPdf(bytes)).toEqual(['40×30', '41×30']);
});

test('one report is printed alone, in its sender’s language', async () => {
  await firm.worker.patch('/me', { language: 'ro' });
  const text = await textOf(await firm.worker.get(`/reports/${first.id}/diary.pdf`));
  expect(text).toMatch(/^Jurnal de șantier .* Luni, 2 martie 2026 .* Ploaie .* 15,5 h /);
  expect(text).not.toContain('Scaffold');
});

test('a range includes both its ends, may be empty, and may not run backwards', async () => {
  expect(await textOf(await diaryOf(firm.owner, 'from=2026-03-20&to=2026-03-20'))).toContain(
    'Reports 1 Friday',
  );
  expect(await textOf(await diaryOf(firm.owner, 'to=2026-03-01'))).toContain('no reports for these days');
  await expectRefusal(diaryOf(firm.owner, 'from=2026-03-02&to=2026-03-01'), 422, 'range_backwards', {
    field: 'to',
  });
});

test('a photo that the office has filed with an expense stays out, and a lost one is named', async () => {
  const { owner } = firm;
  const site = await addSite(owner);
  const ids = [await uploaded(owner, 50), await uploaded(owner, 51), await uploaded(owner, 52)];
  await owner.post('/reports', site.report({ photos: ids.map((id) => ({ id })) }));
  await owner.post('/expenses', site.expense({ attachmentIds: [ids[0]] }));
  await rm(server.app.services.files.pathOf((await storedFile(ids[1])).storageKey));

  const bytes = await diaryOf(owner, '', site);
  expect(picturesOfPdf(bytes)).toEqual(['52×30']);
  expect(await textOf(bytes)).toMatch(/Photo 1 .* This photo is not available. Photo 2 /);
});

test('a long diary keeps every line of its notes, and numbers every page', async () => {
  const site = await addSite(firm.owner);
  const lines = Array.from({ length: 12 * 100 }, (_, index) => `Line${index}`);
  for (let day = 0; day < 12; day += 1) {
    const notes = lines.slice(day * 100, (day + 1) * 100).join('\n');
    await firm.owner.post('/reports', site.report({ date: `2026-05-${day + 10}`, notes }));
  }
  const pages = await pagesOfPdf(await diaryOf(firm.owner, '', site));
  expect(pages.length).toBeGreaterThan(20);
  expect(pages.join(' ').match(/Line\d+/g)).toEqual(lines);
  expect(pages.map((page) => Number(/Page (\d+)/.exec(page)[1]))).toEqual(pages.map((_, index) => index + 1));
});

test('a note that is one endless word is printed whole', async () => {
  const site = await addSite(firm.owner);
  await firm.owner.post('/reports', site.report({ notes: 'Z'.repeat(10_000) }));
  expect((await textOf(await diaryOf(firm.owner, '', site))).match(/Z/g)).toHaveLength(10_000);
});

test('a photo is shrunk only as far as it takes for them all to be mailed', async () => {
  const create = { width: 1280, height: 960, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } };
  const { mediaId } = await firm.owner.upload(await sharp({ create }).jpeg().toBuffer());
  const oneOf = async (count) => photoShrinker(server.app.services, count)(await storedFile(mediaId));
  expect((await sharp(await oneOf(10)).metadata()).width).toBe(1280);
  expect((await oneOf(300)).length * 300).toBeLessThan(18e6);
});
