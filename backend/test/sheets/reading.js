/** Reads a file as the preview does, without a server or a process of its own. */
import { PREVIEW, toWire } from '#rules';

import { sheetsOf } from '../../app/imports/files/index.js';
import { previewOf } from '../../app/imports/meaning/index.js';

const CURRENCIES = { 'en-GB': 'GBP', 'en-US': 'USD', 'en-CA': 'CAD', 'en-AU': 'AUD', 'ro-RO': 'RON' };

export async function preview(content, kind, locale, choices = {}) {
  const options = { kind, locale, currency: CURRENCIES[locale] ?? 'EUR', today: '2027-01-06', choices };
  const sheets = await sheetsOf(Buffer.from(content), options);
  return toWire(PREVIEW, previewOf(sheets, options), { role: 'owner' });
}

/** Rows written as an indented block, with "|" between cells, as the clipboard holds them. */
export const pasted = (block) =>
  block
    .replace(/^\n|\s+$/g, '')
    .replace(/^ {4}/gm, '')
    .replaceAll('|', '\t');

export const codesOf = (list) => list.map(({ code }) => code);
