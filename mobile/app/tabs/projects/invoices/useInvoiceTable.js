/** The table of a project's `invoices`. Its totals are the Overview's, so they hold for pages that are not yet read. */
import { useTranslation } from 'react-i18next';
import { invoiceSign, toCents } from '#rules';
import { dayColumn, StatusCell } from '@/components/table/cells';
import { useFormat } from '@/context/format';
import { useOverview } from '@/hooks/dashboard/reads';
import { fillOfInvoice, subjectOf, tagOf } from './InvoiceCard';

const isWorkBilled = ({ kind, status }) => status !== 'draft' && ['work', 'credit'].includes(kind);

export function useInvoiceTable(projectId, invoices) {
  const { t } = useTranslation();
  const format = useFormat();
  const overview = useOverview(projectId).data;
  const totalOf = (figure) => (overview?.[figure] ? toCents(overview[figure]) : null);
  return {
    label: t('tabs.invoices'),
    fillOf: fillOfInvoice,
    note: !invoices.every(isWorkBilled) && t('invoices.totalNote'),
    columns: [
      { title: t('invoices.number'), width: 144, names: true, text: (invoice) => invoice.number },
      { title: t('terms.stage'), width: 144, grows: 4, spare: 3, text: (invoice) => subjectOf(t, invoice) },
      { ...dayColumn(format, 'date'), title: t('terms.date'), spare: 4 },
      { ...dayColumn(format, 'dueDate'), title: t('invoices.dueDate'), spare: 5 },
      {
        title: t('invoices.statusLabel'),
        width: 152,
        grows: 1,
        spare: 1,
        sortBy: (invoice) => tagOf(t, invoice).label,
        draw: (invoice) => <StatusCell {...tagOf(t, invoice)} />,
      },
      {
        title: t('terms.amount'),
        cents: (invoice) => invoiceSign(invoice) * toCents(invoice.amount),
        total: totalOf('billed'),
      },
      {
        title: t('cash.outstanding'),
        width: 144,
        spare: 2,
        cents: (invoice) => toCents(invoice.outstanding) || null,
        total: totalOf('outstanding'),
      },
    ],
  };
}
