import { afterAll, describe, expect, test } from '@jest/globals';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crossValidator } from '../history/crossValidation.js';
import { readProjects } from '../history/readProjects.js';
import { historyOf } from '../history/scoring.js';

const folder = mkdtempSync(join(tmpdir(), 'history-'));
afterAll(() => rmSync(folder, { recursive: true }));

const period = (date, spent, pct, publishedCost) => ({
  date,
  spent,
  reportedPct: pct,
  earnedPct: pct,
  publishedCost,
});
const madeUpHouse = () => ({
  name: 'Test house',
  finalCost: '2400.00',
  stages: [
    { name: 'Walls', budget: '1000.00' },
    { name: 'Roof', budget: '1000.00' },
  ],
  periods: [
    period('2024-01-31', ['10.00', '0.00'], [1, 0], '10.00'),
    period('2024-02-29', ['1300.00', '0.00'], [99.6, 0], '1300.00'),
    period('2024-03-31', ['1250.00', '1150.00'], [100, 100], '2400.01'),
  ],
});

function fileOf(content) {
  const path = join(folder, 'projects.json');
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  return path;
}

const run = (script, ...args) =>
  spawnSync(process.execPath, [`scripts/${script}.js`, ...args], { encoding: 'utf8' });

describe('reading finished projects', () => {
  test('a file saved on Windows reads the same', async () => {
    const plain = await readProjects(fileOf([madeUpHouse()]));
    const onWindows = `\uFEFF${JSON.stringify([madeUpHouse()], null, 2).replaceAll('\n', '\r\n')}`;
    expect(await readProjects(fileOf(onWindows))).toEqual(plain);
    expect(plain[0].periods[1]).toMatchObject({ spent: [130_000, 0], reportedPct: [100, 0] });
  });

  test.each([
    [(house) => (house.stages[1].budget = '1.000,00'), 'stages[1].budget must be an amount like "1234.50"'],
    [(house) => (house.periods[0].spent[0] = '1.000'), 'periods[0].spent[0] must be an amount'],
    [(house) => (house.periods[1].date = '29/02/2024'), 'periods[1].date must be a day'],
    [(house) => (house.periods[1].earnedPct = [101, 0]), 'earnedPct[0] must be a percentage'],
    [(house) => house.periods[1].spent.pop(), 'spent has 1 values for 2 stages'],
    [(house) => house.periods.reverse(), 'periods must be in date order'],
  ])('a fault is named: %#', async (spoil, message) => {
    const house = madeUpHouse();
    spoil(house);
    await expect(readProjects(fileOf([house]))).rejects.toThrow(message);
  });
});

test('cross-validation forecasts a project without the final costs of its builder’s', async () => {
  async function outlookOfFirst(finalCosts) {
    const houses = Object.entries(finalCosts).map(([name, finalCost]) => ({
      ...madeUpHouse(),
      name,
      finalCost,
    }));
    const histories = (await readProjects(fileOf(houses))).map((house) => historyOf(house, 'reportedPct'));
    return crossValidator(histories)(histories[0]).dates[0].outlook;
  }
  const costs = { 'Row house (1)': '2350.00', 'Row house (2)': '2350.00', Barn: '2350.00' };
  const outlook = await outlookOfFirst(costs);
  expect(await outlookOfFirst({ ...costs, 'Row house (1)': '2600.00', 'Row house (2)': '2600.00' })).toBe(
    outlook,
  );
  expect(await outlookOfFirst({ ...costs, Barn: '2600.00' })).toBeGreaterThan(outlook);
});

describe('the commands', () => {
  test('the backtest scores the periods between 5% and 100%', () => {
    const { stdout, status } = run('backtest', fileOf([madeUpHouse()]));
    expect(status).toBe(0);
    // At half done: 2,600 by the pace, 2,300 by both other rules, 1,300 + 1,136.36 by the outlook.
    expect(stdout).toContain('with the app’s own constants');
    expect(stdout).toMatch(/Error, the pace so far +8\.33%/);
    expect(stdout).toMatch(/budget of the work left +4\.17%/);
    expect(stdout).toMatch(/budget and spending +4\.17%/);
    expect(stdout).toMatch(/Error, outlook +1\.52%/);
    expect(stdout).toMatch(/Dates scored +1 /);
    expect(stdout).toMatch(/raised by half way +1 of 1 /);
  });

  test('the replay enters costs and refunds through a real server', () => {
    const { stdout, status } = run('replay', fileOf([madeUpHouse()]), '--data', join(folder, 'data'));
    expect(status).toBe(0);
    expect(stdout).toMatch(/2024-02-29 +50\.0% +1,200\.00 +1,300\.00 .* 2,600\.00 .* heading over budget/);
    expect(stdout).toMatch(/2024-03-31 +100\.0% +2,400\.00 +2,400\.00/);
    expect(stdout).toContain('in 2 of 3 periods');
    expect(stdout).toMatch(/Sign in as \S+@example\.com/);
  });

  test.each(['backtest', 'replay'])('the %s says what is wrong with a file, without a stack', (script) => {
    const { stderr, status } = run(script, fileOf('name;budget'));
    expect(status).toBe(1);
    expect(stderr).toMatch(/^\S+projects\.json can't be read as JSON: .*\n$/);
  });
});
