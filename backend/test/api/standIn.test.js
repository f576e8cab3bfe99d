/** The stand-in's fault switch, on which the tests of the outbox rely. */
import { expect, test } from '@jest/globals';

import { buildFirm, FAULTS_PATH } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();

test.each([
  [{ offline: true }, 'ECONNRESET', 2],
  [{ refuse: 403 }, 'forbidden', 2],
  [{ dropAnswer: true }, 'ECONNRESET', 3],
  [{ delayMs: 20 }, 'answered', 3],
])(
  '%j, switched over HTTP for the second of three reports, ends in %s with %i stored',
  async (fault, outcome, stored) => {
    const { worker, report } = await buildFirm(server.url);
    await worker.post(FAULTS_PATH, { ...fault, only: 'POST /reports', skip: 1, times: 1 });
    const submit = () =>
      worker.post('/reports', report()).then(
        () => 'answered',
        (error) => error.code,
      );
    expect([await submit(), await submit(), await submit()]).toEqual(['answered', outcome, 'answered']);
    expect(await worker.all('/reports')).toHaveLength(stored);
  },
);
