/** One order with its quote and its bills. Any manager may bill, close or reopen it; the rest is for its author and the owner. */
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { AmountFact } from '@/components/AmountFact';
import { Button } from '@/components/Button';
import { Card, Fact, Section } from '@/components/Card';
import { Columns, Stack } from '@/components/Layout';
import { Attachments } from '@/components/media/Attachments';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useBillsOf } from '@/hooks/orders/reads';
import { useOrderActions } from '@/hooks/orders/useOrderActions';
import { drawnBy } from '@/services/outbox/orderViews';
import { LogButton } from '../log/LogButton';
import { OrderBilling } from './OrderBilling';

function Bills({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const bills = useBillsOf(order);
  if (bills.length === 0) return null;
  return (
    <Section title={t('terms.expenses')}>
      {bills.map((bill) => (
        <AmountFact
          key={bill.id}
          label={[format.day(bill.date), bill.invoiceNo].filter(Boolean).join(' · ')}
          cents={drawnBy(bill, order.id)}
        />
      ))}
    </Section>
  );
}

export function OrderDetailsSheet({ order, onEdit, onBill, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isBusy, mayChange, close, reopen, remove } = useOrderActions(order, onClose);
  const button = (kind, label, onPress) => (
    <Button kind={kind} label={label} disabled={isBusy} onPress={onPress} />
  );

  const actions = (
    <>
      {order.status === 'open' ? (
        <>
          {button('primary', t('orders.addBill'), onBill)}
          {button('outline', t('orders.close'), close)}
        </>
      ) : (
        button('outline', t('orders.reopen'), reopen)
      )}
      {mayChange && (
        <Columns always gap="sm">
          {button('danger', t('common.delete'), remove)}
          {button('outline', t('common.edit'), onEdit)}
        </Columns>
      )}
    </>
  );

  return (
    <Sheet
      title={order.supplier}
      subtitle={order.stageName}
      actions={<LogButton recordId={order.id} subtitle={order.supplier} />}
      layoutKey={order.status}
      footer={
        order.stageStatus === 'finalized' ? (
          <Notice icon="lock-closed" text={t('orders.lockedByStage')} />
        ) : (
          actions
        )
      }
      onClose={onClose}
    >
      <Card fill="blue">
        <Text variant="label" tone="secondary">
          {t('orders.price')}
        </Text>
        <Amount value={order.amount} variant="figure" />
        <OrderBilling order={order} />
      </Card>
      <Stack>
        {Boolean(order.description) && <Fact label={t('expense.description')}>{order.description}</Fact>}
        <Fact label={t('terms.date')}>{format.day(order.date)}</Fact>
        <Fact label={t('costs.enteredBy')}>{order.authorName}</Fact>
      </Stack>
      {order.attachments.length > 0 && <Attachments files={order.attachments} />}
      <Bills order={order} />
    </Sheet>
  );
}
