import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import { useInvalidFieldRef } from './InvalidFieldScroller';

/** Puts `label` above a control, and `error` or else `hint` below it. */
export default function FieldFrame({ label, hint, error, style, children }) {
  const fieldRef = useInvalidFieldRef(Boolean(error));
  useAnnouncement(error);
  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="small" weight="semibold">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" aria-live="polite" variant="caption" weight="medium" color="danger">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
