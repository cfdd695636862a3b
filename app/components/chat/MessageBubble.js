import { getTimePart } from '@bunkside/rules/time.js';
import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useLongPress } from '../../hooks/useLongPress';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';
import MessageText from './MessageText';
import Quote from './Quote';

const TAIL_RADIUS = 5;

function getStatusText({ sentAt, error }) {
  if (sentAt) return getTimePart(sentAt);
  return error ? 'Not sent' : 'Sending…';
}

/** `message` is a stored message, or an outbox entry, which has no `id` and no menu. */
export default function MessageBubble({ message, isOwn, handlers }) {
  const styles = useStyles();
  const hasPrimaryBackground = isOwn && !message.broadcast && !message.error;
  const openMenu = message.id ? () => handlers.openMenu(message.id) : undefined;
  const longPressProps = useLongPress(openMenu);
  const bubbleStyle = [
    styles.bubble,
    isOwn ? styles.own : styles.other,
    message.broadcast && styles.broadcast,
    message.error && styles.refused,
  ];

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openMenu}
      {...longPressProps}
      style={({ pressed }) => [bubbleStyle, pressed && styles.pressed]}
    >
      {/* A button may not contain links, so keyboards and screen readers get this one, behind the content. */}
      {openMenu && (
        <Touchable
          aria-label={`Options for ${isOwn ? 'your' : `${message.authorName}’s`} message`}
          onPress={openMenu}
          style={[StyleSheet.absoluteFill, styles.menuButton]}
        />
      )}
      {message.broadcast && (
        <Row gap="xs">
          <Icon name="bullhorn" size={16} color="warning" />
          <AppText variant="caption" weight="bold" color="warning">
            Broadcast
          </AppText>
        </Row>
      )}
      {message.replyTo && (
        <Quote
          quote={message.replyTo}
          onPress={() => handlers.revealMessage(message.replyTo.id)}
          style={styles.quote}
        />
      )}
      <View style={styles.content}>
        <MessageText body={message.body} color={hasPrimaryBackground ? 'onHeader' : 'text'} />
        <AppText variant="tiny" color={hasPrimaryBackground ? 'onHeader' : 'muted'} style={styles.status}>
          {getStatusText(message)}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
  },
  // The dark theme's primary green is too bright for a screen of bubbles.
  own: {
    borderTopRightRadius: TAIL_RADIUS,
    borderColor: colors.transparent,
    backgroundColor: colors.headerGradient[0],
  },
  other: { borderTopLeftRadius: TAIL_RADIUS, borderColor: colors.divider, backgroundColor: colors.card },
  broadcast: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  refused: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  pressed: { opacity: 0.8 },
  menuButton: { borderRadius: RADIUS.xl },
  quote: { marginHorizontal: -6 },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.sm },
  status: { marginLeft: 'auto' },
}));
