/** A day's box with the system's calendar: a dialog on Android, unfolding below the box on iOS. */
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dayToDate, localDay } from '#rules';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';
import { BoxButton } from './Field';

export function DayPicker({ value, onChange, min, max, ...props }) {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);

  function toggle() {
    // iOS reports no tap on the day that is already marked, so an empty field takes that day at once.
    if (!value && Platform.OS === 'ios') onChange(today());
    setOpen(!isOpen);
  }

  return (
    <>
      <BoxButton text={value && format.day(value)} icon="calendar-outline" onPress={toggle} {...props} />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={format.locale}
          value={dayToDate(value || today())}
          minimumDate={dayToDate(min)}
          maximumDate={dayToDate(max)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(localDay(date));
          }}
        />
      )}
    </>
  );
}
