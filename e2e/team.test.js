/** Joining, changing roles and leaving, and the alerts that tell of what happens. */
import { expect, test } from '@jest/globals';
import { banner, openListening } from './support/alerts.js';
import { buildFirm, eventually, see, seeNo, setUpProduct, signUp, tap, text, type } from './support/index.js';

const product = setUpProduct();

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function enterCode(displayName, code) {
  const person = await signUp(product.url, { displayName });
  const page = await product.open(person);
  await text(page, 'Accept an invite').click();
  await page.getByRole('textbox').first().fill(code);
  await tap(page, 'Join company');
  return { person, page };
}

test('check 9: an invite code lets one person join in its role, and managers are told', async () => {
  const { owner, manager } = await buildFirm(product.url);
  const [page, managersPage] = await Promise.all([
    openListening(product, owner, 'settings'),
    openListening(product, manager, 'projects'),
  ]);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await text(page, 'Team').click();
  await tap(page, 'Invite someone');
  await type(page, 'Email', ' Nora@Example.test ');
  await tap(page, 'Manager', 'radio');
  await tap(page, 'Create code');
  await see(page, /^Pass this code on to nora@example\.test\./);
  await tap(page, 'Copy code');
  await banner(page, 'The code is copied.').waitFor();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await see(page.getByRole('dialog'), code);
  await tap(page, 'Close');

  const nora = await enterCode('Nora Newcomer', code);
  await banner(managersPage, 'Nora Newcomer joined the team (Manager).').click();
  await see(managersPage, 'Members');
  await see(managersPage, 'Nora Newcomer');
  await nora.page.getByRole('heading', { name: 'Projects' }).waitFor();
  expect((await nora.person.get('/me')).role).toBe('manager');
  await see(page, 'Nora Newcomer');
  await seeNo(page, code);

  const late = await enterCode('Larry Late', code);
  await see(late.page, /This code is wrong, used or expired/);
  expect((await late.person.get('/me')).company).toBeNull();
});

test('a change of role, an assignment and a removal each reach an open app', async () => {
  const { owner, manager, project } = await buildFirm(product.url);
  const [page, memberPage] = await Promise.all([
    product.open(owner, { path: 'team' }),
    product.open(manager, { path: 'projects' }),
  ]);
  await tab(memberPage, 'Dashboard').waitFor();
  await text(page, 'Max Manager').click();
  await tap(page, 'Field worker', 'radio');
  await tap(page, 'Save');
  await tab(memberPage, 'Dashboard').waitFor({ state: 'detached' });
  await tab(memberPage, 'Projects').click();
  await see(memberPage, 'Ask your manager to assign you to a project.');

  await page.goto(`${product.url}/app/projects/${project.id}/team`);
  await tap(page, 'Max Manager', 'checkbox');
  await memberPage.getByRole('button', { name: /^Mill Lane/ }).waitFor();

  await page.goto(`${product.url}/app/team`);
  await text(page, 'Max Manager').click();
  await tap(page, 'Remove from the company');
  await tap(page, 'Remove');
  await see(memberPage, /You are not in a company yet/);
  await seeNo(page, 'Max Manager');
});

test('alerts that come together are shown in turn, and not again after a reload', async () => {
  const firm = await buildFirm(product.url, { budget: 8000 });
  const page = await openListening(product, firm.owner, 'notifications');
  await firm.manager.post('/expenses', firm.expense({ amount: 8000 }));

  const shown = [await banner(page, /Mill Lane/).innerText()];
  await tap(page, 'Dismiss');
  shown.push(await banner(page, /Mill Lane/).innerText());
  expect(shown.sort()).toEqual(['Mill Lane', '“Foundations” at Mill Lane']);

  await page.reload();
  await tab(page, 'Notifications, 4').waitFor();
  await firm.worker.post('/reports', firm.report());
  expect(await banner(page, /Mill Lane/).innerText()).toBe('Will Worker reported from Mill Lane.');
});

test('with no socket, coming back to the app brings the alert and the new figures', async () => {
  const firm = await buildFirm(product.url);
  const page = await openListening(product, firm.owner, `projects/${firm.project.id}/stages`);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await see(page, 'Foundations');

  await firm.worker.post('/reports', firm.report({ progress: [{ stageId: firm.stages[0].id, newPct: 35 }] }));
  await eventually(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
    expect(await banner(page, 'Report submitted').count()).toBe(1);
  });
  await see(page, '35%');
});
