import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDismissalCount, subscribeToDismissals } from '../../services/sheetDismissal';

const DOUBLE_TAP_MS = 500;

/**
 * Covers its parent for DOUBLE_TAP_MS after any sheet closes and, with `isActiveOnMount`, after mounting.
 * The second tap of a double tap would otherwise press whichever button has appeared under the finger.
 */
export default function DoubleTapGuard({ isActiveOnMount = false }) {
  const dismissalCount = useSyncExternalStore(subscribeToDismissals, getDismissalCount);
  const [expiredCount, setExpiredCount] = useState(isActiveOnMount ? null : dismissalCount);
  const isActive = expiredCount !== dismissalCount;

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => setExpiredCount(dismissalCount), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isActive, dismissalCount]);

  return isActive ? <View collapsable={false} style={[StyleSheet.absoluteFill, styles.cover]} /> : null;
}

const styles = StyleSheet.create({ cover: { zIndex: 2 } });
