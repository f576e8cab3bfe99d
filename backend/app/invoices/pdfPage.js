/** Draws an invoice as a PDF that a client can pay from. */
import { formatAmount, formatDay, formatPercent, sumRowsOf } from '#rules';

import { block, BOLD, endPdf, GAP, GREY, linesOf, row, rule, startPdf, table } from '../pdf/page.js';
import { wordsIn } from '../words.js';

const LABEL_WIDTH = 150;
const SUM_WIDTH = 150;
const FIGURE_WIDTH = 90;
const PERCENT_WIDTH = 62;
const TABLE_SIZE = 9;
const MOST_LINES = 8;

const caption = (text) => ({ text, size: TABLE_SIZE, color: GREY });

/** However many breaks were typed, an address or an account stays on its page. */
function shortBlock(text) {
  const lines = linesOf(text);
  return lines.length > MOST_LINES
    ? [...lines.slice(0, MOST_LINES), lines.slice(MOST_LINES).join(', ')]
    : lines;
}

function drawParties(pdf, { details: { firm, project }, t }) {
  const party = (address, taxNumber) => ({
    text: [...shortBlock(address), ...(taxNumber ? [t('invoicePdf.taxNumber', { taxNumber })] : [])],
  });
  const hasClient = project.client || project.clientAddress || project.clientTaxNumber;
  row(pdf, [caption(t('invoicePdf.from')), caption(hasClient ? t('invoicePdf.client') : '')]);
  row(
    pdf,
    [firm.name, project.client].map((text) => ({ text, font: BOLD })),
  );
  row(pdf, [party(firm.address, firm.taxNumber), party(project.clientAddress, project.clientTaxNumber)]);
}

const factRows = (facts) =>
  facts
    .filter(([, text]) => text?.length > 0)
    .map(([label, text]) => [{ text: label, width: LABEL_WIDTH, color: GREY }, { text }]);

function drawFacts(pdf, { invoice, details: { project }, t, day }) {
  const { corrects, dueDate } = invoice;
  const facts = [
    [t('invoicePdf.date'), day(invoice.date)],
    [t('invoicePdf.dueDate'), dueDate && day(dueDate)],
    [
      t('invoicePdf.corrects'),
      corrects && t('invoicePdf.invoiceOf', { number: corrects.number, date: day(corrects.date) }),
    ],
    [t('invoicePdf.project'), project.name],
    [t('invoicePdf.site'), project.siteAddress],
  ];
  block(pdf, factRows(facts));
}

const figure = (text, width = FIGURE_WIDTH) => ({
  text,
  width,
  align: 'right',
  size: TABLE_SIZE,
  fits: true,
});
const heading = (text, width = FIGURE_WIDTH) => ({ ...caption(text), width, align: 'right' });

function drawValuation(pdf, { invoice, details, t, amount, percent }) {
  const head = [
    caption(t('invoicePdf.stage')),
    heading(t('invoicePdf.stageValue')),
    heading(t('invoicePdf.done'), PERCENT_WIDTH),
    heading(t('invoicePdf.billedBefore')),
    heading(t('invoicePdf.thisTime')),
  ];
  const rows = invoice.lines.map((line) => {
    const stage = details.stages[line.stageId];
    return [
      { text: stage.name, size: TABLE_SIZE },
      figure(amount(stage.contractValue)),
      figure(percent(stage.progressPct), PERCENT_WIDTH),
      figure(amount(stage.billed)),
      figure(amount(line.amount)),
    ];
  });
  table(pdf, head, rows);
}

/** A credit note, a deposit and a release value no work. Nor does an invoice whose stage's standing was never kept. */
function drawItems(pdf, { invoice, details, t, amount }) {
  const { lines, kind, creditedKind } = invoice;
  const items =
    lines.length > 0
      ? lines.map((line) => [details.stages[line.stageId].name, line.amount])
      : [[t(`invoicePdf.item.${creditedKind ?? kind}`), invoice.amount]];
  table(
    pdf,
    [
      caption(lines.length > 0 ? t('invoicePdf.stage') : t('invoicePdf.description')),
      heading(t('invoicePdf.amount'), SUM_WIDTH),
    ],
    items.map(([text, cents]) => [{ text, size: TABLE_SIZE }, figure(amount(cents), SUM_WIDTH)]),
  );
}

function drawSums(pdf, { invoice, details: { firm }, t, amount, percent }) {
  const vatName = firm.vatName || t('invoices.vat');
  const rows = sumRowsOf(invoice, { withNet: true }).map(({ name, cents, rates, isTotal }) => {
    const style = { align: 'right', ...(isTotal && { font: BOLD, size: 12 }) };
    const rate = rates?.map((hundredths) => percent(hundredths / 100)).join(' / ');
    return [
      { text: t(`invoices.sums.${name}`, { vatName, rate }), ...style },
      { text: amount(cents, { withCode: isTotal }), width: SUM_WIDTH, fits: true, ...style },
    ];
  });
  block(pdf, rows);
  if (!invoice.reverseCharge) return;
  const rate = percent(invoice.vatHundredths / 100);
  pdf.y += GAP / 2;
  row(pdf, [
    {
      text: t(invoice.vatHundredths ? 'invoicePdf.reverseChargeAt' : 'invoicePdf.reverseCharge', {
        vatName,
        rate,
      }),
    },
  ]);
}

function drawHowToPay(pdf, { invoice, details: { firm }, t }) {
  if (!firm.bankDetails || invoice.kind === 'credit' || invoice.status === 'paid') return;
  pdf.y += GAP;
  rule(pdf);
  const facts = [
    [t('invoicePdf.payTo'), shortBlock(firm.bankDetails)],
    [t('invoicePdf.reference'), invoice.number],
  ];
  block(pdf, factRows(facts));
}

/** Resolves to the file's bytes. Amounts are in cents, and `details` is what `printedDetails` gives. */
export function drawInvoice({ invoice, details, currency, locale }) {
  const t = wordsIn(locale);
  const sheet = {
    invoice,
    details,
    t,
    day: (day) => formatDay(day, { locale }),
    percent: (pct) => formatPercent(pct, { locale, maxDecimals: 2 }),
    amount: (cents, options) => formatAmount(cents, { locale, currency, ...options }),
  };
  const title = t(`invoices.title.${invoice.kind}`, { number: invoice.number });
  const pdf = startPdf({ title, author: details.firm.name, locale, currency });

  row(pdf, [{ text: title, font: BOLD, size: 20 }]);
  // An invoice that credit notes alone have settled was never paid.
  const mark = invoice.status === 'draft' ? 'draft' : invoice.status === 'paid' && invoice.paid > 0 && 'paid';
  if (mark) row(pdf, [{ text: t(`invoicePdf.${mark}`), font: BOLD, size: 12, color: GREY }]);
  const isValuation =
    invoice.kind === 'work' && Object.values(details.stages).every((stage) => 'billed' in stage);
  for (const draw of [drawParties, drawFacts, isValuation ? drawValuation : drawItems]) {
    pdf.y += GAP;
    draw(pdf, sheet);
  }
  drawSums(pdf, sheet);
  drawHowToPay(pdf, sheet);
  return endPdf(pdf, (page, pages) => `${title} · ${t('invoicePdf.page', { page, pages })}`);
}
