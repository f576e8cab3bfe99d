/** Adding a name to the crew list, changing it, and taking it off. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crewMemberSchema } from '#rules';
import { useConfirmedTask } from '../useConfirmedTask';
import { useRecordForm } from '../useRecordForm';
import { useWrites } from '../writes';
import { CREW_LIST } from './writes';

/** `member` is the one to edit, or else `name` is where a new one starts. */
export function useCrewMemberForm({ member, name = '', onDone }) {
  const { t } = useTranslation();
  const { remove } = useWrites(CREW_LIST);
  const { ask, isBusy } = useConfirmedTask();
  const [rateField, setRateField] = useState(member?.dayRate ? 'dayRate' : 'hourlyRate');
  const form = useRecordForm({
    resource: CREW_LIST,
    schema: crewMemberSchema,
    defaults: { name, hourlyRate: null, dayRate: null },
    record: member,
    onSaved: onDone,
  });

  /** A figure that was just typed goes along. One that was stored would be wrong by a factor of eight. */
  function chooseRate(next) {
    if (next === rateField) return;
    const typed = form.getValues(rateField);
    form.set(rateField, null);
    form.set(next, typed === member?.[rateField] ? member[next] : typed);
    setRateField(next);
  }

  async function takeOff() {
    const question = {
      title: t('crew.removeTitle', { name: member.name }),
      message: t('crew.removeMessage'),
      confirmLabel: t('crew.remove'),
      danger: true,
    };
    if (await ask(question, () => remove(member.id))) onDone();
  }

  return { form, rateField, chooseRate, takeOff, isTakingOff: isBusy };
}
