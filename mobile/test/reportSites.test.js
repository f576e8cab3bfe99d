/** Reporting on several sites, and on one that the office changes meanwhile. */
import { act, screen, waitFor } from '@testing-library/react-native';
import { picker } from 'expo-image-picker';
import { chooseLanguage } from '@/services/i18n';
import { addSite, answerDialog, pick, see, seeNo, tap, type } from './support';
import { chooseSite, editReport, showAllStages, shows, startsAt, submit } from './support/reportForm';
import { setUpReporting, snapshot } from './support/reports';

const app = setUpReporting();
afterEach(() => act(() => chooseLanguage('en')));

const addVilla = ({ owner, worker }, fields) =>
  addSite(owner, {
    name: 'Oak Villa',
    stages: [{ name: 'Roof' }],
    assignedUserIds: [worker.user.id],
    ...fields,
  });

async function openTwoSites(prepare) {
  let villa;
  const firm = await app.openForm({
    async prepare(made) {
      villa = await addVilla(made);
      await prepare?.(made);
    },
  });
  if (screen.queryByLabelText('Oak Villa, change site')) await chooseSite('Oak Villa', 'Mill Lane');
  await see('Foundations');
  const atVilla = (expected) =>
    waitFor(async () =>
      expect(await firm.owner.all(`/reports?projectId=${villa.project.id}`)).toMatchObject(expected),
    );
  return { ...firm, villa, atVilla };
}

async function addCost(description, amount, stageName) {
  await tap('Add a cost');
  await type('Description', description);
  await type('Amount', amount);
  if (stageName) await pick('Stage', stageName);
}

test('each site keeps its own draft, through a restart, and a late photo joins the one it was taken for', async () => {
  const { worker, arrived, atVilla } = await openTwoSites();
  await type('Foundations: progress in percent', '30');
  await type('Notes', 'Lintels in');
  await addCost('Crane', '500');
  let finishPicking;
  picker.choose = () => new Promise((resolve) => (finishPicking = resolve));
  await tap('Take a photo');

  await chooseSite('Mill Lane', 'Oak Villa');
  await shows('Notes', '');
  const photo = await snapshot();
  await act(async () => finishPicking([photo]));
  await tap('Roof: +5%');
  await submit();
  await atVilla([{ notes: '', progress: [{ newPct: 5 }], costs: [], photos: [] }]);

  await app.restart(worker);
  await startsAt('Roof', 5);
  await tap(/Unfinished report/);
  await see('0% → 30%');
  await submit();
  await arrived([
    { notes: 'Lintels in', progress: [{ newPct: 30 }], costs: [{ amount: '500.00' }], photos: [{}] },
  ]);
  await seeNo(/Unfinished report/);
});

test('a draft begun on the wrong site is moved, without its stages, and the other site’s draft is kept', async () => {
  const { arrived, atVilla } = await openTwoSites();
  await chooseSite('Mill Lane', 'Oak Villa');
  await type('Notes', 'Begun here');
  await chooseSite('Oak Villa', 'Mill Lane');
  await tap('Foundations: +5%');
  await addCost('Tiles', '70', 'Walls');
  await tap('Move to another site');
  await tap('Oak Villa', 'radio');
  await answerDialog('Move it');
  await see('Roof');
  await submit();
  await atVilla([{ notes: '', progress: [], costs: [{ amount: '70.00', stageId: null }] }]);
  await arrived([]);
  await tap(/Unfinished report/);
  await shows('Notes', 'Begun here');
});

test.each(['queued', 'sent'])(
  'a %s report is moved to another site, after saying what it loses',
  async (state) => {
    const { owner, stages, arrived, atVilla } = await openTwoSites();
    await chooseSite('Mill Lane', 'Oak Villa');
    await see('Roof');
    await chooseSite('Oak Villa', 'Mill Lane');
    if (state === 'queued') await app.setSignal(false);
    await showAllStages();
    await tap('Walls: +5%');
    await type('Notes', 'Wrong gate');
    await addCost('Tiles', '70', 'Walls');
    await submit();
    await tap(state === 'queued' ? /Saved on this device/ : /The office has your report/);
    await tap(/Wrong gate/);
    await editReport();

    await chooseSite('Mill Lane', 'Oak Villa');
    expect((await answerDialog('Move it')).message).toMatch(/progress is taken back.*\n.*lose their stage/);
    await tap('Roof: +5%');
    await tap('Save');
    await app.setSignal(true);
    await atVilla([{ notes: 'Wrong gate', progress: [{ stageName: 'Roof' }], costs: [{ stageId: null }] }]);
    await arrived([]);
    expect((await owner.get(`/stages/${stages[1].id}`)).progressPct).toBe(0);
  },
);

test('stages finalized or deleted under an open form block nothing, and the form says what follows', async () => {
  const { owner, stages, arrived } = await app.openForm({
    stages: ['Walls', 'Roof', 'Porch'].map((name) => ({ name })),
  });
  await showAllStages();
  await type('Walls: progress in percent', '');
  await type('Roof: progress in percent', '45');
  await type('Porch: progress in percent', '');
  await addCost('Nails', '5', 'Porch');
  await addCost('Tiles', '70', 'Roof');
  for (const { id } of stages.slice(0, 2)) await owner.post(`/stages/${id}/finalize`, {});
  await owner.delete(`/stages/${stages[2].id}`);

  await see('The stage has been finalized, so your 45% is left out.');
  await see(/^Roof has been finalized. Choose another stage/);
  await see(/^Its stage has been deleted/);
  await submit();
  await arrived([{ progress: [], costs: [{ stageId: null }, { stageId: null }] }]);
  await seeNo('Discard draft');
});

test('the last report on a site that has just been completed is confirmed', async () => {
  const { owner, project } = await app.openForm();
  await type('Notes', 'Keys handed over');
  await owner.patch(`/projects/${project.id}`, { status: 'completed', siteAddress: '1 Mill Lane' });
  await see('1 Mill Lane');
  await submit();
  await see('The office has your report');
  await see('Mill Lane');
  await see(/^None of your sites is active now/);
});

test('an amount that could be read two ways is saved as it is shown once the language has changed', async () => {
  const { worker, arrived } = await app.openForm();
  await addCost('Crane', '1.500');
  await submit();
  await see('Check what is marked in red under “Costs on site”.');
  await app.kill();
  await chooseLanguage('de');
  await app.open(worker);
  await see(/^= 1\.500,00/);
  await tap('Bericht senden');
  await arrived([{ costs: [{ amount: '1500.00' }] }]);
});
