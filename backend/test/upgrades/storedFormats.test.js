/** What earlier releases stored still opens. scripts/store-format.js adds a format to test/formats/. */
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { afterEach, describe, expect, test } from '@jest/globals';
import { sql } from 'kysely';
import * as tar from 'tar';

import { findDrift } from '../../app/books/recompute.js';
import { readEveryRecord } from '../support/everyRecord.js';
import { addSite, clientFor } from '../support/index.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

const FORMATS = new URL('../formats/', import.meta.url);

const tablesIn = async (db) =>
  (await sql`select name, sql from sqlite_master order by name`.execute(db)).rows;

afterEach(removeInstallations);

describe.each(readdirSync(FORMATS))('%s', (name) => {
  const file = fileURLToPath(new URL(`${name}/data.tar.gz`, FORMATS));
  const { signIn, answers } = JSON.parse(readFileSync(new URL(`${name}/answers.json`, FORMATS), 'utf8'));

  async function expectSameFirm(installation) {
    const { url } = await installation.start();
    const owner = clientFor(url, (await clientFor(url).post('/auth/login', signIn)).token);
    expect(await readEveryRecord(owner)).toMatchObject(answers);
    expect(await owner.all('/reports?q=sant+sapat')).toHaveLength(1);
    await owner.post('/expenses', (await addSite(owner)).expense());
    expect(await installation.withDatabase(findDrift)).toEqual([]);
  }

  test('its database opens as it lies, and ends up with the tables of a new one', async () => {
    const [stored, fresh] = [
      await newInstallation({ postgres: false }),
      await newInstallation({ postgres: false }),
    ];
    mkdirSync(stored.settings.dataDir);
    await tar.extract({ file, cwd: stored.settings.dataDir });
    await expectSameFirm(stored);
    // This fails when a released migration has been edited.
    expect(await stored.withDatabase(tablesIn)).toEqual(await fresh.withDatabase(tablesIn));
  });

  test('its backup restores', async () => {
    const installation = await newInstallation();
    expect(await installation.run('restore', file)).toMatchObject({ status: 0 });
    await expectSameFirm(installation);
  });
});
