/** For tests of the banners that stand for push alerts in a browser. */
import { text } from './actions.js';

export const banner = (page, words) => text(page.getByRole('alert'), words);

/** Opens the app and waits until it has read the feed, so that what happens next is news to it. */
export async function openListening(product, person, path) {
  const page = await product.open(person, { path });
  await page.waitForFunction((key) => localStorage.getItem(key), `notified.${person.user.id}`);
  return page;
}
