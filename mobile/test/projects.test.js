/** Projects, stages, invoices, the team and notifications, on a phone. */
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { keychain } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import {
  addSite,
  answerDialog,
  buildFirm,
  foundCompany,
  hire,
  pick,
  see,
  seeNo,
  setUpApp,
  tap,
  type,
} from './support';
import { holds, openProject } from './support/projects';

const app = setUpApp();

describe('projects and stages', () => {
  test('a project is created, edited, archived, found again and deleted', async () => {
    const owner = await foundCompany(app.url);
    await app.open(owner);
    await tap('Projects', 'tab');
    await tap('New project');
    await type('Project name', 'Școala Nouă');
    await type('Contract value', '5,000');
    await type('Budget', '4000');
    await tap('Save');
    await see(/^Split the work into stages/);

    await tap('Project details');
    await tap('Edit project');
    await type('Client', 'Town Hall');
    await tap('Save');
    await see('Town Hall');
    await tap('Archive');
    await see('Make active again');
    await holds(
      () => owner.all('/projects'),
      [{ client: 'Town Hall', budget: '4000.00', status: 'archived' }],
    );
    await tap('Close');
    await tap('Back');
    await see('Archived (1)');
    await seeNo('Școala Nouă');

    await type('Search projects', 'scoala');
    await tap(/Școala Nouă/);
    await tap('Project details');
    await tap('Delete project');
    await type('Project name', 'Școala Nouă');
    await tap('Delete for good');
    await see('“Școala Nouă” is deleted.');
    expect(await owner.all('/projects')).toEqual([]);
  });

  test('a stage takes the chosen place, also among orders with gaps, and an unused one can be deleted', async () => {
    const stages = ['Walls', 'Floors', 'Roof'].map((name, index) => ({ name, order: 10 * index }));
    const { manager } = await buildFirm(app.url, { stages });
    const names = async () => (await manager.all('/stages')).map(({ name }) => name);
    await openProject(app, manager, 'Stages');

    await tap(/^Walls/);
    await tap('Edit stage');
    await pick('Order', 'After Floors');
    await tap('Save');
    await holds(names, ['Floors', 'Walls', 'Roof']);
    await seeNo('Save');
    await tap('Delete stage');
    await answerDialog('Delete');
    await seeNo('Walls');

    await tap('New stage');
    await type('Stage name', 'Site setup');
    await pick('Order', 'First');
    await type('Contract value', '0');
    await type('Budget', '0');
    await tap('Save');
    await holds(names, ['Site setup', 'Floors', 'Roof']);
  });

  test('finalizing asks first, and the owner’s reopening stays at 100% and is in the log', async () => {
    const { owner, stages } = await buildFirm(app.url);
    const stage = () => owner.get(`/stages/${stages[0].id}`);
    await openProject(app, owner, 'Stages');
    await tap(/^Foundations/);
    await tap('Finalize');
    await see('Finalize “Foundations”?');
    await tap('Close');
    expect(await stage()).toMatchObject({ status: 'open', progressPct: 0 });

    await tap('Finalize');
    await tap('Finalize');
    await tap('Reopen');
    await tap('Reopen at 100%');
    await see('Edit stage');
    expect(await stage()).toMatchObject({ status: 'open', progressPct: 100 });
    await seeNo('Reopen at 100%');
    await tap('Close');
    await tap('Log of changes');
    await see('Olga Owner reopened the stage “Foundations”.');
  });

  test('a stage finalized by mistake goes back to its reported progress', async () => {
    const { owner, worker, stages, report } = await buildFirm(app.url);
    await worker.post('/reports', report({ progress: [{ stageId: stages[0].id, newPct: 20 }] }));
    await openProject(app, owner, 'Stages');
    await tap(/^Foundations/);
    await tap('Finalize');
    await see('It stands at 20%. Finalizing counts the remaining €8,000.00 as work done.');
    await tap('Finalize');
    await tap('Reopen');
    await tap('Reopen as a mistake');
    await holds(() => owner.get(`/stages/${stages[0].id}`), { status: 'open', productionValue: '2000.00' });
  });

  test('editing a contract value that has progress says how past months will change', async () => {
    const { manager, worker, stages, report } = await buildFirm(app.url);
    for (const [date, newPct] of [
      ['2025-11-20', 20],
      ['2025-12-10', 50],
    ])
      await worker.post('/reports', report({ date, progress: [{ stageId: stages[0].id, newPct }] }));
    await openProject(app, manager, 'Stages');
    await tap(/^Foundations/);
    await tap('Edit stage');
    await seeNo(/past months/);
    await type('Contract value', '20,000');
    await see(/Changes past months, as listed below$/);
    await see(/^This also changes past months/);
    for (const words of ['Nov 2025', '€2,000.00 → €4,000.00', 'Dec 2025', '€3,000.00 → €6,000.00'])
      await see(words);
    await tap('Save');
    await seeNo('Save');
    await tap('Close');

    await tap('Project details');
    await tap('Edit project');
    await type('Contract value', '110,000');
    await see(/^Past months stay as they are/);
  });

  test('a manager is told beforehand that a project with others’ records is the owner’s to delete', async () => {
    const { manager, worker, report } = await buildFirm(app.url);
    await worker.post('/reports', report());
    await openProject(app, manager, 'Stages');
    await tap('Project details');
    await tap('Delete project');
    await see(/so only the owner can delete it\. You can archive it/);
    await seeNo('Delete for good');
  });
});

