import { formatDayAndTime } from '@bunkside/rules/time.js';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useSession } from '../../hooks/useSession';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Button from '../Button';
import MessageText from '../chat/MessageText';
import Row from '../Row';
import Sheet from './Sheet';

export default function PinnedBroadcastsSheet({ visible, pins, now, onClose }) {
  return (
    <Sheet visible={visible} title="Pinned broadcasts" onClose={onClose}>
      {pins.map((message) => (
        <PinnedBroadcast key={message.id} message={message} now={now} />
      ))}
      {pins.length === 0 && <AppText color="muted">Nothing is pinned now.</AppText>}
    </Sheet>
  );
}

function PinnedBroadcast({ message, now }) {
  const styles = useStyles();
  const { isStaff } = useSession();
  const [unpinMessage, isUnpinning] = useAction(useMessageActions().unpinMessage);
  return (
    <View style={styles.broadcast}>
      <Row gap="md">
        <Avatar id={message.authorId} name={message.authorName} photoUrl={message.authorPhotoUrl} />
        <View style={styles.author}>
          <AppText weight="semibold">{message.authorName}</AppText>
          <AppText variant="caption" color="muted">
            {formatDayAndTime(message.sentAt, now)}
          </AppText>
        </View>
      </Row>
      <MessageText body={message.body} />
      {isStaff && (
        <Button
          label="Unpin"
          icon="pin-off-outline"
          variant="secondary"
          compact
          busy={isUnpinning}
          onPress={() => unpinMessage(message)}
          style={styles.unpin}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  broadcast: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.warningTint,
  },
  author: { flex: 1 },
  unpin: { backgroundColor: colors.card },
}));
