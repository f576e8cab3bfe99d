/** A project's invoices, newest first, under what is billed and what is left to bill. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { List } from '@/components/List';
import { pastelAt } from '@/constants/palette';
import { useOverview } from '@/hooks/dashboard/reads';
import { useInvoices } from '@/hooks/invoices/reads';
import { useStages } from '@/hooks/reads';
import { BillingFacts } from './BillingFacts';
import { InvoiceCard } from './InvoiceCard';
import { InvoiceDetailsSheet } from './InvoiceDetailsSheet';
import { InvoiceSheet } from './InvoiceSheet';

export function InvoicesTab({ project, navigation }) {
  const { t } = useTranslation();
  const read = useInvoices(project.id);
  const overview = useOverview(project.id).data;
  const { items: stages, isSuccess: hasReadStages } = useStages(project.id);
  const [isCreating, setCreating] = useState(false);
  const [openedId, setOpenedId] = useState(null);
  const opened = read.items.find(({ id }) => id === openedId);
  const create = () => setCreating(true);

  const guidance =
    hasReadStages && stages.length === 0
      ? {
          text: t('invoices.needStage'),
          actionLabel: t('invoices.toStages'),
          onAction: () => navigation.navigate('Stages'),
        }
      : { text: t('invoices.empty'), actionLabel: t('invoices.new'), onAction: create };

  return (
    <>
      <List
        read={read}
        header={
          overview && (
            <Card fill="white">
              <BillingFacts {...overview} />
            </Card>
          )
        }
        empty={{ icon: 'receipt-outline', ...guidance }}
        renderCard={(invoice, index) => (
          <InvoiceCard
            invoice={invoice}
            fill={invoice.status === 'draft' ? 'grey' : pastelAt(index)}
            onPress={() => setOpenedId(invoice.id)}
          />
        )}
      />
      {stages.length > 0 && <AddButton label={t('invoices.new')} onPress={create} />}
      {isCreating && (
        <InvoiceSheet projectId={project.id} stages={stages} onClose={() => setCreating(false)} />
      )}
      {opened && <InvoiceDetailsSheet invoice={opened} stages={stages} onClose={() => setOpenedId(null)} />}
    </>
  );
}