describe('the list of projects', () => {
  async function openList(person) {
    await app.open(person);
    await tap('Projects', 'tab');
  }

  test('says when all are archived, and shows one that is made while the archive is chosen', async () => {
    const owner = await foundCompany(app.url);
    await addSite(owner, { status: 'archived' });
    await openList(owner);
    await see('All your projects are archived.');
    await seeNo(/^Create a project/);
    await tap('Show them');
    await see('Mill Lane');

    await tap('New project');
    await type('Project name', 'Quay Street');
    await type('Contract value', '0');
    await type('Budget', '0');
    await tap('Save');
    await tap('Back');
    await screen.findByRole('button', { name: /^Quay Street/ });
    await screen.findByRole('checkbox', { name: 'Archived (1)', checked: false });
  });

  test('finds names however they are typed, and keeps its search box when the last project goes', async () => {
    const owner = await foundCompany(app.url);
    const name = 'O’Hara, Łódź: gros Œuvre';
    await addSite(owner, { name });
    await openList(owner);
    await type('Search projects', "oeuvre lodz o'hara");
    await tap(/^O’Hara/);
    await tap('Project details');
    await tap('Delete project');
    await type('Project name', name);
    await tap('Delete for good');
    await see('Nothing matches.');
    await tap('Clear');
    await see(/^Create a project/);
  });
});

describe('invoices', () => {
  async function firmAt40Percent() {
    const firm = await buildFirm(app.url);
    const progress = [{ stageId: firm.stages[0].id, newPct: 40 }];
    await firm.worker.post('/reports', firm.report({ progress }));
    return { ...firm, invoices: () => firm.owner.all('/invoices') };
  }

  test('an invoice stops at the unbilled work, which does not count the invoice itself', async () => {
    const { manager, invoices } = await firmAt40Percent();
    await openProject(app, manager, 'Invoices');
    await see('Bill each stage as its work gets done.');
    await tap('New invoice');
    await screen.findByDisplayValue('INV-0001');
    await pick('Stage', 'Foundations');
    await type('Amount', '4000.01');
    await tap('Sent', 'radio');
    await tap('Save');
    await see(/^At most €4,000\.00 is allowed: that is the work done/);
    await type('Amount', '3000');
    await tap('Save');

    await tap(/^INV-0001/);
    await tap('Edit invoice');
    await see('Billed €3,000.00 · unbilled €1,000.00');
    await type('Amount', '4000');
    await tap('Save');
    await holds(invoices, [{ number: 'INV-0001', amount: '4000.00', status: 'sent' }]);
    await tap('Delete invoice');
    await answerDialog('Delete');
    await see('Bill each stage as its work gets done.');
  });

  test('a colleague’s overbilled invoice can be shared and marked paid, not edited, and a draft can’t follow it', async () => {
    const { owner, manager, invoice, invoices } = await firmAt40Percent();
    const { id } = await owner.post('/invoices', invoice({ number: 'A1', amount: 4500 }));
    await owner.post('/invoices', invoice({ number: 'A2', status: 'draft' }));
    await openProject(app, manager, 'Invoices');
    await see('Overbilled');

    await tap(/^A1/);
    File.downloadFileAsync = jest.fn(async (_url, target) => target);
    await tap('Share PDF');
    await holds(
      () => shareAsync.mock.calls,
      [[expect.stringMatching(/Invoice A1\.pdf$/), { mimeType: 'application/pdf' }]],
    );
    expect(File.downloadFileAsync.mock.lastCall[0]).toBe(`${app.url}/invoices/${id}/pdf?locale=en-US`);
    await tap('Paid', 'radio');
    await screen.findByRole('radio', { name: 'Paid', checked: true });
    expect(screen.queryByText('Edit invoice')).toBeNull();
    await tap('Close');
    await tap(/^A2/);
    await tap('Sent', 'radio');
    await see(/^At most €0\.00 is allowed/);
    expect(await invoices()).toMatchObject([{ status: 'draft' }, { status: 'paid' }]);
  });
});

