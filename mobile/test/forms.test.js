/** What every form promises, shown on the stage sheet: nothing typed is lost, and nothing is stored twice. */
import { screen, waitFor } from '@testing-library/react-native';
import { Alert, Share } from 'react-native';
import { answerDialog, buildFirm, foundCompany, hire, see, seeNo, setUpApp, tap, type } from './support';

const app = setUpApp();
const HIDDEN_TOO = { includeHiddenElements: true };

async function openStages(person) {
  await app.open(person);
  await tap('Projects', 'tab');
  await tap(/Mill Lane/);
  await tap('Stages', 'tab');
}

async function fillNewStage() {
  const firm = await buildFirm(app.url);
  await openStages(firm.manager);
  await tap('New stage');
  await type('Stage name', 'Roof');
  await type('Contract value', '1.250,50');
  await type('Budget', '900');
  const roofs = async () =>
    (await firm.owner.all(`/stages?projectId=${firm.project.id}`)).slice(firm.stages.length);
  return { firm, roofs };
}

const sheetCloses = () => seeNo('Stage name');

test('bad input is named at its field, and the rest stays', async () => {
  const { roofs } = await fillNewStage();
  await type('Budget', '1.234');
  await tap('Save');
  await see(/This can mean two amounts/);
  expect(screen.getByLabelText('Contract value')).toHaveDisplayValue('1.250,50');
  expect(await roofs()).toEqual([]);

  await type('Budget', '1,234');
  await tap('Save');
  await sheetCloses();
  expect(await roofs()).toMatchObject([{ name: 'Roof', contractValue: '1250.50', budget: '1234.00' }]);
});

test('a save whose answer is lost, corrected and sent again, stores one record with the correction', async () => {
  const { roofs } = await fillNewStage();
  await app.setFault({ dropAnswer: true, only: 'POST /stages', times: 1 });
  await tap('Save');
  await see(/This needs a connection/);

  await type('Budget', '950');
  await tap('Save');
  await sheetCloses();
  expect(await roofs()).toMatchObject([{ name: 'Roof', budget: '950.00' }]);
});

test('closing a sheet asks before it throws typing away', async () => {
  await fillNewStage();
  await tap('Close');
  await answerDialog('Keep editing');
  expect(screen.getByLabelText('Stage name')).toHaveDisplayValue('Roof');

  await tap('Close');
  await answerDialog('Discard');
  await sheetCloses();
  expect(Alert.alert).not.toHaveBeenCalled();
});

async function editWalls() {
  const firm = await buildFirm(app.url);
  await openStages(firm.manager);
  await tap(/Walls/);
  await tap('Edit stage');
  const path = `/stages/${firm.stages[1].id}`;
  return { change: (body) => firm.owner.patch(path, body), stored: () => firm.owner.get(path) };
}

test('an edit keeps a colleague’s other changes and tells what it replaced, also after a lost answer', async () => {
  const { change, stored } = await editWalls();
  await change({ name: 'Outer walls', budget: '700.00' });
  await type('Budget', '800');
  await app.setFault({ dropAnswer: true, only: 'PATCH /stages', times: 1 });
  await tap('Save');
  await see(/This needs a connection/);
  await tap('Save');
  await see('Budget: €700.00');
  expect(await stored()).toMatchObject({ name: 'Outer walls', budget: '800.00' });
  await tap('Dismiss');
});

test('an edit whose answer is lost is undone by typing the old value back', async () => {
  const { change, stored } = await editWalls();
  const { budget } = await stored();
  await type('Budget', '800');
  await app.setFault({ dropAnswer: true, only: 'PATCH /stages', times: 1 });
  await tap('Save');
  await see(/This needs a connection/);
  await change({ name: 'Outer walls' });
  await type('Budget', budget);
  await tap('Save');
  await sheetCloses();
  expect(await stored()).toMatchObject({ name: 'Outer walls', budget });
  expect(screen.queryByText(/replaced/)).toBeNull();
});

async function fillFirstProject() {
  const owner = await foundCompany(app.url);
  await app.open(await hire(owner, 'manager'));
  await tap('Projects', 'tab');
  await tap('New project');
  await type('Project name', 'Quay');
  await type('Contract value', '€10,000');
  await type('Budget', '8000');
  return owner;
}

test('amounts typed before a change of currency are not saved in the new one', async () => {
  const owner = await fillFirstProject();
  await owner.patch('/company', { currency: 'RON' });
  await waitFor(() => expect(screen.getAllByText(/That is another currency/)).toHaveLength(2));
  expect(screen.getByLabelText('Budget')).toHaveDisplayValue(/^EUR\s8,000\.00$/);
  await tap('Save');
  await see('Check the fields marked in red.');
  expect(await owner.all('/projects')).toEqual([]);

  await type('Contract value', '50000');
  await type('Budget', '40000');
  await tap('Save');
  await seeNo('Project name');
  expect(await owner.all('/projects')).toMatchObject([{ contractValue: '50000.00' }]);
});

test('amounts are not relabelled by a change of currency that the phone has not yet heard of', async () => {
  const owner = await fillFirstProject();
  await app.setFault({ offline: true, only: 'GET /me' });
  await owner.patch('/company', { currency: 'RON' });
  await tap('Save');
  await see(/The company now uses RON/);
  await app.setFault();
  await tap('Save');
  await see(/That is another currency/);
  expect(await owner.all('/projects')).toEqual([]);
});

test('a form whose project is deleted under it offers what was typed', async () => {
  const { firm } = await fillNewStage();
  await firm.owner.delete(`/projects/${firm.project.id}?confirmName=Mill Lane`);
  expect((await answerDialog('Discard')).title).toBe('“New stage” can no longer be saved');
});

describe('a manager who is made a field worker', () => {
  const demote = (firm) => firm.owner.patch(`/members/${firm.manager.memberId}`, { role: 'field' });

  test('loses sight of money at once, and is offered what they had typed', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const { firm } = await fillNewStage();
    await demote(firm);
    await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
    expect(screen.queryAllByText(/€/)).toEqual([]);
    expect((await answerDialog('Share as text')).title).toMatch(/“New stage”/);
    expect(share).toHaveBeenCalledWith({
      message: 'New stage\nName: Roof\nContract value: €1,250.50\nBudget: €900.00',
    });
  });

  test('keeps a form that a field worker has too', async () => {
    const firm = await buildFirm(app.url);
    await app.open(firm.manager);
    await see(/€/);
    await tap('Settings', 'tab');
    await tap(/^Your name/);
    await type('Your name', 'Mia Mason');
    await demote(firm);
    await waitFor(() => expect(screen.queryAllByLabelText('Dashboard', HIDDEN_TOO).length).toBe(0));
    expect(screen.queryAllByText(/€/, HIDDEN_TOO)).toEqual([]);
    await tap('Save');
    await waitFor(async () => expect((await firm.manager.get('/me')).user.displayName).toBe('Mia Mason'));
    expect(Alert.alert).not.toHaveBeenCalled();
  });
});
