import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBackButton } from '../../hooks/useBackButton';
import { moveKeyboardFocus } from '../../services/browser/keyboardFocus';
import AppText from '../AppText';
import Card from '../Card';
import Entrance from '../Entrance';
import IconButton from '../IconButton';
import PinActions from './PinActions';
import PinDetails from './PinDetails';

/** The floating card of the selected pin. Its text scrolls when the map is too short for it. */
export default function PinCard({ pin, onClose, onLayout }) {
  const closeButtonRef = useRef(null);
  useBackButton(onClose);
  // Selecting a pin replaces its marker, which had the focus.
  useEffect(() => moveKeyboardFocus(closeButtonRef.current), [pin.id]);

  function handleKeyUp({ key }) {
    if (key === 'Escape') onClose();
  }

  return (
    <Entrance style={styles.frame} onLayout={onLayout}>
      <Card role="region" aria-label={pin.name} style={styles.card} onKeyUp={handleKeyUp}>
        <AppText role="heading" aria-level={2} variant="cardTitle" numberOfLines={3} style={styles.title}>
          {pin.name}
        </AppText>
        <IconButton
          ref={closeButtonRef}
          icon="close"
          label="Close"
          variant="plain"
          style={styles.close}
          onPress={onClose}
        />
        <ScrollView tabIndex={0}>
          <PinDetails pin={pin} />
        </ScrollView>
        <PinActions pin={pin} />
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  card: { flexShrink: 1, gap: 10 },
  title: { marginRight: SPACING.xxl + SPACING.sm },
  close: { position: 'absolute', top: 6, right: SPACING.xs },
});
