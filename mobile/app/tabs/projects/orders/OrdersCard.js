/** Above the cost list, once a project has orders: what is committed, and the way to them. `orders` comes from useOrders. */
import { useTranslation } from 'react-i18next';
import { sumOf, toCents } from '#rules';
import { AmountFact } from '@/components/AmountFact';
import { RecordCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SyncTag } from '@/components/outbox/SyncTag';
import { needsAuthor } from '@/services/outbox/items';

export function OrdersCard({ orders: { read, queued }, onPress }) {
  const { t } = useTranslation();
  const waiting = queued.find(needsAuthor) ?? queued[0];
  return (
    <RecordCard
      fill="white"
      title={t('orders.title')}
      figure={<Icon name="chevron-forward" />}
      onPress={onPress}
    >
      <AmountFact label={t('budget.committed')} cents={sumOf(read.items, ({ open }) => toCents(open))} />
      {waiting && <SyncTag state={waiting.state} />}
    </RecordCard>
  );
}
