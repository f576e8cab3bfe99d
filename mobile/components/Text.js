/** All text. `variant` names a style in constants/type, and `tone` a colour of the palette. */
import { Text as NativeText } from 'react-native';
import { palette } from '@/constants/palette';
import { type } from '@/constants/type';

const HEADINGS = { title: 1, heading: 2 };

export function Text({ variant = 'body', tone = 'ink', align, style, ...props }) {
  const level = HEADINGS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[type[variant], { color: palette[tone], textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
      {...props}
    />
  );
}
