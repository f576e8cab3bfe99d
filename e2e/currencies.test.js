/** Each currency from the keyboard to the dashboard, and a change of language. */
import { expect, test } from '@jest/globals';
import { plain } from '../rules/test/support/locales.js';
import {
  addSite,
  eventually,
  foundCompany,
  pick,
  see,
  setUpProduct,
  sheetsClosed,
  tap,
  type,
} from './support/index.js';

const product = setUpProduct();

const WORDS = {
  en: { add: 'Add expense', amount: 'Amount', save: 'Save' },
  ro: { add: 'Adaugă cheltuială', amount: 'Sumă', save: 'Salvează' },
  es: { add: 'Añadir gasto', amount: 'Importe', save: 'Guardar' },
  fr: { add: 'Ajouter une dépense', amount: 'Montant', save: 'Enregistrer' },
  de: { add: 'Ausgabe erfassen', amount: 'Betrag', save: 'Speichern' },
};

const expectOnCard = (page, card, amount) =>
  eventually(async () => {
    const shown = page.getByTestId(card).filter({ visible: true }).first();
    expect(plain(await shown.innerText()).split('\n')).toContain(amount);
  });

async function openFirm(currency) {
  const owner = await foundCompany(product.url, { currency });
  return { owner, ...(await addSite(owner, { stages: [{ name: 'Walls' }] })) };
}

test.each([
  ['USD', 'es-MX', 'US$1,234', '1234.00', 'USD 1,234.00'],
  ['EUR', 'de-DE', '1.234,-', '1234.00', '1.234,00 €'],
  ['GBP', 'en-GB', '£1,234.5', '1234.50', '£1,234.50'],
  ['RON', 'ro-RO', '1.234,56 lei', '1234.56', '1.234,56 RON'],
  ['CAD', 'fr-CA', '1 234,56 $', '1234.56', '1 234,56 $'],
  ['AUD', 'en-US', '123,00 aud', '123.00', 'A$123.00'],
])(
  '%s typed in %s as %s is stored as %s and reaches the cards as %s',
  async (currency, locale, typed, stored, shown) => {
    const { owner, project } = await openFirm(currency);
    const words = WORDS[locale.slice(0, 2)];
    const page = await product.open(owner, { locale, path: `projects/${project.id}/expenses` });
    await tap(page, words.add);
    await page.getByLabel(words.amount, { exact: true }).pressSequentially(typed);
    await see(page, new RegExp(`^= ${shown.replace(/[$.]/g, '\\$&').replaceAll(' ', '\\s')}`));
    await tap(page, words.save);
    await sheetsClosed(page);
    expect(await owner.all(`/expenses?projectId=${project.id}`)).toMatchObject([{ amount: stored }]);

    await page.goto(`${product.url}/app/dashboard`);
    await expectOnCard(page, 'expenses', shown);
    await expectOnCard(page, 'netProfit', `-${shown}`);
  },
);

test('an ambiguous amount is not saved until it is written clearly', async () => {
  const { owner, project } = await openFirm('USD');
  const page = await product.open(owner, { path: `projects/${project.id}/expenses` });
  await tap(page, 'Add expense');
  await type(page, 'Amount', '1.500');
  await tap(page, 'Save');
  await see(page, /Write 1500 for \$1,500.00, or 1.50 for \$1.50/);
  await type(page, 'Amount', '1500');
  await tap(page, 'Save');
  await sheetsClosed(page);
  expect(await owner.all(`/expenses?projectId=${project.id}`)).toMatchObject([{ amount: '1500.00' }]);
});

test('check 12: switching to Romanian changes every label, and amounts follow the locale', async () => {
  const { owner, expense } = await openFirm('EUR');
  await owner.post('/expenses', expense({ amount: '1234.56' }));
  const page = await product.open(owner);
  await expectOnCard(page, 'expenses', '€1,234.56');
  const lines = async () =>
    (await page.locator('body').innerText()).split('\n').filter((line) => /[a-z]{4}/.test(line));
  const english = await lines();

  await tap(page, 'Settings', 'tab');
  await see(page, 'Sign out');
  english.push(...(await lines()));
  await pick(page, 'Language', 'Română');
  await see(page, 'Ieși din cont');
  const romanian = await lines();
  await tap(page, 'Panou', 'tab');
  await expectOnCard(page, 'expenses', '1.234,56 EUR');
  romanian.push(...(await lines()));

  // What is left is people's own names, and words that both languages share.
  const sameInBoth =
    /Olga Owner|Test Builders|Mill Lane|@example\.test|^Server: |^Euro \(EUR\)$|^(Profit|Total)$/;
  expect(english).toContain('Production value');
  expect(romanian.filter((line) => english.includes(line) && !sameInBoth.test(line))).toEqual([]);

  await page.reload();
  await see(page, 'Valoarea producției');
});
