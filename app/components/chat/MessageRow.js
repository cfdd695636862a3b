import { memo } from 'react';
import { View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AuthorAvatar from './AuthorAvatar';
import AuthorLine from './AuthorLine';
import MessageBubble from './MessageBubble';
import ReactionChips from './ReactionChips';
import SendFailure from './SendFailure';

function MessageRow({ message, isOwn, startsGroup, isHighlighted, handlers }) {
  const styles = useStyles();
  const showsAuthor = startsGroup && !isOwn;
  return (
    <View
      testID="chat-message"
      style={[
        styles.row,
        isOwn && styles.ownRow,
        startsGroup && styles.groupStart,
        isHighlighted && styles.highlighted,
      ]}
    >
      <View style={styles.avatarColumn}>
        {showsAuthor && <AuthorAvatar message={message} onOpenProfile={handlers.openProfile} />}
      </View>
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        {showsAuthor && <AuthorLine message={message} />}
        <MessageBubble message={message} isOwn={isOwn} handlers={handlers} />
        {message.reactions && (
          <ReactionChips
            reactions={message.reactions}
            onToggle={(emoji) => handlers.toggleReaction(message, emoji)}
          />
        )}
        {Boolean(message.error) && <SendFailure entry={message} />}
      </View>
    </View>
  );
}

export default memo(MessageRow);

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.md, paddingVertical: 2 },
  ownRow: { justifyContent: 'flex-end' },
  groupStart: { marginTop: SPACING.sm },
  highlighted: { backgroundColor: colors.infoTint },
  avatarColumn: { width: TOUCH_TARGET_SIZE },
  column: { width: '80%', alignItems: 'flex-start' },
  ownColumn: { alignItems: 'flex-end' },
}));
