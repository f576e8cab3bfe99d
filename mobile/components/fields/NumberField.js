/**
 * The base of the amount, hours and percentage fields. It keeps the text as typed, and hands the form what it
 * means: a value in wire format, null when blank, or `{ typed }` when unreadable, which no schema accepts.
 */
import { useState } from 'react';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { TextField } from './TextField';

const isSame = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** `read(text)` gives `{ value, understood? }` or `{ problem }`, in words; `write(value)` gives a value's text. */
export function NumberField({ value, onChange, read, write, error, hint, onBlur, style, ...props }) {
  const { locale } = useFormat();
  const [typing, setTyping] = useState(null);
  const [hasLeft, setLeft] = useState(true);

  const isAsTyped = typing?.locale === locale && isSame(typing.value, value);
  const stored = (value ?? '') === '' ? '' : (value.typed ?? write(value));
  const text = isAsTyped ? typing.text : stored;
  const { understood, problem } = text.trim() === '' ? {} : read(text);

  function change(typed) {
    const next = typed.trim() === '' ? null : (read(typed).value ?? { typed });
    setTyping({ text: typed, value: next, locale });
    setLeft(false);
    onChange(next);
  }

  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      autoComplete="off"
      {...props}
      value={text}
      onChange={change}
      style={[tabularFigures, style]}
      onBlur={(event) => {
        setLeft(true);
        onBlur?.(event);
      }}
      // Halfway through "1,234.50" the text is unreadable, so it turns red only once the user moves on.
      error={error || hasLeft ? (problem ?? error) : undefined}
      hint={problem ?? [understood, hint].filter(Boolean).join(' · ')}
    />
  );
}
