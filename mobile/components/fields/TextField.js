/** A text field. `leading` and `trailing` stand inside its box; other props go to the TextInput. */
import { use, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { palette } from '@/constants/palette';
import { space, target } from '@/constants/sizes';
import { type } from '@/constants/type';
import { OnEnter } from '../OnEnter';
import { boxStyle, Field } from './Field';

export function TextField({ label, hint, error, value, onChange, size, leading, trailing, style, ...props }) {
  const onEnter = use(OnEnter);
  const [isFocused, setFocused] = useState(false);
  // In a sheet on iOS the form's value comes one render late, and the old one would send the caret to the end.
  const [justTyped, setJustTyped] = useState(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => setJustTyped(null), [justTyped]);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={boxStyle({ size, error, isFocused })}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={justTyped ?? value ?? ''}
          onChangeText={(text) => {
            setJustTyped(text);
            onChange(text);
          }}
          placeholderTextColor={palette.placeholder}
          {...(onEnter && { onSubmitEditing: onEnter, blurOnSubmit: false })}
          {...props}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: palette.ink,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * target.normal, textAlignVertical: 'top' },
});
