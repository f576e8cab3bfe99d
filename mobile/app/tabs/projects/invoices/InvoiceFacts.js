/** What an invoice says: its dates, its lines and its sums. A plain one has a stage, a date and an amount. */
import { useTranslation } from 'react-i18next';
import { INVOICE, sumRowsOf, toRow } from '#rules';
import { Amount } from '@/components/Amount';
import { Card, Fact } from '@/components/Card';
import { useFormat } from '@/context/format';
import { InvoiceSums } from './InvoiceSums';

export function InvoiceFacts({ invoice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { stageName, date, dueDate, corrects, lines } = invoice;
  const inCents = toRow(INVOICE, invoice);
  const isPlain = sumRowsOf(inCents).length === 1 && !invoice.reverseCharge;

  return (
    <>
      {lines.length > 1 && (
        <Card fill="white">
          {lines.map((line) => (
            <Fact key={line.stageId} label={line.stageName}>
              <Amount variant="label" value={line.amount} />
            </Fact>
          ))}
        </Card>
      )}
      <Card>
        {corrects && <Fact label={t('invoicePdf.corrects')}>{corrects.number}</Fact>}
        {Boolean(stageName) && <Fact label={t('terms.stage')}>{stageName}</Fact>}
        <Fact label={t('terms.date')}>{format.day(date)}</Fact>
        {Boolean(dueDate) && <Fact label={t('invoices.dueDate')}>{format.day(dueDate)}</Fact>}
        {isPlain ? (
          <Fact label={t('terms.amount')}>
            <Amount value={invoice.amount} />
          </Fact>
        ) : (
          <InvoiceSums invoice={inCents} />
        )}
      </Card>
    </>
  );
}
