/** Anything that can be tapped. It shows that it is pressed, or that it cannot be. */
import { Pressable } from 'react-native';

const opacityOf = ({ pressed, hovered }) => (pressed ? 0.6 : hovered ? 0.88 : 1);

export function Touchable({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={(state) => [style, { opacity: props.disabled ? 0.45 : opacityOf(state) }]}
      {...props}
    />
  );
}
