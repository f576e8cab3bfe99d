/**
 * A day's box with the browser's calendar. A date input is written in the browser's language, not the app's,
 * so it lies unseen over the box and shows itself only while it is typed in.
 */
import { use, useState } from 'react';
import { StyleSheet, unstable_createElement as createElement, View } from 'react-native-web';
import { isDay } from '#rules';
import { palette } from '@/constants/palette';
import { radius, space } from '@/constants/sizes';
import { type } from '@/constants/type';
import { useFormat } from '@/context/format';
import { Icon } from '../Icon';
import { OnEnter } from '../OnEnter';
import { Text } from '../Text';
import { boxStyle } from './Field';

export function DayPicker({ label, value, onChange, min, max, placeholder, size, error }) {
  const format = useFormat();
  const onEnter = use(OnEnter);
  const [isFocused, setFocused] = useState(false);
  const [isTyping, setTyping] = useState(false);
  return (
    <View style={boxStyle({ size, error, isFocused })}>
      <Text aria-hidden tone={value ? 'ink' : 'placeholder'} style={styles.text}>
        {isDay(value) ? format.day(value) : value || placeholder}
      </Text>
      <Icon name="calendar-outline" tone="secondary" />
      {createElement('input', {
        type: 'date',
        'aria-label': label,
        value: value ?? '',
        min,
        max,
        style: [StyleSheet.absoluteFill, styles.input, { opacity: isTyping ? 1 : 0 }],
        onChange: (event) => onChange(event.target.value || null),
        // Safari before 16 has no such call, and opens its calendar by itself.
        onClick: (event) => event.target.showPicker?.(),
        onKeyDown(event) {
          if (event.key !== 'Enter' || !onEnter) return setTyping(true);
          event.preventDefault();
          return onEnter(event);
        },
        onFocus: () => setFocused(true),
        onBlur() {
          setFocused(false);
          setTyping(false);
        },
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  input: {
    ...type.body,
    width: '100%',
    height: '100%',
    boxSizing: 'border-box',
    paddingHorizontal: space.lg,
    borderWidth: 0,
    borderRadius: radius.field,
    outlineStyle: 'none',
    backgroundColor: palette.fieldFill,
    cursor: 'pointer',
  },
});
