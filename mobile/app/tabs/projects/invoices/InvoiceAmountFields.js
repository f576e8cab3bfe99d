/** What an invoice bills: one stage, a line for each of several, or a bare amount. A finalized stage can be billed. */
import { useTranslation } from 'react-i18next';
import { fromCents, totalOfParts } from '#rules';
import { Button } from '@/components/Button';
import { AmountField } from '@/components/fields/AmountField';
import { StageField } from '@/components/fields/StageField';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/context/format';
import { useStages } from '@/hooks/reads';

function StageFields({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { items: stages } = useStages(form.values.projectId);
  const stage = stages.find(({ id }) => id === form.values.stageId);
  const standing = stage && { billed: format.amount(stage.billed), unbilled: format.amount(stage.unbilled) };
  return (
    <>
      <StageField
        allowFinalized
        stages={stages}
        hint={standing && t('invoices.stageStanding', standing)}
        {...form.field('stageId')}
      />
      <AmountField label={t('terms.amount')} hint={t('projects.withoutVat')} {...form.field('amount')} />
    </>
  );
}

function LineFields({ form, standing: { stages, creditable } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lines } = form.values;
  const leftOn = (stageId) => creditable.lines.find((line) => line.stageId === stageId).amount;
  const hintOf = (stage) =>
    creditable
      ? t('invoices.leftToCredit', { amount: format.cents(leftOn(stage.id)) })
      : t('invoices.lineStanding', {
          done: format.percent(stage.progressPct),
          value: format.cents(stage.contractValue),
          billed: format.cents(stage.billed),
        });
  const creditAll = () =>
    lines.forEach(({ stageId }, index) => form.set(`lines.${index}.amount`, fromCents(leftOn(stageId))));

  return (
    <>
      {lines.map(({ stageId }, index) => {
        const stage = stages.find(({ id }) => id === stageId);
        const field = form.field(`lines.${index}.amount`);
        return stage && <AmountField key={stageId} label={stage.name} hint={hintOf(stage)} {...field} />;
      })}
      {creditable && <Button kind="outline" label={t('invoices.creditAll')} onPress={creditAll} />}
    </>
  );
}

function BareAmountField({ form, standing: { retentionParts, creditable } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hints = {
    deposit: () => t('projects.withoutVat'),
    release: () => t('invoices.held', { amount: format.cents(totalOfParts(retentionParts)) }),
    credit: () => t('invoices.leftToCredit', { amount: format.cents(creditable.amount) }),
  };
  const { kind } = form.values;
  return (
    <>
      {kind === 'deposit' && <Notice text={t('invoices.depositHint')} />}
      <AmountField label={t('terms.amount')} hint={hints[kind]()} {...form.field('amount')} />
    </>
  );
}

const LAYOUTS = { stage: StageFields, lines: LineFields, amount: BareAmountField };

export function InvoiceAmountFields({ layout, ...props }) {
  const Fields = LAYOUTS[layout];
  return <Fields {...props} />;
}
