/** The form's cost lines: what was paid for on site that day. */
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { Amount } from '@/components/Amount';
import { Button, IconButton } from '@/components/Button';
import { Card, RecordCard, Section } from '@/components/Card';
import { CostAmountField } from '@/components/fields/CostAmountField';
import { StageField } from '@/components/fields/StageField';
import { TextField } from '@/components/fields/TextField';
import { Row, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/context/format';
import { Receipt } from '../Receipt';

function ReceiptField({ line, photos }) {
  const { t } = useTranslation();
  if (line.receiptId) return <Receipt line={line} onRemove={() => photos.remove({ id: line.receiptId })} />;
  const button = (from) => ({
    size: 'glove',
    disabled: photos.isBusy,
    onPress: () => photos.add(from, line.id),
  });
  return (
    <Row>
      <Stack grow>
        <Button kind="outline" icon="receipt-outline" label={t('receipt.take')} {...button('camera')} />
      </Stack>
      <IconButton icon="images-outline" label={t('receipt.choose')} {...button('gallery')} />
    </Row>
  );
}

function CostLine({ form, line, number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const former = form.draft.formerAmounts[line.id];
  const typedAs = former && format.amount(former.amount, { currency: former.currency, withCode: true });
  const stage = form.stages.items.find(({ id }) => id === line.stageId);
  const isStageGone = Boolean(line.stageId && form.stages.data && !stage);
  const field = (name) => ({ size: 'glove', ...form.costField(line, name) });
  return (
    <Card fill="white" role="group" aria-label={t('report.costLine', { number })}>
      <TextField label={t('report.costDescription')} {...field('description')} />
      {former && (
        <Notice
          kind="warning"
          text={t('report.formerAmount', { amount: typedAs, currency: format.currency })}
        />
      )}
      <CostAmountField {...field('amount')} />
      <ReceiptField line={line} photos={form.photos} />
      <Row align="flex-end">
        <Stack grow>
          <StageField stages={form.stages.items} noneLabel={t('terms.noStage')} {...field('stageId')} />
        </Stack>
        <IconButton
          icon="trash-outline"
          tone="red"
          size="glove"
          label={t('report.removeCost', { number })}
          onPress={() => form.removeCost(line)}
        />
      </Row>
      {stage?.status === 'finalized' && (
        <Notice kind="warning" text={t('report.costStageFinalized', { name: stage.name })} />
      )}
      {isStageGone && <Notice kind="warning" text={t('report.costStageDeleted')} />}
    </Card>
  );
}

export function CostSection({ form }) {
  const { t } = useTranslation();
  const { draft, locks } = form;
  const { costs } = draft;

  function lockOf({ id }) {
    if (locks?.convertedCostIds.includes(id)) return t('report.costConverted');
    return locks?.lineIds.includes(id) && t('report.costLocked');
  }

  const addButton = (
    <Button
      kind="outline"
      size="glove"
      icon="add"
      label={t('report.addCost')}
      disabled={costs.length >= LIMITS.costLinesPerReport}
      onPress={form.addCost}
    />
  );
  if (costs.length === 0) return addButton;
  return (
    <Section title={t('report.costs')}>
      {costs.map((line, index) =>
        lockOf(line) ? (
          <RecordCard
            key={line.id}
            title={line.description}
            detail={lockOf(line)}
            figure={<Amount value={line.amount} />}
          />
        ) : (
          <CostLine key={line.id} form={form} line={line} number={index + 1} />
        ),
      )}
      {addButton}
    </Section>
  );
}
