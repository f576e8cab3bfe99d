/** An amount that may be negative. A phone's decimal keypad has no minus, so the sign is a choice in words. */
import { useState } from 'react';
import { fromCents, toCents } from '#rules';
import { AmountField } from '@/components/fields/AmountField';
import { ChipsField } from '@/components/fields/ChipsField';
import { Stack } from '@/components/Layout';

const LEADING_MINUS = /^\s*[-−–]\s*/;

/** A blank or unreadable amount is no string, and has no sign. */
function withSign(value, isLess) {
  if (typeof value !== 'string') return value;
  const size = Math.abs(toCents(value));
  return fromCents(isLess ? 0 - size : size);
}

/** `more` and `less` word the two signs. Unless `isSigned`, they are offered only while the amount is negative. */
export function SignedAmountField({ value, onChange, more, less, isSigned, ...props }) {
  const [isLess, setLess] = useState(() => value !== withSign(value, false));

  function change(amount, willBeLess) {
    setLess(willBeLess);
    onChange(withSign(amount, willBeLess));
  }

  /** A minus that is typed or pasted makes the choice, and the field reads the rest. */
  function type(amount) {
    if (!LEADING_MINUS.test(amount?.typed ?? '')) return change(amount, isLess);
    const typed = amount.typed.replace(LEADING_MINUS, '');
    return change(typed ? { typed } : null, true);
  }

  const signs = [
    { value: false, label: more },
    { value: true, label: less },
  ];
  return (
    <Stack gap="sm">
      <AmountField value={withSign(value, false)} onChange={type} {...props} />
      {(isSigned || isLess) && (
        <ChipsField options={signs} value={isLess} onChange={(chosen) => change(value, chosen)} />
      )}
    </Stack>
  );
}
