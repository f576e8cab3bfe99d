/**
 * The base of the amount, hours and percentage fields. It keeps the text as typed, and hands the form what it
 * means: a value in wire format, null when blank, or `{ typed }` when unreadable, which no schema accepts.
 * The text and the value always agree, whatever happens to the language, the region or the currency.
 */
import isEqual from 'lodash/isEqual.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { tabularFigures } from '@/constants/type';
import { TextField } from './TextField';

/** `read(text)` gives `{ value, understood? }` or `{ problem }`, in words; `write(value)` gives a value's text. */
export function NumberField({ value, onChange, read, write, error, hint, onBlur, style, ...props }) {
  const [typed, setTyped] = useState('');
  const [hasLeft, setLeft] = useState(true);

  const meaningOf = (text) => (text.trim() === '' ? null : (read(text).value ?? { typed: text }));
  const stored = (value ?? '') === '' ? '' : (value.typed ?? write(value));
  const text = isEqual(meaningOf(typed), value ?? null) ? typed : stored;
  const { understood, problem } = text.trim() === '' ? {} : read(text);

  // Text that was unreadable may have a meaning in another language, region or currency.
  const hasBecomeReadable = Boolean(value?.typed) && !problem;
  if (hasBecomeReadable && typed !== text) setTyped(text);
  const handOver = useEffectEvent(() => onChange(meaningOf(text)));
  useEffect(() => {
    if (hasBecomeReadable) handOver();
  }, [hasBecomeReadable]);

  function change(next) {
    setTyped(next);
    setLeft(false);
    onChange(meaningOf(next));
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
