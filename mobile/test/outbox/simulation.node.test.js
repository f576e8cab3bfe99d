/**
 * Seeded schedules of three phones on a bad day, against the real routes. Every report must end up stored exactly
 * once, or visibly refused, and no value that nobody touched may change. SCHEDULES and FIRST_SEED choose the run.
 */
import { expect, test } from '@jest/globals';
import { wires } from './support/phone.js';
import { play } from './support/schedule.js';
import { openFirm } from './support/site.js';
import { judge } from './support/verdict.js';

const SCHEDULES = Number(process.env.SCHEDULES ?? 100);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SCHEDULES_PER_FIRM = 25;
const MUST_OCCUR = [
  'kills',
  'refused',
  'deleted',
  'corrections',
  'discards',
  'backDated',
  'moves',
  'restores',
  'crews',
  'receipts',
];

async function playAndJudge(firm, seed, count) {
  try {
    const outcome = await play(firm, seed, count);
    await judge(firm, outcome, count);
    outcome.phones.forEach((phone) => phone.kill());
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  }
}

test(
  `${SCHEDULES} schedules store every report once as its people left it, or refuse it visibly`,
  async () => {
    const tally = {};
    const count = (what) => (tally[what] = (tally[what] ?? 0) + 1);
    for (let done = 0; done < SCHEDULES; done += SCHEDULES_PER_FIRM) {
      const firm = await openFirm();
      try {
        for (let index = done; index < Math.min(done + SCHEDULES_PER_FIRM, SCHEDULES); index++)
          await playAndJudge(firm, FIRST_SEED + index, count);
      } finally {
        await firm.close();
      }
    }
    if (process.env.SCHEDULES) process.stdout.write(`${JSON.stringify(tally)}\n`);
    else expect(Object.keys(tally)).toEqual(expect.arrayContaining([...Object.keys(wires), ...MUST_OCCUR]));
  },
  SCHEDULES * 1000 + 30_000,
);

test.each([
  ['a receipt that is retaken just after a restore arrives, although the older edit is sent again', 7726],
  ['a correction that arrives with its report after a restore outlasts a colleague’s older edit', 9633],
])('%s', async (_, seed) => {
  const firm = await openFirm();
  const seen = new Set();
  await playAndJudge(firm, seed, (what) => seen.add(what).size).finally(() => firm.close());
  expect([...seen]).toEqual(expect.arrayContaining(['edits', 'restores']));
});
