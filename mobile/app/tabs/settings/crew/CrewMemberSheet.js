/** One name on the crew list, with its rate by the hour or by the day. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { AmountField } from '@/components/fields/AmountField';
import { ChipsField } from '@/components/fields/ChipsField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { useReportWords } from '@/context/reportWords';
import { useCrewMemberForm } from '@/hooks/crew/useCrewMemberForm';

const RATES = {
  hourlyRate: { choiceKey: 'crew.byHour', labelKey: 'timesheet.hourlyRate', hintKey: 'crew.hourlyRateHint' },
  dayRate: { choiceKey: 'crew.byDay', labelKey: 'crew.dayRate', hintKey: 'crew.dayRateHint' },
};

/** `waiting` is the name's hours that have no rate, if it has any. */
export function CrewMemberSheet({ member, waiting, onClose }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const name = member?.name ?? waiting?.name;
  const { form, rateField, chooseRate, takeOff, isTakingOff } = useCrewMemberForm({
    member,
    name,
    onDone: onClose,
  });
  const options = Object.entries(RATES).map(([value, { choiceKey }]) => ({ value, label: t(choiceKey) }));
  return (
    <FormSheet title={name ?? t('crew.addName')} form={form} onClose={onClose}>
      {/* The waiting hours are found by this name, so it is changed only once it is on the list. */}
      {(member || !waiting) && (
        <TextField
          label={t('log.fields.name')}
          autoCapitalize="words"
          autoFocus={!name}
          {...form.field('name')}
        />
      )}
      <ChipsField label={t('crew.paidBy')} options={options} value={rateField} onChange={chooseRate} />
      <AmountField
        label={t(RATES[rateField].labelKey)}
        hint={t(RATES[rateField].hintKey)}
        autoFocus={Boolean(waiting)}
        onSubmitEditing={form.submit}
        {...form.field(rateField)}
      />
      {waiting && <Notice text={t('crew.pricesWaiting', words.inHours(waiting.hours))} />}
      {member && !waiting && <Notice text={t('crew.rateFromNow')} />}
      {member && <Button kind="danger" label={t('crew.remove')} busy={isTakingOff} onPress={takeOff} />}
    </FormSheet>
  );
}
