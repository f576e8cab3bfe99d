/** The project's whole cost list: expenses, timesheets and the reports' cost lines. Its orders open from here. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useIsDesk } from '@/components/Layout';
import { useOrders } from '@/hooks/orders/reads';
import { useImportOffer } from '../imports/useImportOffer';
import { OrdersCard } from '../orders/OrdersCard';
import { OrdersSheet } from '../orders/OrdersSheet';
import { CostList } from './CostList';

export function ExpensesTab({ project, navigation }) {
  const { t } = useTranslation();
  const orders = useOrders(project.id);
  const [showsOrders, showOrders] = useState(false);
  const importing = useImportOffer({ kind: 'costs', project });
  const open = () => showOrders(true);
  // At a desk the card would cost the table four rows, so it is kept for orders that have yet to be sent.
  const isDesk = useIsDesk();
  const hasCard = orders.queued.length > 0 || (orders.rows.length > 0 && !isDesk);
  return (
    <>
      <CostList
        project={project}
        navigation={navigation}
        addLabel={t('expense.add')}
        emptyText={t('expense.empty')}
        above={hasCard && <OrdersCard orders={orders} onPress={open} />}
        besideSearch={
          <>
            {!hasCard && <Chip role="button" label={t('orders.short')} onPress={open} />}
            {importing.icon}
          </>
        }
      />
      {importing.sheet}
      {showsOrders && <OrdersSheet project={project} onClose={() => showOrders(false)} />}
    </>
  );
}
