/** Reads CSV and pasted cells. */
import { isUtf8 } from 'node:buffer';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';

import { LIMITS } from '#rules';

import { Refusal } from '../../http/answers.js';
import { headerStrength, ROWS_SEARCHED } from '../meaning/headers.js';

const SEPARATORS = ['\t', ';', '|', ','];
const NO_TEXT = /[^\P{Cc}\t\n\r\f]|^\s*<(\?xml|!doctype|html|table)/iu;
const DOS_END_MARK = '\u001a';

/** A byte order mark decides. Without one, what is no UTF-8 is in the code page of the reader's Windows. */
function decode(bytes, locale) {
  const codePage = locale.startsWith('ro') ? 'windows-1250' : 'windows-1252';
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : codePage);
}

/** Title rows and decimal commas mislead a count of fields, so the separator is the one that shows a header. */
function separatorOf(text, kind) {
  return maxBy(SEPARATORS, (delimiter) => {
    const { data } = Papa.parse(text, { delimiter, preview: ROWS_SEARCHED, skipEmptyLines: true });
    const splitsMost = data.filter((row) => row.length > 1).length * 2 >= data.length;
    return 2 * headerStrength(data, kind) + Number(splitsMost);
  });
}

/** A quote that opens by mistake swallows the rows up to the next one. */
const hasSwallowedRows = (row, delimiter) =>
  row.some((cell) => {
    const lines = cell.split('\n');
    const separators = (line) => line.split(delimiter).length - 1;
    return (
      lines.length > 1 &&
      delimiter !== ',' &&
      separators(cell) >= Math.max(2, row.length - 1) &&
      lines.every(separators)
    );
  });

export function sheetOfText(bytes, { kind, locale }) {
  const text = decode(bytes, locale).replace(/\r\n?/g, '\n').replace(DOS_END_MARK, '');
  if (NO_TEXT.test(text)) throw new Refusal('sheet_unreadable');
  const delimiter = separatorOf(text, kind);
  const parse = (options) =>
    Papa.parse(text, { delimiter, newline: '\n', preview: LIMITS.sheetRows + 1, ...options });

  const { data, errors } = parse();
  const brokenAt = errors[0]?.row ?? data.findIndex((row) => hasSwallowedRows(row, delimiter));
  if (brokenAt < 0) return { name: null, rows: data, delimiter };
  // The clipboard leaves inch and ditto marks as they are, and a cell holds no tab.
  if (delimiter === '\t') return { name: null, rows: parse({ fastMode: true }).data, delimiter };
  throw new Refusal('sheet_broken_quotes', { details: { line: brokenAt + 1 } });
}
