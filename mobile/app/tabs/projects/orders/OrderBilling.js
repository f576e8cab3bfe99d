/** How much of an order's price has been billed, and what is still to come or is over it. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { AmountFact } from '@/components/AmountFact';
import { Stack } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';

export function OrderBilling({ order }) {
  const { t } = useTranslation();
  const [price, billed] = [toCents(order.amount), toCents(order.billed)];
  const isOver = billed > price;
  const isOpen = order.status === 'open';
  return (
    <>
      {price > 0 && (
        <ProgressBar
          label={t('orders.billed')}
          percent={(billed / price) * 100}
          tone={isOver ? 'red' : 'green'}
        />
      )}
      <Stack gap="xs">
        <AmountFact variant="label" label={t('orders.billed')} cents={billed} />
        {isOver && (
          <AmountFact variant="label" tone="red" label={t('orders.overPrice')} cents={billed - price} />
        )}
        {isOpen && !isOver && <AmountFact variant="label" label={t('orders.toCome')} value={order.open} />}
      </Stack>
      {!isOpen && <Tag icon="lock-closed" label={t('orders.status.closed')} />}
    </>
  );
}
