import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useBlockGuest } from '../../hooks/useBlockGuest';
import Button from '../Button';
import Row from '../Row';

/** What one guest can do about another. */
export default function GuestSafetyActions({ guest, onReport, onBlocked }) {
  const blockGuest = useBlockGuest();
  const [handleBlock, isBlocking] = useAction(async () => {
    if (await blockGuest(guest)) onBlocked();
  });
  return (
    <Row wrap>
      <Button
        label="Report"
        icon="flag-outline"
        variant="secondary"
        compact
        style={styles.button}
        onPress={onReport}
      />
      <Button
        label="Block"
        icon="cancel"
        variant="danger"
        compact
        busy={isBlocking}
        style={styles.button}
        onPress={handleBlock}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
