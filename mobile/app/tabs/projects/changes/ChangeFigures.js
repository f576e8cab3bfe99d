/** A change order's price and expected cost, and what the two leave. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { AmountFact } from '@/components/AmountFact';
import { Card } from '@/components/Card';

export function ChangeFigures({ price, cost }) {
  const { t } = useTranslation();
  return (
    <Card fill="blue">
      <AmountFact signed label={t('changes.price')} value={price} />
      <AmountFact signed label={t('changes.cost')} value={cost} />
      <AmountFact signed profit label={t('changes.profit')} cents={toCents(price) - toCents(cost)} />
    </Card>
  );
}
