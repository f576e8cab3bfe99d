/** What a running job had been billed when it was imported: one line, which opens each stage's figure for correcting. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canChangeRecord, sumOf, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { RecordCard } from '@/components/Card';
import { AmountField } from '@/components/fields/AmountField';
import { FormSheet } from '@/components/FormSheet';
import { PickerSheet } from '@/components/PickerSheet';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { useOpeningBills } from '@/hooks/imports/reads';
import { useOpeningBillForm } from '@/hooks/imports/writes';

function Correction({ bill, onClose }) {
  const { t } = useTranslation();
  const form = useOpeningBillForm(bill, onClose);
  return (
    <FormSheet title={bill.stageName} form={form} onClose={onClose}>
      <AmountField label={t('imports.billedBefore')} {...form.field('amount')} />
    </FormSheet>
  );
}

export function OpeningBills({ projectId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, user } = useSession();
  const bills = useOpeningBills(projectId).items;
  const [isListing, setListing] = useState(false);
  const [opened, setOpened] = useState(null);
  if (bills.length === 0) return null;

  const title = t('imports.billedBefore');
  const total = sumOf(bills, ({ amount }) => toCents(amount));
  const optionOf = (bill) => ({
    value: bill.id,
    label: bill.stageName,
    detail: `${format.amount(bill.amount)} · ${format.day(bill.date)}`,
    disabled: !canChangeRecord({ role, userId: user.id }, bill.createdBy),
  });
  return (
    <>
      <RecordCard
        title={title}
        label={`${title}, ${format.cents(total)}`}
        figure={<Amount cents={total} />}
        onPress={() => setListing(true)}
      />
      {isListing && (
        <PickerSheet
          title={title}
          options={bills.map(optionOf)}
          onChange={(id) => setOpened(bills.find((bill) => bill.id === id))}
          onClose={() => setListing(false)}
        />
      )}
      {opened && <Correction bill={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
