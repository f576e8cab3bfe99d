/** The ways in, and the settings, as a new user meets them. */
import { expect, test } from '@jest/globals';
import { clientFor } from '../backend/test/support/client.js';
import {
  eventually,
  foundCompany,
  mailedCode,
  pick,
  see,
  setUpProduct,
  sheetsClosed,
  tap,
  type,
} from './support/index.js';

const product = setUpProduct();

test('check 1: a new company in EUR with 20% tax opens on €0.00 cards and the empty state', async () => {
  const page = await product.open();
  await tap(page, 'Sign up');
  await type(page, 'Your name', 'Olga Owner');
  await type(page, 'Email', 'first.owner@example.test');
  await type(page, 'Password', 'scaffold-and-mortar');
  await tap(page, 'Sign up');

  await tap(page, /^Create a company/);
  await type(page, 'Company name', 'Test Builders');
  await pick(page, 'Currency', 'Euro (EUR)');
  await see(page, '€12,345.67');
  await type(page, 'Employer tax', '20');
  await tap(page, 'Create company');

  await see(page, 'Create your first project.');
  for (const card of ['netProfit', 'productionValue', 'expenses']) await see(page.getByTestId(card), '€0.00');
  await tap(page, 'Settings', 'tab');
  await see(page, '20%');
});

test('an email code signs in, and replaces a forgotten password', async () => {
  const { email } = await foundCompany(product.url);
  const page = await product.open(null, { path: 'sign-in' });
  await type(page, 'Email', email);
  await tap(page, 'Forgot password?');
  await tap(page, 'Send code');
  await see(page, /This server sends no email/);
  const code = await mailedCode(product.dataDir, email);
  await page.reload();
  await see(page, /The code for/);

  await page.keyboard.type(code.slice(0, 5) + ((Number(code[5]) + 1) % 10));
  await page.keyboard.press('Enter');
  await see(page, /This code is wrong/);
  await page.getByLabel('Code, 6 of 6').click();
  for (const key of ['End', 'Backspace', 'Backspace']) await page.keyboard.press(key);
  await page.keyboard.type(code.slice(4));
  await tap(page, 'Sign in');

  await see(page, /its password has been cleared/);
  await tap(page, 'Yes, it is mine');
  await type(page, 'New password', 'a new one to remember');
  await tap(page, 'Save');
  await sheetsClosed(page);
  const signIn = await clientFor(product.url).send('POST', '/auth/login', {
    email,
    password: 'a new one to remember',
  });
  expect(signIn.status).toBe(200);
});

test('a language chosen on the welcome page is kept by the account that signs in', async () => {
  const owner = await foundCompany(product.url);
  const page = await product.open();
  await pick(page, 'Language', 'Français');
  await tap(page, 'Se connecter');
  await type(page, 'E-mail', owner.email);
  await type(page, 'Mot de passe', owner.password);
  await page.keyboard.press('Enter');
  await see(page, 'Production réalisée');
  await eventually(async () => expect((await owner.get('/me')).user.language).toBe('fr'));
});
