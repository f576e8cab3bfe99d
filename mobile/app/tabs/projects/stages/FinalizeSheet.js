/** Finalizes a stage as of the day on which its work was done, after saying what that does to the books, its orders and its `changes`. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { DateField } from '@/components/fields/DateField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { spendingOf } from '@/hooks/projects/spending';
import { useFinalizeForm } from '@/hooks/projects/useFinalizeForm';
import { today } from '@/services/clock';

export function FinalizeSheet({ stage, changes, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useFinalizeForm({ stage, onSaved: onClose });
  const rest = toCents(stage.contractValue) - toCents(stage.productionValue);
  const { committed } = spendingOf(stage);
  const pending = changes.filter(({ status }) => status === 'pending');
  return (
    <FormSheet
      title={t('stages.finalizeTitle', { name: stage.name })}
      form={form}
      submitLabel={t('stages.finalize')}
      onClose={onClose}
    >
      <Text>{t('stages.finalizeMessage')}</Text>
      {rest > 0 && (
        <Notice
          kind="warning"
          text={t('stages.finalizeAdds', {
            pct: format.percent(stage.progressPct),
            amount: format.cents(rest),
          })}
        />
      )}
      {committed > 0 && (
        <Notice kind="warning" text={t('stages.finalizeCloses', { amount: format.cents(committed) })} />
      )}
      {pending.map(({ id, title, price }) => (
        <Notice
          key={id}
          kind="warning"
          text={t('stages.finalizePending', { title, price: format.amount(price) })}
        />
      ))}
      <DateField
        label={t('stages.finishedOn')}
        hint={t('stages.finishedOnHint')}
        max={today()}
        {...form.field('date')}
      />
    </FormSheet>
  );
}
