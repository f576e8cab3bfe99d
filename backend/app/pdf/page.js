/**
 * Lays text out on the pages of a PDF. PDF's built-in fonts lack ș and ț, so it embeds DejaVu Sans.
 * pdfkit is large and many a server never prints, so import whatever uses this on demand.
 *
 * A cell is `{ text, width?, align?, font?, size?, color? }`. Cells with no `width` share the room that is left.
 * A list of texts is a block of lines, and `fits` shrinks a figure in place of breaking it.
 */
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

const fontFile = (name) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
export const REGULAR = fontFile('DejaVuSans');
export const BOLD = fontFile('DejaVuSans-Bold');

export const MARGIN = 56;
export const GAP = 12;
export const INK = '#111111';
export const GREY = '#555555';
const LETTER_CURRENCIES = ['USD', 'CAD'];
const TEXT_SIZE = 10;
const FOOTER_SIZE = 8;
const GUTTER = 8;

export const bodyWidth = (pdf) => pdf.page.width - 2 * MARGIN;

/** A name is one paragraph, and the font has no glyph for a tab or another control character. */
export const oneLine = (text) => text.normalize().replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');

/** The lines of a text that was typed with breaks, such as an address. Blank ones are left out. */
export const linesOf = (text) => text.split(/[\r\n]+/).filter((line) => line.trim());

/** The firm's currency tells which paper its printer has. */
export function startPdf({ title, author, locale, currency }) {
  const size = LETTER_CURRENCIES.includes(currency) ? 'LETTER' : 'A4';
  const info = { Title: title, Author: author };
  return new PDFDocument({ size, margin: MARGIN, font: REGULAR, lang: locale, info, bufferPages: true });
}

const textOf = ({ text }) => [text].flat().map(oneLine).join('\n');

function inStyle(pdf, cell) {
  const { font = REGULAR, size = TEXT_SIZE, color = INK, fits, width } = cell;
  pdf.font(font).fontSize(size).fillColor(color);
  return fits ? pdf.fontSize(size * Math.min(1, (width - 1) / pdf.widthOfString(textOf(cell)))) : pdf;
}

/** Each cell with its place. A gutter keeps it clear of the one before. */
function placed(pdf, cells) {
  const room = cells.reduce((left, { width = 0 }) => left - width, bodyWidth(pdf));
  const share = room / cells.filter(({ width }) => !width).length;
  let right = MARGIN;
  return cells.map(({ width = share, ...cell }, index) => {
    const gutter = index > 0 ? GUTTER : 0;
    right += width;
    return { ...cell, left: right - width + gutter, width: width - gutter };
  });
}

export function heightOfRow(pdf, cells) {
  const heightOf = (cell) => inStyle(pdf, cell).heightOfString(textOf(cell), { width: cell.width });
  return Math.max(...placed(pdf, cells).map(heightOf)) + GAP / 2;
}

/** Turns the page unless this much still fits on it, and tells whether it did. */
export function makeRoom(pdf, height) {
  const isFull = pdf.y + height > pdf.page.maxY() && pdf.y > MARGIN;
  if (isFull) pdf.addPage();
  return isFull;
}

/** Writes cells side by side, and moves below the tallest. One that is longer than a page must be the last. */
export function row(pdf, cells) {
  const height = heightOfRow(pdf, cells);
  makeRoom(pdf, height);
  const { y: top, page } = pdf;
  for (const cell of placed(pdf, cells))
    inStyle(pdf, cell).text(textOf(cell), cell.left, top, { width: cell.width, align: cell.align });
  pdf.y = pdf.page === page ? top + height : pdf.y + GAP / 2;
}

/** Rows that stay on one page. */
export function block(pdf, rows) {
  makeRoom(
    pdf,
    rows.reduce((height, cells) => height + heightOfRow(pdf, cells), 0),
  );
  for (const cells of rows) row(pdf, cells);
}

export function rule(pdf) {
  pdf.rect(MARGIN, pdf.y, bodyWidth(pdf), 0.5).fill(GREY);
  pdf.y += GAP * 0.75;
}

/** Rows under a head, which each new page repeats. */
export function table(pdf, head, rows) {
  const drawHead = () => {
    row(pdf, head);
    rule(pdf);
  };
  makeRoom(pdf, heightOfRow(pdf, head) + GAP + heightOfRow(pdf, rows[0]));
  drawHead();
  for (const cells of rows) {
    if (makeRoom(pdf, heightOfRow(pdf, cells))) drawHead();
    row(pdf, cells);
  }
  rule(pdf);
}

export function footer(pdf, text) {
  const cell = { text, size: FOOTER_SIZE, color: GREY };
  // With a height, pdfkit writes in the margin without turning the page.
  inStyle(pdf, cell).text(textOf(cell), MARGIN, pdf.page.maxY() + GAP, {
    width: bodyWidth(pdf),
    height: MARGIN - GAP,
    align: 'right',
  });
}

/** Resolves to the file's bytes. With more than one page, each ends with `footerOf(page, pages)`. */
export function endPdf(pdf, footerOf) {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; count > 1 && index < count; index += 1) {
    pdf.switchToPage(index);
    footer(pdf, footerOf(index + 1, count));
  }
  pdf.end();
  return buffer(pdf);
}
