import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role, and pressed and disabled feedback. `onPress` receives no event. */
export default function Touchable({ style, disabled = false, onPress, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
