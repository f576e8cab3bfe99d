/** The amount, hours and percentage fields, key by key. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { CURRENCIES, LANGUAGES } from '#rules';
import { AmountField } from '@/components/fields/AmountField';
import { HoursField } from '@/components/fields/HoursField';
import { PercentField } from '@/components/fields/PercentField';
import { FormatProvider } from '@/context/format';
import { i18next } from '@/services/i18n';

const speak = (language) => act(() => i18next.changeLanguage(language));
const input = () => screen.getByLabelText('Field');
const enter = (text) => fireEvent.changeText(input(), text);

/** Gives a function that reads what the form has been handed. */
function mount(Field, { currency = 'EUR', stored = null } = {}) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState(stored);
    return (
      <Field
        label="Field"
        value={value}
        onChange={(next) => [onChange, setValue].forEach((tell) => tell(next))}
      />
    );
  }
  render(
    <FormatProvider currency={currency}>
      <Form />
    </FormatProvider>,
  );
  return () => onChange.mock.lastCall?.[0];
}

beforeEach(() => i18next.changeLanguage('en'));

test('the text stays as typed, with no error on the way to a good amount', () => {
  const handed = mount(AmountField);
  const typed = '1.234,5';
  for (let length = 1; length <= typed.length; length += 1) {
    enter(typed.slice(0, length));
    expect(input()).toHaveDisplayValue(typed.slice(0, length));
    expect(screen.queryByRole('alert')).toBeNull();
  }
  expect(screen.getByText('= €1,234.50')).toBeOnTheScreen();
  expect(handed()).toBe('1234.50');
});

test.each([
  ['1.500', 'This can mean two amounts. Write 1500 for €1,500.00, or 1.50 for €1.50.'],
  ['$12', 'That is another currency. Your company uses Euro (EUR).'],
  ['1000000000', 'The largest amount is €999,999,999.99.'],
])('leaving %s says why, and takes back the amount before it', (typed, message) => {
  const handed = mount(AmountField, { stored: '5.00' });
  enter(typed);
  fireEvent(input(), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(handed()).toEqual({ typed });
});

test('blank is missing, not zero', () => {
  const handed = mount(AmountField, { stored: '5.00' });
  enter(' ');
  expect(handed()).toBeNull();
});

test('a change of language rewrites the text and keeps the amount', async () => {
  const handed = mount(AmountField);
  enter('1,234');
  await speak('de');
  expect(input()).toHaveDisplayValue('1234');
  expect(screen.getByText('= 1.234,00 €')).toBeOnTheScreen();
  expect(handed()).toBe('1234.00');
});

test('a draft’s unreadable text is handed over once a change of language gives it a meaning', async () => {
  const handed = mount(AmountField, { stored: { typed: '1.500' } });
  expect(screen.getByRole('alert')).toHaveTextContent(/two amounts/);
  await speak('de');
  expect(input()).toHaveDisplayValue('1.500');
  expect(screen.getByText('= 1.500,00 €')).toBeOnTheScreen();
  expect(handed()).toBe('1500.00');

  await speak('en');
  expect(input()).toHaveDisplayValue('1500');
  expect(handed()).toBe('1500.00');
});

test('such a draft that is opened in the other language is handed over too', async () => {
  await i18next.changeLanguage('de');
  expect(mount(AmountField, { stored: { typed: '1.500' } })()).toBe('1500.00');
});

test.each([
  ['an amount', AmountField, ['1.500', '1,500', '1.234,5', "12'50", '€10,000', '10 lei', 'x']],
  ['hours', HoursField, ['7,5', '7.5', '7:30', '25']],
  ['a percentage', PercentField, ['20,5', '20.5', '1.500']],
])('%s is red exactly when the form has no value, through every language', async (_name, Field, texts) => {
  const handed = mount(Field);
  for (const text of texts) {
    enter(text);
    fireEvent(input(), 'blur');
    for (const language of [...LANGUAGES, 'en']) {
      await speak(language);
      const value = handed();
      expect(screen.queryAllByRole('alert')).toHaveLength(value.typed ? 1 : 0);
      // Typing what it shows gives the same value.
      enter(input().props.value);
      fireEvent(input(), 'blur');
      expect(handed()).toEqual(value);
    }
  }
});

test.each(LANGUAGES)(
  'in %s a stored amount opens as text that means the same, in every currency',
  async (language) => {
    await i18next.changeLanguage(language);
    for (const currency of CURRENCIES) {
      const handed = mount(AmountField, { currency, stored: '1234.50' });
      expect(handed()).toBeUndefined();
      enter(`${input().props.value} `);
      expect(handed()).toBe('1234.50');
      screen.unmount();
    }
  },
);

test('hours with a point are spelt out, so that nobody takes them for minutes', () => {
  const handed = mount(HoursField);
  enter('7.30');
  expect(screen.getByText('= 7 h 18 min')).toBeOnTheScreen();
  enter('7:30');
  expect(handed()).toBe(7.5);
});
