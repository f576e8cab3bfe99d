/** A project's orders and subcontracts, the open ones first, and the sheets that add, show, edit and bill one. */
import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { RecordCard } from '@/components/Card';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { useOrders } from '@/hooks/orders/reads';
import { useStages } from '@/hooks/reads';
import { ExpenseSheet } from '../costs/ExpenseSheet';
import { QueuedCosts } from '../costs/QueuedCosts';
import { OrderBilling } from './OrderBilling';
import { OrderDetailsSheet } from './OrderDetailsSheet';
import { OrderSheet } from './OrderSheet';

function OrderCard({ order, onPress }) {
  return (
    <RecordCard
      fill={order.status === 'open' ? 'blue' : 'grey'}
      title={order.supplier}
      detail={[order.stageName, order.description].filter(Boolean).join(' · ')}
      figure={<Amount value={order.amount} />}
      onPress={onPress}
    >
      <OrderBilling order={order} />
    </RecordCard>
  );
}

export function OrdersSheet({ project, onClose }) {
  const { t } = useTranslation();
  const { read, rows, queued } = useOrders(project.id);
  const stages = useStages(project.id).items;
  const [{ task, order: opened, item }, setOpen] = useState({});
  // A form keeps the record that it began with; the read-only sheet follows the list.
  const order = task === 'show' ? rows.find(({ id }) => id === opened.id) : opened;
  const close = () => setOpen({});
  const form = { projectId: project.id, stages, order, onSaved: close, onClose: close };
  const header = queued.length > 0 && (
    <QueuedCosts items={queued} onEdit={(each) => setOpen({ task: 'edit', item: each })} />
  );

  return (
    <Sheet
      tall
      title={t('orders.title')}
      subtitle={project.name}
      footer={<Button icon="add" label={t('orders.new')} onPress={() => setOpen({ task: 'edit' })} />}
      onClose={onClose}
    >
      <List
        singleColumn
        read={read}
        items={sortBy(rows, ({ status }) => status !== 'open')}
        header={header}
        empty={queued.length === 0 && { icon: 'document-text-outline', text: t('orders.empty') }}
        renderCard={(row) => <OrderCard order={row} onPress={() => setOpen({ task: 'show', order: row })} />}
      />
      {task === 'edit' && <OrderSheet item={item} {...form} />}
      {task === 'bill' && <ExpenseSheet {...form} />}
      {task === 'show' && order && (
        <OrderDetailsSheet
          order={order}
          onEdit={() => setOpen({ task: 'edit', order })}
          onBill={() => setOpen({ task: 'bill', order })}
          onClose={close}
        />
      )}
    </Sheet>
  );
}
