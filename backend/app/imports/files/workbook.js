/** Reads an XLSX workbook, having first made sure that it unpacks to a size that the server can afford. */
import { buffer } from 'node:stream/consumers';

import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import yauzl from 'yauzl';

import { LIMITS } from '#rules';

import { Refusal } from '../../http/answers.js';
import { UNCALCULATED } from '../meaning/figures.js';

const NEEDED = /^xl\/(?!drawings|charts|theme|pivot|externalLinks|calcChain|comments).*\.(xml|rels)$/;
const MOST_PARTS = 5000;

/** The reader gives an error, and a formula that was never worked out, as an empty cell. That would drop an amount unseen. */
function withFaultsAsText(xml) {
  const marked = xml
    .toString('latin1')
    .replaceAll(' t="e"', ' t="str"')
    .replace(
      /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f\b[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g,
      `<c $1 t="str"><v>${UNCALCULATED}</v></c>`,
    );
  return Buffer.from(marked, 'latin1');
}

/** yauzl stops at once when a part turns out larger than its entry says. */
async function partsOf(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = [];
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    if (entry.isEncrypted()) throw new Refusal('sheet_protected');
    if (NEEDED.test(entry.fileName)) size += entries[entries.push(entry) - 1].uncompressedSize;
    if (size > LIMITS.unpackedSheetBytes || zip.entryCount > MOST_PARTS) throw new Refusal('sheet_too_large');
  }
  const parts = {};
  for (const entry of entries) {
    const xml = await buffer(await zip.openReadStreamPromise(entry));
    parts[entry.fileName] = entry.fileName.includes('worksheets/') ? withFaultsAsText(xml) : xml;
  }
  return parts;
}

export async function sheetsOfWorkbook(bytes) {
  try {
    const sheets = await readWorkbook(zipSync(await partsOf(bytes), { level: 0 }), { trim: false });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('sheet_unreadable');
  }
}
