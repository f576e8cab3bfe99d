/** The way from an invoice's net amount to what is still to pay, as the screen and the PDF both list it. */
import { subjectOf, vatBaseOf } from './invoiceSums.js';

/**
 * Rows of `{ name, cents, rates?, isTotal? }`, with what is taken off as a negative amount. What the invoice lacks has
 * no row, so a plain one has a total and nothing more, or `withNet` its net amount as well.
 */
export function sumRowsOf(invoice, { withNet } = {}) {
  const {
    kind,
    amount,
    retention,
    depositRecovered,
    vat,
    due,
    vatOnRetention,
    retentionParts = [],
  } = invoice;
  const { paid = 0, credited = 0, refunded = 0, outstanding, overpaid } = invoice;
  const releasedRates =
    subjectOf(invoice) === 'release' ? retentionParts.map((part) => part.vatHundredths) : [];
  const rates = releasedRates.length > 1 ? releasedRates : [invoice.vatHundredths];
  const held = retention > 0 && {
    name: 'retention',
    cents: -retention,
    rates: [invoice.retentionHundredths],
  };
  const steps = [
    !vatOnRetention && held,
    depositRecovered > 0 && { name: 'depositRecovered', cents: -depositRecovered },
    vat > 0 && vatBaseOf(invoice) !== amount && { name: 'vatBase', cents: vatBaseOf(invoice) },
    vat > 0 && { name: 'vat', cents: vat, rates },
    vatOnRetention && held,
  ].filter(Boolean);
  const settled = [
    credited > 0 && { name: 'credited', cents: -credited },
    paid > 0 && { name: 'paid', cents: -paid },
    refunded > 0 && { name: 'refunded', cents: refunded },
    {
      ...(overpaid > 0 ? { name: 'overpaid', cents: overpaid } : { name: 'outstanding', cents: outstanding }),
      isTotal: true,
    },
  ].filter(Boolean);
  const isPartSettled = credited > 0 || refunded > 0 || (paid > 0 && paid !== due);
  return [
    ...(withNet || steps.length > 0 ? [{ name: 'net', cents: amount }, ...steps] : []),
    { name: kind === 'credit' ? 'creditTotal' : 'due', cents: due, isTotal: !isPartSettled },
    ...(isPartSettled ? settled : []),
  ];
}
