/** A day's box with the system's calendar: a dialog on Android, in a sheet on iOS. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dayToDate, localDay } from '#rules';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';
import { Sheet } from '../Sheet';
import { BoxButton } from './Field';

export function DayPicker({ value, onChange, min, max, ...props }) {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const marked = value || [min, today(), max].sort()[1];
  const calendar = {
    mode: 'date',
    value: dayToDate(marked),
    minimumDate: dayToDate(min),
    maximumDate: dayToDate(max),
    onValueChange(_event, date) {
      // Turning iOS's month and year wheels reports the same day of another month, which is not yet the choice.
      if (date.getDate() !== calendar.value.getDate()) setOpen(false);
      onChange(localDay(date));
    },
  };

  function open() {
    // As a component, Android's dialog would jump back to `value` on each render, such as a new GPS fix.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
    // iOS reports no tap on the day that is already marked, so an empty field takes that day at once.
    if (!value) onChange(marked);
    setOpen(true);
  }

  return (
    <>
      <BoxButton text={value && format.day(value)} icon="calendar-outline" onPress={open} {...props} />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setOpen(false)}>
          <DateTimePicker display="inline" locale={format.locale} style={CENTRED} {...calendar} />
        </Sheet>
      )}
    </>
  );
}

const CENTRED = { alignSelf: 'center' };
