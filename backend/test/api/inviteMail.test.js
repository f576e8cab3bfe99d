/** The mail that carries an invite, and where its link leads. */
import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { SMTPServer } from 'smtp-server';

import { codeInInviteLink, LANGUAGES, LIMITS } from '#rules';

import { readSettings } from '../../app/settings.js';
import { inviteMail } from '../../app/team/inviteMailing.js';
import { foundCompany, hire, signUp } from '../support/index.js';
import { expectRefusal, listen, serverForTests } from '../support/suite.js';

const FORGED = { host: 'evil.test', 'x-forwarded-host': 'evil.test', origin: 'https://evil.test' };
const newAddress = (name = '') => `${name}${randomUUID()}@example.test`;
const invite = (owner, fields, headers) =>
  owner.post('/invites', { email: newAddress(), role: 'field', ...fields }, headers);

const inbox = [];
let beforeTaking;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No mailbox') : null),
  async onData(stream, { envelope }, done) {
    const message = (await text(stream)).replaceAll('=\r\n', '');
    await beforeTaking;
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address).join(), message });
    done();
  },
});
const mailsTo = ({ email }) => inbox.filter(({ to }) => to === email).map(({ message }) => message);
const linkMailed = (sent) => /^http\S+/m.exec(mailsTo(sent)[0])?.[0];

beforeAll(() => new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve)));
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

function serverWithMail(settings) {
  const env = { LOG_LEVEL: 'silent', ...settings };
  beforeAll(() => {
    env.SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  });
  return serverForTests({ env });
}

describe('with PUBLIC_URL', () => {
  const server = serverWithMail({ PUBLIC_URL: 'https://sites.example.test/app/' });

  test('the mail and the owner get a link there, whatever the request says', async () => {
    const owner = await foundCompany(server.url, { name: 'Pop\r\nBcc: spy@example.test' });
    const manager = await hire(owner, 'manager');
    const sent = await invite(owner, { serverUrl: 'https://evil.test' }, FORGED);
    const link = `https://sites.example.test/app/join#${sent.code}`;
    expect(sent).toMatchObject({ mailStatus: 'sent', link });
    expect(linkMailed(sent)).toBe(link);
    expect(codeInInviteLink(`${link.toLowerCase()}).`)).toBe(sent.code);
    expect(mailsTo(sent)[0]).toContain('Olga Owner invites you to join Pop Bcc: spy@example.test');
    expect(JSON.stringify(await manager.all('/invites'))).not.toContain(sent.code);
  });

  test('an invite that is sent again is mailed once', async () => {
    const owner = await foundCompany(server.url);
    const fields = { id: randomUUID(), email: newAddress() };
    await Promise.all([invite(owner, fields), invite(owner, fields)]);
    await invite(owner, fields);
    expect(mailsTo(fields)).toHaveLength(1);
  });

  test('the mail is in its reader’s language, or else in the owner’s', async () => {
    const owner = await foundCompany(server.url, { language: 'de' });
    const { email } = await signUp(server.url, { language: 'es' });
    expect(mailsTo(await invite(owner))[0]).toContain('Ihr Einladungscode');
    expect(mailsTo(await invite(owner, { email }))[0]).toContain('Abre este enlace');
  });

  test('a mail that fails leaves the invite good, and the owner is told', async () => {
    const sent = await invite(await foundCompany(server.url), { email: newAddress('bounce') });
    expect(sent).toMatchObject({ status: 'open', mailStatus: 'failed' });
    expect(await (await signUp(server.url)).post('/invites/accept', sent)).toMatchObject({ role: 'field' });
  });

  test('a slow mail server does not hold the answer, and the owner hears when it is done', async () => {
    const owner = await foundCompany(server.url);
    let take;
    beforeTaking = new Promise((resolve) => (take = resolve));
    expect(await invite(owner)).toMatchObject({ mailStatus: 'sending' });
    const hint = (await listen(owner)).next();
    take();
    await hint;
    expect(await owner.all('/invites')).toMatchObject([{ mailStatus: 'sent' }]);
  });

  test('past a day’s limit, invites are made but not mailed', async () => {
    const owner = await foundCompany(server.url);
    const { id } = await invite(owner);
    const row = await server.db.selectFrom('invites').selectAll().where('id', '=', id).executeTakeFirst();
    const copy = () => ({ ...row, id: randomUUID(), code: randomUUID() });
    await server.db
      .insertInto('invites')
      .values(Array.from({ length: LIMITS.inviteMailsPerDay - 1 }, copy))
      .execute();
    const sent = await invite(owner);
    expect(sent).toMatchObject({ status: 'open', mailStatus: null });
    expect(mailsTo(sent)).toEqual([]);
  });
});

describe('with no PUBLIC_URL', () => {
  const server = serverWithMail();
  let owner;
  beforeAll(async () => {
    owner = await foundCompany(server.url);
  });

  test('no header can point the link elsewhere', async () => {
    const forged = await invite(owner, {}, FORGED);
    expect(mailsTo(forged)[0]).toContain(forged.code);
    expect(linkMailed(forged)).toBeUndefined();
    const direct = await invite(owner);
    expect(linkMailed(direct)).toBe(`${server.url}/app/join#${direct.code}`);
  });

  test('the link leads where the owner’s app says, while the server holds no other company', async () => {
    const serverUrl = 'https://sites.example.test';
    const sent = await invite(owner, { serverUrl }, FORGED);
    expect(linkMailed(sent)).toBe(`${serverUrl}/app/join#${sent.code}`);
    await expectRefusal(invite(owner, { serverUrl: `${serverUrl}/\nCall us` }), 422, 'invalid');

    const stranger = await foundCompany(server.url);
    expect(linkMailed(await invite(stranger, { serverUrl: 'https://evil.test' }, FORGED))).toBeUndefined();
  });
});

describe('with no mail server', () => {
  const server = serverForTests();

  test('an invite says that it was not mailed', async () => {
    expect(await invite(await foundCompany(server.url))).toMatchObject({ mailStatus: null });
  });
});

test.each(LANGUAGES)('the mail in %s has all its parts', (language) => {
  const facts = {
    inviter: 'Olga',
    company: 'Pop SRL',
    link: 'https://a.test/app/join#ACDEFG',
    code: 'ACDEFG',
  };
  const mail = inviteMail(facts, language);
  expect(mail.subject).toMatch(/Olga.*Pop SRL/);
  expect(mail.text).toMatch(/:\nhttps:\/\/a\.test\/app\/join#ACDEFG\n\n.+:\nACDEFG\n\n.*7/);
});

test.each(['sites.example.test', 'https://', 'https://example.test/sites'])(
  'PUBLIC_URL=%s stops the start',
  (PUBLIC_URL) => {
    expect(() => readSettings({ PUBLIC_URL })).toThrow(/^PUBLIC_URL must/);
  },
);
