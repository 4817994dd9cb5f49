import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** A Pressable with the button role that dims while it is pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
