/** All text. `variant` names a style in constants/type, and `tone` a colour of the palette. */
import { Text as NativeText } from 'react-native';
import { palette } from '@/constants/palette';
import { type } from '@/constants/type';
import { stylesBy } from './stylesBy';

const HEADINGS = { title: 1, heading: 2 };

const lookOf = stylesBy((variant, tone, align) => ({
  ...type[variant],
  color: palette[tone],
  textAlign: align,
  flexShrink: 1,
  minWidth: 0,
}));

export function Text({ variant = 'body', tone = 'ink', align, style, ...props }) {
  const level = HEADINGS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[lookOf(variant, tone, align), style]}
      {...props}
    />
  );
}
