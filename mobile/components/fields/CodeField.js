/** Six boxes for an email code or an invite code. */
import { Children, cloneElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';
import { LIMITS } from '#rules';
import { palette } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { type } from '@/constants/type';
import { Field } from './Field';

const { codeLength } = LIMITS;

/** The library's boxes, taught to take a pasted or autofilled code, and to name themselves to a screen reader. */
class Boxes extends OTPTextView {
  show(code, focusAt) {
    this.props.handleTextChange(code);
    const next = Math.min(focusAt, code.length, codeLength - 1);
    this.setState({ otpText: [...code] }, () => this.inputs[next].focus());
  }

  onTextChange = (text, index) => {
    const code = this.state.otpText.join('');
    const typed = text.toUpperCase().replace(/[^0-9A-Z]/g, '');
    // A box that was full reports its old character beside the new ones.
    const added =
      typed.length > 1 && typed.length !== codeLength ? typed.replace(code[index] ?? '', '') : typed;
    if (added.length >= codeLength) return this.show(added.slice(-codeLength), codeLength);
    const changed = code.slice(0, index) + added + code.slice(index + Math.max(1, added.length));
    return this.show(changed.slice(0, codeLength), index + added.length);
  };

  onKeyPress = (event, index) => {
    const code = this.state.otpText.join('');
    if (event.nativeEvent.key !== 'Backspace' || code[index]) return;
    event.preventDefault?.();
    this.show(code.slice(0, -1), codeLength);
  };

  render() {
    const row = super.render();
    const named = (box, index) => cloneElement(box, { 'aria-label': this.props.nameBox(index + 1) });
    return cloneElement(row, {}, Children.map(row.props.children, named));
  }
}

export function CodeField({ label, hint, error, value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint} error={error}>
      <Boxes
        inputCount={codeLength}
        defaultValue={value}
        handleTextChange={onChange}
        nameBox={(place) => t('auth.codeBox', { label, place, length: codeLength })}
        maxLength={undefined}
        autoFocus
        autoCapitalize="characters"
        tintColor={error ? palette.red : palette.active}
        offTintColor={error ? palette.red : palette.fieldBorder}
        containerStyle={styles.row}
        textInputStyle={styles.box}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  box: {
    flex: 1,
    width: 0,
    height: 'auto',
    minHeight: target.glove,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.card,
    backgroundColor: palette.fieldFill,
    color: palette.ink,
    fontFamily: type.subfigure.fontFamily,
    fontSize: type.subfigure.fontSize,
    fontWeight: 'normal',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
