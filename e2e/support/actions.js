/** What a person does on a page. `scope` is a page or a locator; each waits until it can be done. */
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const shown = (locator) => locator.filter({ visible: true });

/** A string must be the whole text; a pattern may match part of it. */
export const text = (scope, words) => shown(scope.getByText(words, { exact: true }));

export const see = (scope, words) => text(scope, words).first().waitFor();
export const seeNo = (scope, words) => text(scope, words).first().waitFor({ state: 'hidden' });

/** Taps the last match, which is the one in the topmost sheet. */
export const tap = (scope, name, role = 'button') =>
  scope.getByRole(role, { name, exact: true }).last().click();

export const type = (scope, label, typed) =>
  shown(scope.getByLabel(label, { exact: true }))
    .last()
    .fill(typed);

/** Opens a picker field and chooses one of its options. */
export async function pick(page, label, option) {
  await tap(page, new RegExp(`^${label}(:|$)`));
  await tap(page, option, 'radio');
}

/** Waits until no sheet is open, as after a save. */
export const sheetsClosed = (page) => page.getByRole('dialog').first().waitFor({ state: 'hidden' });

/** Repeats an assertion until it holds. */
export async function eventually(assertion, tries = 200) {
  try {
    return await assertion();
  } catch (error) {
    if (tries === 1) throw error;
    await sleep(100);
    return eventually(assertion, tries - 1);
  }
}

/** Saves a picture of the page in e2e/screenshots, which git ignores. */
export async function screenshot(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: fileURLToPath(new URL(`../screenshots/${name}.png`, import.meta.url)) });
}
