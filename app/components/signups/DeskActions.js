import { isOnBoard } from '@bunkside/rules/activityStates.js';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSendConfirmations } from '../../hooks/useSendConfirmations';
import Button from '../Button';
import Row from '../Row';

/** The sticky bar of the Sign-ups screen. */
export default function DeskActions({ list: { activity, signups }, now, onAdd }) {
  const isOffline = useIsOffline();
  const [sendConfirmations, isSending] = useSendConfirmations(activity.id);
  return (
    <Row>
      {isOnBoard(activity, now) && (
        <Button
          compact
          label="Send confirmations"
          variant="secondary"
          busy={isSending}
          disabled={isOffline || signups.length === 0}
          onPress={sendConfirmations}
          style={styles.button}
        />
      )}
      <Button compact label="Add entry" disabled={isOffline} onPress={onAdd} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, minHeight: 52 } });
