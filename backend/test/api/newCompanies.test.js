/** Who may found a company. */
import { randomUUID } from 'node:crypto';

import { describe, expect, test } from '@jest/globals';

import { readSettings } from '../../app/settings.js';
import { foundCompany, hire, signUp } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

test.each([
  [{}, 'open'],
  [{ HOST: 'localhost' }, 'open'],
  [{ HOST: '::1', TRUST_PROXY: 'false' }, 'open'],
  [{ HOST: '0.0.0.0' }, 'first'],
  [{ HOST: '::' }, 'first'],
  [{ HOST: '127.example.test' }, 'first'],
  [{ TRUST_PROXY: 'true' }, 'first'],
  [{ HOST: '0.0.0.0', NEW_COMPANIES: 'open' }, 'open'],
  [{ NEW_COMPANIES: 'first' }, 'first'],
])('with the settings %j, new companies are %s', (env, expected) => {
  expect(readSettings(env).newCompanies).toBe(expected);
});

test('a mistyped NEW_COMPANIES stops the start', () => {
  expect(() => readSettings({ NEW_COMPANIES: 'frist' })).toThrow('NEW_COMPANIES must be open or first.');
});

describe('a server that takes only its first company', () => {
  const server = serverForTests({ env: { NEW_COMPANIES: 'first' } });

  test('lets one of several racing founders in, and the others by invite', async () => {
    const people = await Promise.all(Array.from({ length: 8 }, () => signUp(server.url)));
    const bodies = people.map(() => ({ id: randomUUID(), name: 'First', currency: 'EUR' }));
    const asked = await Promise.all(people.map((person) => person.get('/new-companies')));
    expect(asked).toEqual(people.map(() => ({ allowed: true })));

    const answers = await Promise.all(
      people.map((person, at) => person.send('POST', '/company', bodies[at])),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(7).fill(403)]);
    expect(await server.db.selectFrom('companies').select('id').execute()).toHaveLength(1);
    expect(answers.find(({ status }) => status === 403).body.error).toMatchObject({
      code: 'new_companies_closed',
      message: expect.stringMatching(/invite.*NEW_COMPANIES/),
    });

    const winner = answers.findIndex(({ status }) => status === 201);
    expect((await people[winner].send('POST', '/company', bodies[winner])).status).toBe(200);
    expect(await people.at(winner - 1).get('/new-companies')).toEqual({ allowed: false });
    expect(await (await hire(people[winner], 'field')).get('/me')).toMatchObject({ role: 'field' });
  });
});

describe('an open server', () => {
  const server = serverForTests();

  test('takes one company after another', async () => {
    await foundCompany(server.url);
    expect(await (await foundCompany(server.url)).get('/new-companies')).toEqual({ allowed: true });
  });
});
