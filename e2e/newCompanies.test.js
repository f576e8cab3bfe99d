/** Onboarding on a server that takes only its first company. */
import { expect, test } from '@jest/globals';
import { see, setUpProduct, signUp, tap, text, type } from './support/index.js';

const product = setUpProduct({ NEW_COMPANIES: 'first' });
const REFUSAL = /Ask the owner for an invite.*NEW_COMPANIES/;

test('the first person founds the company, and the next is sent for an invite before any form', async () => {
  const founder = await product.open(await signUp(product.url));
  await tap(founder, /^Create a company/);
  await type(founder, 'Company name', 'First Builders');
  await tap(founder, 'Create company');
  await founder.getByRole('tab', { name: 'Dashboard' }).waitFor();

  const late = await product.open(await signUp(product.url));
  await see(late, REFUSAL);
  await see(late, 'Accept an invite');
  expect(await text(late, 'Create a company').count()).toBe(0);
  await late.goto(`${product.url}/app/start/company`);
  await see(late, 'Your company');
  await see(late, REFUSAL);
  expect(await late.getByRole('textbox').count()).toBe(0);
});
