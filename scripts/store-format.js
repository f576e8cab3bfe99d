/**
 * Stores a small firm as this release writes it, in backend/test/formats/NAME, for every later release to open.
 * Run it once for each release that adds a migration, and never remake a format that has been released.
 */
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { firmWithEveryRecord, readEveryRecord } from '../backend/test/support/everyRecord.js';
import { newInstallation, removeInstallations } from '../backend/test/support/installation.js';

const [name] = process.argv.slice(2);
assert.match(name ?? '', /^format-\d+$/, 'Usage: node scripts/store-format.js format-N');
const fileOf = (file) => fileURLToPath(new URL(`../backend/test/formats/${name}/${file}`, import.meta.url));

try {
  const installation = await newInstallation({ postgres: false });
  const { owner } = await firmWithEveryRecord((await installation.start()).url);
  const { status, stderr } = await installation.run('backup', fileOf('data.tar.gz'));
  assert.equal(status, 0, stderr);

  const answers = await readEveryRecord(owner);
  // The outlook is an estimate, which a later release may improve.
  for (const each of [...answers.overviews, ...answers.projects]) delete each.outlook;
  const signIn = { email: owner.email, password: owner.password };
  writeFileSync(fileOf('answers.json'), `${JSON.stringify({ signIn, answers }, null, 2)}\n`);
} finally {
  await removeInstallations();
}
