import { Pressable, StyleSheet } from 'react-native';

const CHECKABLE_ROLES = ['switch', 'radio'];

/** A Pressable with the button role, and pressed and disabled feedback. `onPress` receives no event. */
export default function Touchable({ role = 'button', style, disabled = false, onPress, ...pressableProps }) {
  // react-native-web handles the space key only on buttons, and the enter key only on links with an href.
  function handleKeyDown(event) {
    const isActivation =
      (event.key === ' ' && CHECKABLE_ROLES.includes(role)) || (event.key === 'Enter' && role === 'link');
    if (!isActivation || disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
