/** In the expense form, the order that the bill is for. It is there only when the stage has one. */
import { useTranslation } from 'react-i18next';
import { openAmountOf } from '#rules';
import { PickerField } from '@/components/fields/PickerField';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/context/format';
import { useDrawDown } from '@/hooks/orders/useDrawDown';
import { drawnBy } from '@/services/outbox/orderViews';

/** `saved` is the expense as it stood, if the form edits one. */
export function DrawDownField({ form, saved, error }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { orders, chosen, choose } = useDrawDown(form, saved);
  if (orders.length === 0 && !error) return null;

  const options = orders.map((order) => ({
    value: order.id,
    label: t('orders.option', { name: order.supplier, amount: format.cents(openAmountOf(order)) }),
    detail: order.description,
  }));
  // A blank or unreadable amount is no string.
  const isTyped = chosen && typeof form.values.amount === 'string';
  const billed = isTyped && chosen.billed + drawnBy(form.values, chosen.id);
  const isPast = isTyped && billed > chosen.amount;
  const leaves =
    isTyped && !isPast && t('orders.leaves', { amount: format.cents(openAmountOf({ ...chosen, billed })) });

  return (
    <>
      <PickerField
        label={t('orders.drawDown')}
        hint={chosen ? leaves : t('orders.drawHint')}
        error={error}
        options={[...options, { value: null, label: t('orders.none') }]}
        value={form.values.commitmentId}
        onChange={choose}
      />
      {isPast && (
        <Notice
          kind="warning"
          text={t('orders.pastPrice', {
            amount: format.cents(billed - chosen.amount),
            price: format.cents(chosen.amount),
          })}
        />
      )}
    </>
  );
}
