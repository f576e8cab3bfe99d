/** Where a phone differs from a browser: its keychain, its calendar, its keyboard and its overlays. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { picker } from 'expo-image-picker';
import { keychain } from 'expo-secure-store';
import { createRef, useState } from 'react';
import { Modal, Platform, ScrollView, TextInput, View } from 'react-native';
import { isBackedUp } from 'react-native-blob-util';
import { App } from '@/app/App';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { OverlayHost } from '@/components/Overlay';
import { Scroller } from '@/components/Scroller';
import { Sheet } from '@/components/Sheet';
import { FormatProvider } from '@/context/format';
import { cacheFile } from '@/services/device/cacheFile';
import { pickPhotos } from '@/services/device/photos';
import { see, tap } from './support';
import { snapshot } from './support/reports';

function Form({ initial, children }) {
  const [value, onChange] = useState(initial);
  return children({ value, onChange });
}

const form = (initial, children) => (
  <FormatProvider>
    <View>
      <OverlayHost>
        <Form initial={initial}>{children}</Form>
      </OverlayHost>
    </View>
  </FormatProvider>
);

test('a keychain that cannot be read leads to sign-in, not to an endless splash screen', async () => {
  for (const key of ['session', 'language']) keychain.set(key, new Error('Could not decrypt the value'));
  await renderAsync(<App />);
  expect(await see('Sign in')).toBeOnTheScreen();
});

test('a field in a sheet never hands the keyboard the text from before a keystroke', () => {
  const inSheet = (field) => (
    <Sheet title="Stage">
      <TextField label="Name" {...field} />
    </Sheet>
  );
  render(form('Rof', inSheet));
  const input = screen.UNSAFE_getByType(TextInput).instance;
  const drawn = [];
  const { render: draw } = input;
  input.render = () => (drawn.push(input.props.value), draw.call(input));

  // The native field renders once by itself on each keystroke, and compares its text with `value`.
  act(() => {
    input.props.onChangeText('Roof');
    input.forceUpdate();
  });
  expect(new Set(drawn)).toEqual(new Set(['Roof']));
});

test('the camera’s full-size copy is deleted once the photo is shrunk', async () => {
  const original = await snapshot();
  picker.choose = async () => [original];
  const { photos } = await pickPhotos('camera', { limit: 1 });
  expect([original, photos[0].file.uri].map((uri) => new File(uri).exists)).toEqual([false, true]);
});

const dateField = (field) => <DateField label="Date" {...field} />;

if (Platform.OS === 'android') {
  test('the calendar is opened once, however often the form behind it renders', async () => {
    render(form('2026-03-10', dateField));
    await tap(/^Date/);
    screen.rerender(form('2026-03-10', dateField));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 4)));
    expect(screen.getByText('Mar 4, 2026')).toBeOnTheScreen();
  });
} else {
  test('the read cache stays out of iCloud’s backup each time it is written', async () => {
    for (const text of ['first', 'second']) {
      await cacheFile.write(text);
      expect(isBackedUp(new File(Paths.document, 'read-cache.json').path)).toBe(false);
    }
  });

  test('the calendar stays open while its wheels turn, and closes on a day', async () => {
    render(form('2026-03-10', dateField));
    await tap(/^Date/);
    const choose = (date) => fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    choose(new Date(2025, 2, 10));
    choose(new Date(2025, 2, 4));
    expect(screen.UNSAFE_queryByType('DateTimePicker')).toBeNull();
    expect(screen.getByText('Mar 4, 2025')).toBeOnTheScreen();
  });

  test('a sheet over a sheet hides the first from VoiceOver, and both close at once with no native modal', () => {
    const nested = () => (
      <Sheet title="Project">
        <Sheet title="Delete" />
      </Sheet>
    );
    render(form(null, nested));
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['Delete']);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

    screen.rerender(form(null, () => null));
    expect(screen.toJSON().children).toBeNull();
  });

  test('a field that the keyboard would cover is scrolled into view, and one that it would not is left', () => {
    const field = { measureLayout: (_content, onMeasured) => onMeasured(0, 500, 300, 48) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
    const scroller = createRef();
    render(<Scroller ref={scroller} />);
    const resize = (height) =>
      fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });

    resize(700);
    expect(scroller.current.scrollTo).not.toHaveBeenCalled();
    resize(300);
    const [{ y }] = scroller.current.scrollTo.mock.lastCall;
    expect(y).toBeGreaterThanOrEqual(548 - 300);
    expect(y).toBeLessThan(500);
  });
}
