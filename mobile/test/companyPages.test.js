/** Month end, all costs, all reports and the site diary, as they are used on a phone. */
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { addMonths, lastDayOf, monthOf } from '#rules';
import { clientFor } from '../../backend/test/support/client';
import { addSite, buildFirm, see, seeNo, setUpApp, tap, today, type } from './support';
import { openProject } from './support/projects';

const app = setUpApp();
const lastMonth = addMonths(monthOf(today()), -1);

let downloaded;
File.downloadFileAsync = async (url, target, { headers }) => {
  downloaded = { url, bytes: await clientFor(url).get('', undefined, headers) };
  target.write(downloaded.bytes);
  return target;
};
const expectShared = (name) =>
  waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      expect.objectContaining({ dialogTitle: name }),
    ),
  );

let firm;
let quay;
beforeAll(async () => {
  firm = await buildFirm(app.url);
  const { owner, worker, stages } = firm;
  const date = lastDayOf(lastMonth);
  quay = await addSite(owner, { name: 'Quay Street' });
  await worker.post(
    '/reports',
    firm.report({
      date,
      notes: 'Pump came late',
      problem: true,
      progress: [{ stageId: stages[0].id, newPct: 70 }],
    }),
  );
  await owner.post('/reports', quay.report({ notes: 'Pump installed' }));
  await owner.post('/reports', quay.report({ notes: 'Roof on' }));
  await owner.post('/invoices', firm.invoice({ date, amount: 7500 }));
  await owner.post('/timesheets', firm.timesheet({ date }));
  await owner.post('/expenses', quay.expense({ supplier: 'Holcim', amount: 85 }));
});

test('month end opens on last month, steps to another, and is shared as a workbook', async () => {
  await app.open(firm.manager);
  await tap('More');
  await tap('Month end');
  await see('Overbilled');
  await see('€500.00');
  await tap('Export to Excel');
  await expectShared(`Month end ${lastMonth}.xlsx`);
  expect(downloaded.bytes.toString('latin1', 0, 2)).toBe('PK');

  await tap('Hours', 'radio');
  await tap(/Ion Mason/);
  await see('Total of selection');
  await tap('Back');
  await tap('Later months');
  await see('No hours were booked in this month.');
  await see('This month is not over yet.');
});

test('the whole company’s costs are searched, and what is found is exported', async () => {
  await app.open(firm.manager);
  await tap('More');
  await tap('All costs');
  await see('Ion Mason');
  await type('Search costs', 'holcim');
  await seeNo('Ion Mason');
  await see(/Quay Street · Foundations/);
  await tap('Export CSV');
  await expectShared(`Costs Test Builders ${today()} EUR.csv`);
  expect(String(downloaded.bytes).trim().split('\n')).toEqual([
    expect.any(String),
    expect.stringContaining('Holcim'),
  ]);
});

test('all sites’ reports are searched, and narrowed to problems', async () => {
  await app.open(firm.manager);
  await tap('More');
  await tap('All reports');
  await see('Roof on');
  await type('Search notes, sites and authors', 'pump');
  await seeNo('Roof on');
  await see('Pump installed');
  await tap('Problems only', 'checkbox');
  await seeNo('Pump installed');
  await tap(/Pump came late/);
  await tap('Share as PDF');
  await expectShared(`Site diary Mill Lane ${lastDayOf(lastMonth)}.pdf`);
});

test('a foreman shares a range of days, and is told when it holds no report', async () => {
  const { owner, worker } = await buildFirm(app.url);
  const [project] = await owner.all('/projects');
  await worker.post('/reports', firm.report({ projectId: project.id, date: '2025-03-03', notes: 'Set out' }));
  await openProject(app, worker, 'Reports');
  await tap('Site diary');
  await tap('Share as PDF');
  await see('There are no reports for these days.');

  await tap('Whole job', 'radio');
  await tap('Share as PDF');
  await expectShared('Site diary Mill Lane.pdf');
  expect(downloaded.url).toContain(`/projects/${project.id}/diary.pdf?locale=en`);
  await seeNo('Whole job');
});
