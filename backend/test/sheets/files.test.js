/** One sheet of stages and one of costs, in the forms in which people, Windows and spreadsheets save them. */
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { describe, expect, test } from '@jest/globals';
import { stringify } from 'csv-stringify/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';

import { LIMITS, utcDay } from '#rules';

import { codesOf, preview } from './reading.js';

const SHEETS = {
  stages: {
    rows: [
      ['Stage', 'Value', '% done'],
      ['Façade; "north", east', 1234567.5, 0.6],
      ['Roof\nand gutters', 2000, 1],
    ],
    read: [
      { name: 'Façade; "north", east', contractValue: '1234567.50', progressPct: 60 },
      { name: 'Roof and gutters', contractValue: '2000.00', progressPct: 100 },
    ],
  },
  costs: {
    rows: [
      ['Date', 'Supplier', 'Invoice no', 'Net'],
      [new Date('2026-03-14'), 'Müller; Söhne, KG', '007', 1250],
      [new Date('2026-04-02'), 'Yard', 'CN1', -80.5],
    ],
    read: [
      { date: '2026-03-14', supplier: 'Müller; Söhne, KG', invoiceNo: '007', amount: '1250.00' },
      { date: '2026-04-02', amount: '-80.50' },
    ],
  },
};

const mapCells = (rows, change) => rows.map((row) => row.map(change));
function textOf(rows, { number = String, day = utcDay, ...format } = {}) {
  const written = (cell) =>
    cell instanceof Date
      ? day(cell)
      : typeof cell === 'number' && Math.abs(cell) > 1
        ? number(cell)
        : String(cell);
  return stringify(mapCells(rows, written), { quoted_match: '\n', ...format });
}
const inLocale = (locale, options) => ({
  number: new Intl.NumberFormat(locale, { minimumFractionDigits: 2, ...options }).format,
  day: new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format,
});
const workbookOf = (...sheets) =>
  writeWorkbook(
    sheets.map((data, at) => ({ data, sheet: `Sheet ${at + 1}`, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
const EUROS = { style: 'currency', currency: 'EUR' };

const FORMS = {
  'plain CSV': (rows) => textOf(rows),
  'Excel’s CSV UTF-8': (rows) => textOf(rows, { bom: true, record_delimiter: 'windows' }),
  'Windows-1252 with semicolons': (rows) =>
    createSinglebyteEncoder('windows-1252')(textOf(rows, { delimiter: ';', ...inLocale('de-DE', EUROS) })),
  'Excel’s Unicode text': (rows) => utf16(textOf(rows, { delimiter: '\t', record_delimiter: 'windows' })),
  'big-endian UTF-16': (rows) => utf16(textOf(rows)).swap16(),
  'an old Mac’s line ends': (rows) => textOf(rows, { record_delimiter: 'mac' }),
  'a separator hint': (rows) => `sep=;\n${textOf(rows, { delimiter: ';' })}`,
  'bars, all quoted': (rows) => textOf(rows, { delimiter: '|', quoted: true }),
  'titles, empty rows and a footer': (rows) =>
    `Smith, Sons & Co; 2026\n\n${textOf([[''], ...rows].map((row) => ['', ...row, '']))},,,\nPrinted by Ann`,
  'American accounting': (rows) => textOf(rows, inLocale('en-US', { ...EUROS, currencySign: 'accounting' })),
  'French spaces': (rows) => textOf(rows, { delimiter: ';', ...inLocale('fr-FR', EUROS) }),
  'Swiss apostrophes': (rows) => textOf(rows, { delimiter: ';', ...inLocale('de-CH') }),
  'a workbook': (rows) => workbookOf(rows),
  'a workbook with a cover sheet and titles': (rows) =>
    workbookOf([['Offer'], ['Number', 12]], [['Mill Lane'], [], ...rows.map((row) => [null, ...row])]),
  'a workbook of text cells': (rows) =>
    workbookOf(mapCells(rows, (cell) => (cell instanceof Date ? utcDay(cell) : String(cell)))),
};

describe.each(Object.entries(SHEETS))('%s', (kind, { rows, read }) => {
  test.each(Object.entries(FORMS))('%s', async (_, save) => {
    expect(await preview(await save(rows), kind, 'en-IE')).toMatchObject({ rows: read, questions: [] });
  });
});

test('a Romanian Windows writes its own code page', async () => {
  const bytes = createSinglebyteEncoder('windows-1250')('Denumire;Valoare\nŞarpantă;1.200');
  expect((await preview(bytes, 'stages', 'ro-RO')).rows).toMatchObject([
    { name: 'Şarpantă', contractValue: '1200.00' },
  ]);
});

describe('a workbook', () => {
  const trade = (...amounts) => [
    ['Description', 'Qty', 'Rate', 'Amount'],
    ...amounts.map((amount) => ['Work', 1, amount, amount]),
  ];
  async function withCell(address, xml) {
    const parts = unzipSync(
      await workbookOf([
        ['Stage', 'Qty', 'Rate', 'Amount'],
        ['Walls', 2, 50, 100],
        ['Roof', null, null, 70],
      ]),
    );
    const name = 'xl/worksheets/sheet1.xml';
    const sheet = strFromU8(parts[name]).replace(
      new RegExp(`<c r="${address}".*?</c>`),
      `<c r="${address}"${xml}</c>`,
    );
    return preview(zipSync({ ...parts, [name]: strToU8(sheet) }), 'stages', 'en-GB');
  }

  test('with several priced sheets asks which to take', async () => {
    const bytes = await workbookOf(trade(100, 30), trade(50));
    expect((await preview(bytes, 'stages', 'en-GB')).questions).toMatchObject([
      { id: 'sheet', options: [0, 1, 'all'] },
    ]);
    expect((await preview(bytes, 'stages', 'en-GB', { sheet: 1 })).total).toBe('50.00');
    expect((await preview(bytes, 'stages', 'en-GB', { sheet: 'all' })).rows).toMatchObject([
      { name: 'Sheet 1', contractValue: '130.00' },
      { name: 'Sheet 2' },
    ]);
  });

  test('counts no summary sheet on top of its trades', async () => {
    const bytes = await workbookOf(
      [
        ['Trade', 'Amount'],
        ['Walls', 130],
        ['Roof', 50],
      ],
      trade(100, 30),
      trade(50),
    );
    expect(await preview(bytes, 'stages', 'en-GB')).toMatchObject({
      total: '180.00',
      statedTotal: '180.00',
      sheet: 'all',
    });
  });

  test('drops no amount that is an error, or a formula with no result', async () => {
    expect(codesOf((await withCell('D3', ' t="e"><f>A1</f><v>#REF!</v>')).questions)).toEqual([
      'unreadable_amount',
    ]);
    expect(codesOf((await withCell('D3', '><f>7*10</f><v></v>')).questions)).toEqual(['unreadable_amount']);
    expect((await withCell('D2', '><f>B2*C2</f><v/>')).total).toBe('170.00');
  });
});

describe('a refusal names its cause', () => {
  const container = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  const inflating = (bytes) =>
    Buffer.from(zipSync({ 'xl/sharedStrings.xml': new Uint8Array(bytes) }, { level: 1 }));
  function claiming(size) {
    const zip = inflating(1_000_000);
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  }

  test.each([
    ['an .xls', 'sheet_xls', () => container],
    [
      'a password',
      'sheet_protected',
      () => Buffer.concat([container, Buffer.from('EncryptedPackage', 'utf16le')]),
    ],
    ['a PDF', 'sheet_pdf', () => '%PDF-1.7'],
    ['a picture', 'sheet_unreadable', () => Buffer.from('89504e470d0a1a0a0000', 'hex')],
    ['another kind of zip', 'sheet_unreadable', () => zipSync({ 'content.xml': strToU8('<a/>') })],
    ['a small file that unpacks to gigabytes', 'sheet_too_large', () => claiming(4e9)],
    ['one that hides its size', 'sheet_unreadable', () => claiming(100)],
    ['an open quote', 'sheet_broken_quotes', () => 'Stage,Value\n"Walls,100\nRoof,200'],
    ['too many rows', 'import_too_many_rows', () => 'a\n'.repeat(LIMITS.sheetRows + 1)],
  ])('%s', async (_, code, make) => {
    await expect(preview(make(), 'stages', 'en-GB')).rejects.toMatchObject({ code });
  });
});
