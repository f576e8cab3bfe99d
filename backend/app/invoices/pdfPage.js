/** Draws an invoice as a plain PDF. PDF's built-in fonts lack ș and ț, so it embeds DejaVu Sans. */
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { formatAmount, formatDay } from '#rules';
import { wordsIn } from '../words.js';

const fontFile = (name) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const REGULAR = fontFile('DejaVuSans');
const BOLD = fontFile('DejaVuSans-Bold');

const MARGIN = 56;
const GAP = 12;
const LABEL_WIDTH = 130;
const AMOUNT_WIDTH = 180;
const INK = '#111111';
const GREY = '#555555';

const bodyWidth = (pdf) => pdf.page.width - 2 * MARGIN;

/** A name is one paragraph, and the font has no glyph for a tab or another control character. */
const oneLine = (text) => text.normalize().replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');

/** Writes cells side by side, and moves below the tallest. A cell with no `width` takes the room left. */
function row(pdf, cells) {
  const room = cells.reduce((left, { width = 0 }) => left - width, bodyWidth(pdf));
  const inStyle = ({ font = REGULAR, size = 10, color = INK }) =>
    pdf.font(font).fontSize(size).fillColor(color);
  const heightOf = (cell) => inStyle(cell).heightOfString(oneLine(cell.text), { width: cell.width ?? room });
  const height = Math.max(...cells.map(heightOf));
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();

  const top = pdf.y;
  let left = MARGIN;
  for (const { text, width = room, align, ...style } of cells) {
    inStyle(style).text(oneLine(text), left, top, { width, align });
    left += width;
  }
  pdf.y = top + height + GAP / 2;
}

function rule(pdf) {
  pdf.rect(MARGIN, pdf.y, bodyWidth(pdf), 0.5).fill(GREY);
  pdf.y += GAP * 0.75;
}

function amountRow(pdf, text, amount, style) {
  row(pdf, [
    { text, ...style },
    { text: amount, width: AMOUNT_WIDTH, align: 'right', ...style },
  ]);
}

/** Resolves to the file's bytes. `invoice.amount` is in cents. */
export function drawInvoice({ invoice, project, company, locale }) {
  const words = wordsIn(locale)('invoicePdf', { returnObjects: true });
  const title = `${words.invoice} ${invoice.number}`;
  const amount = formatAmount(invoice.amount, { locale, currency: company.currency, withCode: true });
  const info = { Title: title, Author: company.name };
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, font: REGULAR, lang: locale, info });

  row(pdf, [{ text: company.name, font: BOLD, size: 13 }]);
  pdf.y += 2 * GAP;
  row(pdf, [{ text: title, font: BOLD, size: 20 }]);
  if (invoice.status !== 'sent')
    row(pdf, [{ text: words[invoice.status], font: BOLD, size: 12, color: GREY }]);
  pdf.y += GAP;

  const facts = [
    [words.date, formatDay(invoice.date, { locale })],
    [words.client, project.client],
    [words.project, project.name],
    [words.site, project.siteAddress],
  ];
  for (const [label, text] of facts) {
    if (text) row(pdf, [{ text: label, width: LABEL_WIDTH, color: GREY }, { text }]);
  }
  pdf.y += 2 * GAP;

  amountRow(pdf, words.stage, words.amount, { color: GREY });
  rule(pdf);
  amountRow(pdf, invoice.stageName, amount);
  rule(pdf);
  amountRow(pdf, words.total, amount, { font: BOLD, size: 12 });

  pdf.end();
  return buffer(pdf);
}
