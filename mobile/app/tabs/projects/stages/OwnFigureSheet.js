/** Takes a manager's own figure for what a stage will cost in all. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { AmountFact } from '@/components/AmountFact';
import { Card } from '@/components/Card';
import { AmountField } from '@/components/fields/AmountField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { spendingOf } from '@/hooks/projects/spending';
import { useOwnFigureForm } from '@/hooks/projects/useOwnFigure';

export function OwnFigureSheet({ stage, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useOwnFigureForm({ stage, onSaved: onClose });
  const { budget, spent, committed } = spendingOf(stage);
  const floor = spent + committed;
  const { expectedCost } = form.values;
  return (
    <FormSheet title={t('ownFigure.title')} subtitle={stage.name} form={form} onClose={onClose}>
      <Text variant="small">{t('ownFigure.hint')}</Text>
      <Card>
        <AmountFact label={t('terms.budget')} cents={budget} />
        <AmountFact label={t('ownFigure.floor')} cents={floor} />
      </Card>
      <AmountField
        label={t('ownFigure.label')}
        hint={t('terms.withoutVat')}
        {...form.field('expectedCost')}
      />
      {typeof expectedCost === 'string' && toCents(expectedCost) < floor && (
        <Notice kind="warning" text={t('ownFigure.overtaken', { amount: format.cents(floor) })} />
      )}
    </FormSheet>
  );
}
