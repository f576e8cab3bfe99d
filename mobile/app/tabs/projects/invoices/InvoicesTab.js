/** A project's invoices, newest first, under what is billed and what is left to bill. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/List';
import { Split } from '@/components/Split';
import { useInvoices } from '@/hooks/invoices/reads';
import { useStages } from '@/hooks/reads';
import { OpeningBills } from '../imports/OpeningBills';
import { BillingHeader } from './BillingHeader';
import { InvoiceCard } from './InvoiceCard';
import { InvoiceDetailsSheet } from './InvoiceDetailsSheet';
import { InvoiceSheet } from './InvoiceSheet';
import { TermsSheet } from './TermsSheets';
import { useInvoiceTable } from './useInvoiceTable';

const ONE_STAGE = { kind: 'work' };

export function InvoicesTab({ project, navigation }) {
  const { t } = useTranslation();
  const read = useInvoices(project.id);
  const { items: stages, isSuccess: hasReadStages } = useStages(project.id);
  const table = useInvoiceTable(project.id, read.items);
  const [{ start, openedId, showsTerms }, show] = useState({});
  const close = () => show({});
  const begin = (wanted) => show({ start: wanted });
  const open = ({ id }) => show({ openedId: id });
  const create = () => begin(ONE_STAGE);

  const guidance =
    hasReadStages && stages.length === 0
      ? {
          text: t('invoices.needStage'),
          actionLabel: t('invoices.toStages'),
          onAction: () => navigation.navigate('Stages'),
        }
      : { text: t('invoices.empty'), actionLabel: t('invoices.start.work'), onAction: create };

  return (
    <Split>
      <List
        read={read}
        header={
          <>
            <BillingHeader
              projectId={project.id}
              onStart={begin}
              onOpenTerms={() => show({ showsTerms: true })}
            />
            <OpeningBills projectId={project.id} />
          </>
        }
        empty={{ icon: 'receipt-outline', ...guidance }}
        add={stages.length > 0 && { label: t('invoices.start.work'), onPress: create }}
        table={{ ...table, openedId, onOpen: open }}
        renderCard={(invoice) => <InvoiceCard invoice={invoice} onPress={() => open(invoice)} />}
      />
      {start && (
        <InvoiceSheet
          {...start}
          projectId={project.id}
          onClose={close}
          // One-stage invoices are often typed in a row. The others are made to be sent.
          onSaved={({ id }) => show(start === ONE_STAGE ? {} : { openedId: id })}
        />
      )}
      {openedId && (
        <InvoiceDetailsSheet beside key={openedId} id={openedId} among={read.items} onClose={close} />
      )}
      {showsTerms && (
        <TermsSheet project={project} onDeposit={() => begin({ kind: 'deposit' })} onClose={close} />
      )}
    </Split>
  );
}
