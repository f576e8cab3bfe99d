/** Anything that can be tapped. It shows that it is pressed, or that it cannot be. */
import { Pressable } from 'react-native';
import { stylesBy } from './stylesBy';

const faded = stylesBy((opacity) => ({ opacity }));
const opacityOf = ({ pressed, hovered }) => (pressed ? 0.6 : hovered ? 0.88 : 1);

export function Touchable({ label, role = 'button', style, ...props }) {
  // A browser's Pressable takes the space bar only as a button.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={pressOnSpace}
      style={(state) => [style, faded(props.disabled && !props['aria-busy'] ? 0.45 : opacityOf(state))]}
      {...props}
    />
  );
}
