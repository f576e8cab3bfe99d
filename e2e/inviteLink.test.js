/** An invite's link, for a newcomer, for someone with an account and for someone who is signed in. */
import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { inviteLink } from '#rules';
import { buildFirm, PASSWORD, see, setUpProduct, signUp, tap, type } from './support/index.js';

const product = setUpProduct();

const openLink = (person, link) => product.open(person, { path: link.split('/app/')[1] });
const inProjects = (page) => page.getByRole('heading', { name: 'Projects' }).waitFor();

async function linkFor({ owner }, email) {
  const { code } = await owner.post('/invites', { email, role: 'field' });
  return inviteLink(product.url, code);
}

/** A share sheet that notes what it is given, and whether that happened while the tap was being handled. */
function addShareSheet() {
  navigator.share = async ({ text }) => {
    window.shared = { text, during: window.event?.type };
  };
}

test('a shared link takes a new worker to a synced report with no help from the office', async () => {
  const { owner, stages } = await buildFirm(product.url);
  const email = `${randomUUID()}@example.test`;
  const office = await product.open(owner, { path: 'team' });
  await office.evaluate(addShareSheet);
  await tap(office, 'Invite someone');
  await type(office, 'Email', email);
  await tap(office, 'Mill Lane', 'checkbox');
  await tap(office, 'Create code');
  await office.getByRole('img', { name: /^QR code/ }).waitFor();
  await tap(office, 'Share invite');
  const shared = await office.evaluate(() => window.shared);
  expect(shared.during).toBe('click');
  const [link, code] = /http\S+#(\w+)/.exec(shared.text);

  const site = await openLink(null, link);
  await see(site, `Invite code: ${code}`);
  await site.reload();
  await see(site, `Invite code: ${code}`);
  await type(site, 'Your name', 'Nora Newcomer');
  await type(site, 'Email', email);
  await type(site, 'Password', PASSWORD);
  await tap(site, 'Sign up');
  await inProjects(site);
  await tap(site, 'Report', 'tab');
  await type(site, 'Foundations: progress in percent', '30');
  await tap(site, 'Submit report');
  await see(site, 'Synced');
  expect(await owner.all('/reports')).toMatchObject([
    { authorName: 'Nora Newcomer', progress: [{ stageId: stages[0].id, newPct: 30 }] },
  ]);
});

test('someone with an account signs in, and is asked before joining', async () => {
  const [firm, person] = [await buildFirm(product.url), await signUp(product.url)];
  const page = await openLink(null, await linkFor(firm, person.email));
  await tap(page, 'I already have an account');
  await type(page, 'Email', person.email);
  await type(page, 'Password', PASSWORD);
  await tap(page, 'Sign in');
  await see(page, /^Your link has filled in the code/);
  await page.reload();
  await tap(page, 'Join company');
  await inProjects(page);
});

test('a member is told that the link is not for them, and once removed can use it or decline', async () => {
  const firm = await buildFirm(product.url);
  const link = await linkFor(firm, 'someone@example.test');
  const page = await openLink(firm.worker, link);
  await see(page, /^You are already in Test Builders/);

  await page.goto('about:blank');
  await firm.owner.delete(`/members/${firm.worker.memberId}`);
  await page.goto(link);
  await see(page, /^Your link has filled in the code/);
  await tap(page, 'Back');
  await see(page, 'Create a company');
  await page.goto(link);
  await tap(page, 'Join company');
  await inProjects(page);
});
