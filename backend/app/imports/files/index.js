/** From a file's bytes to its sheets, each `{ name, rows }`. A cell is text, a number, a Date or null. */
import { Refusal } from '../../http/answers.js';
import { sheetOfText } from './text.js';
import { sheetsOfWorkbook } from './workbook.js';

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;

/** A workbook with a password is kept in the same container as an .xls, in a stream of this name. */
const ENCRYPTED = Buffer.from('EncryptedPackage', 'utf16le');

export async function sheetsOf(bytes, options) {
  if (startsWith(bytes, 'd0cf11e0'))
    throw new Refusal(bytes.includes(ENCRYPTED) ? 'sheet_protected' : 'sheet_xls');
  if (bytes.subarray(0, 1024).includes('%PDF-')) throw new Refusal('sheet_pdf');
  return startsWith(bytes, '504b') ? sheetsOfWorkbook(bytes) : [sheetOfText(bytes, options)];
}
