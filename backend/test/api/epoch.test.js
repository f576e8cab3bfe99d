/** The header by which a device notices a restore, and what the server does with what is then sent again. */
import { expect, test } from '@jest/globals';

import { buildFirm, clientFor, picture, uploadForm } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();

const epochOf = async (client, ...request) => (await client.send(...request)).headers['x-records-epoch'];

test('answers and refusals carry one epoch, which writes leave alone', async () => {
  const anyone = clientFor(server.url);
  const epoch = await epochOf(anyone, 'GET', '/health');
  expect(epoch).toMatch(/^[0-9a-f-]{36}$/);

  const { worker, report } = await buildFirm(server.url);
  expect([
    await epochOf(worker, 'POST', '/reports', report()),
    await epochOf(worker, 'POST', '/reports', {}),
    await epochOf(worker, 'GET', '/dashboard'),
    await epochOf(anyone, 'GET', '/me'),
    await epochOf(anyone, 'GET', '/nowhere'),
  ]).toEqual(Array(5).fill(epoch));
});

test.each([true, false])(
  'after going back, with uploads kept: %s, a report and its photo are taken again, once',
  async (keepUploads) => {
    const { owner, worker, report } = await buildFirm(server.url);
    const goBack = await server.saveMoment();
    const photo = await picture();
    const { mediaId: id } = await worker.upload(photo);
    const sent = report({ photos: [{ id }] });
    const before = await epochOf(worker, 'POST', '/reports', sent);

    await goBack({ keepUploads });
    expect(await epochOf(worker, 'GET', '/me')).not.toBe(before);
    expect(await owner.all('/reports')).toEqual([]);
    for (const status of [201, 200]) {
      expect((await worker.send('POST', '/reports', sent)).status).toBe(status);
      expect((await worker.send('POST', '/media', ...uploadForm(photo, { id }))).status).toBe(status);
    }
    expect(await owner.all('/reports')).toMatchObject([{ photos: [{ uploadState: 'done' }] }]);
    expect(await owner.get(`/media/${id}`)).toEqual(photo);
  },
);