describe('the team', () => {
  async function openTeam(person) {
    await app.open(person);
    await tap('Settings', 'tab');
    await tap(/^Team/);
  }

  test('the owner invites once despite a lost answer, copies and revokes; a manager sees no code', async () => {
    const { owner, manager } = await buildFirm(app.url);
    const open = () => owner.all('/invites?status=open');
    await openTeam(owner);
    await tap('Invite someone');
    await type('Email', 'ana@example.test');
    await app.setFault({ dropAnswer: true, only: 'POST /invites', times: 1 });
    await tap('Create code');
    await see(/This needs a connection/);
    await tap('Create code');
    await see('Invite code');
    await tap('Copy code');
    const invites = await open();
    expect(invites).toMatchObject([{ role: 'field', code: setStringAsync.mock.lastCall[0] }]);

    await openTeam(manager);
    await see('ana@example.test');
    for (const hidden of [invites[0].code, 'Invite someone']) expect(screen.queryByText(hidden)).toBeNull();

    await openTeam(owner);
    await tap('Revoke');
    await answerDialog('Revoke');
    await seeNo('ana@example.test');
    await tap(/^Will Worker/);
    await tap('Manager', 'radio');
    await tap('Save');
    await holds(() => owner.all('/members'), [{ role: 'owner' }, { role: 'manager' }, { role: 'manager' }]);
  });

  test('quick ticks on a project’s Team tab are all saved, and a failed one is taken back', async () => {
    const { owner, project } = await buildFirm(app.url);
    const ana = await hire(owner, 'field', { displayName: 'Ana' });
    await openProject(app, owner, 'Team');
    await screen.findByRole('checkbox', { name: 'Will Worker', checked: true });

    await app.setFault({ delayMs: 300, only: 'PATCH /projects' });
    await tap('Ana', 'checkbox');
    await tap('Will Worker', 'checkbox');
    await holds(() => owner.get(`/projects/${project.id}`), { assignedUserIds: [ana.user.id] });

    await app.setFault({ offline: true, only: 'PATCH /projects' });
    await tap('Ana', 'checkbox');
    await see(/This needs a connection/);
    await screen.findByRole('checkbox', { name: 'Ana', checked: true });
  });
});

describe('notifications', () => {
  const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
  const titles = () => shown().map(({ title }) => title);
  const tapOn = (content) => ({ notification: { request: { content } } });
  const bringToFront = () =>
    act(async () => {
      for (const state of ['background', 'active']) {
        for (const [event, listener] of AppState.addEventListener.mock.calls)
          if (event === 'change') listener(state);
      }
    });

  async function listenAs(person) {
    await app.open(person);
    await waitFor(() => expect(keychain.has(`notified.${person.user.id}`)).toBe(true));
  }

  async function alertedOf(expected) {
    await bringToFront();
    await holds(titles, expected);
  }

  beforeEach(() => Notifications.scheduleNotificationAsync.mockClear());

  test('each of the four events is shown once, also across a restart, and none from before the sign-in', async () => {
    const firm = await buildFirm(app.url);
    const { owner, manager, worker } = firm;
    await listenAs(owner);
    await holds(() => owner.get('/me'), { user: { pushToken: expect.stringMatching(/^local:/) } });

    await worker.post('/reports', firm.report());
    await manager.post('/expenses', firm.expense({ amount: 6400 }));
    const first = ['Report submitted', '80% of the budget spent'];
    await alertedOf(first);

    await app.open(null);
    await manager.post(`/stages/${firm.stages[1].id}/finalize`, {});
    await hire(owner, 'field');
    await listenAs(owner);
    await alertedOf([...first, 'Stage finalized', 'Member joined']);

    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () => listener(tapOn(shown()[2])));
    await see(/^Finalized on .* It is locked/);

    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(shown()[3]));
    await listenAs(owner);
    await see('Open invites');
    await holds(() => owner.get('/notifications'), { unread: 4 });
    expect(shown()).toHaveLength(4);
  });

  test('a worker’s notification outlives its project, and says that the stage is gone', async () => {
    const { owner, worker, project, stages } = await buildFirm(app.url);
    await owner.post(`/stages/${stages[0].id}/finalize`, {});
    await owner.delete(`/projects/${project.id}?confirmName=Mill Lane`);
    await app.open(worker);
    await tap('Notifications, 1', 'tab');
    await tap(/Olga Owner finalized/);
    await see(/^This is no longer there/);
  });

  test('many that came while the app was closed make one alert', async () => {
    const { owner, worker, report } = await buildFirm(app.url);
    await listenAs(owner);
    await app.open(null);
    for (let sent = 0; sent < 5; sent += 1) await worker.post('/reports', report());
    await listenAs(owner);
    await holds(shown, [{ body: 'Several new notifications are waiting.' }]);
  });

  test('the feed works with alerts denied: it counts the unread, opens a record or says that it is gone', async () => {
    const { owner, manager, worker, report } = await buildFirm(app.url);
    await worker.post('/reports', report({ notes: 'Scaffold is up' }));
    await owner.delete(`/members/${manager.memberId}`);
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await app.open(owner);

    await tap('Notifications, 3', 'tab');
    await tap(/Max Manager joined/);
    await see(/^This is no longer there/);
    await tap('Back');
    await tap(/Will Worker reported/);
    await see('Scaffold is up');
    await tap('Back');
    await screen.findByRole('tab', { name: 'Notifications, 1' });
    await tap('Mark all as read');
    await screen.findByRole('tab', { name: 'Notifications' });
    expect((await owner.get('/me')).user.pushToken).toBeNull();
  });
});
