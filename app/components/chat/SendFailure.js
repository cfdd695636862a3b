import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../constants/layout';
import { restoreToDraft } from '../../store/chat/outbox';
import { discardMessage, retryMessage } from '../../store/chatSlice';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import Row from '../Row';

/** Shows why the server refused the outbox `entry`, with the ways to resolve it. */
export default function SendFailure({ entry }) {
  const dispatch = useDispatch();
  return (
    <View style={styles.failure}>
      <AppText
        role="alert"
        aria-live="polite"
        variant="caption"
        weight="medium"
        color="danger"
        style={styles.reason}
      >
        {entry.error}
      </AppText>
      <Row wrap>
        <IconButton
          icon="trash-can-outline"
          label="Discard message"
          variant="danger"
          onPress={() => dispatch(discardMessage(entry))}
        />
        <IconButton
          icon="pencil-outline"
          label="Edit message"
          onPress={() => dispatch(restoreToDraft(entry))}
        />
        <Button label="Try again" variant="secondary" compact onPress={() => dispatch(retryMessage(entry))} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '100%', alignItems: 'flex-end', gap: SPACING.sm, paddingVertical: SPACING.xs },
  reason: { textAlign: 'right' },
});
