/** What a foreman does in the report form, for its tests. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { addDays, dayToDate } from '#rules';
import { today } from '@/services/clock';
import { see, tap } from '.';

export const submit = () => tap('Submit report');

export const showAllStages = () => tap(/^More stages/);

export const daysAgo = (count) => addDays(today(), -count);

export async function chooseDay(day) {
  await tap(/^Date: /);
  const calendar =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => calendar.onValueChange({}, dayToDate(day)));
}

export async function chooseSite(from, to) {
  await tap(`${from}, change site`);
  await tap(to, 'radio');
}

export const shows = (label, value) =>
  waitFor(() => expect(screen.getAllByLabelText(label).at(-1).props.value).toBe(value));

export const startsAt = (stageName, pct) => shows(`${stageName}: progress in percent`, String(pct));

/** Opens the page of Mill Lane's report that has these words. */
export async function openReport(words) {
  await tap('Projects', 'tab');
  await tap(/^Mill Lane(?!, change)/);
  await tap('Reports', 'tab');
  await tap(words);
}

export async function editReport() {
  await tap('Edit report');
  await see('Save');
}

export const storedEdits = () =>
  readdirSync(Paths.document.path, { recursive: true }).filter((name) => /edit-.*json$/.test(name));

/** Waits until the read cache on the disk has this text, so that it is there with no signal. */
export const cacheHolds = (text) =>
  waitFor(() => {
    const files = [Paths.document, Paths.cache].flatMap(({ path }) =>
      readdirSync(path, { withFileTypes: true, recursive: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name)),
    );
    expect(files.some((file) => readFileSync(file, 'utf8').includes(text))).toBe(true);
  });
