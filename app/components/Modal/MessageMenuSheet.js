import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useBlockGuest } from '../../hooks/useBlockGuest';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useSession } from '../../hooks/useSession';
import { copyText } from '../../services/clipboard';
import { selectDisplayedMessages } from '../../store/chat/selectors';
import { updateDraft } from '../../store/chatSlice';
import { hasGuestProfile } from '../chat/AuthorAvatar';
import Quote from '../chat/Quote';
import ReactionPicker from '../chat/ReactionPicker';
import ListRow from '../ListRow';
import Sheet from './Sheet';

/** The actions on one message. It disappears if the message is deleted while it is open. */
export default function MessageMenuSheet({ messageId, isPinned, onReport, onClose }) {
  const dispatch = useDispatch();
  const { id: viewerId, isStaff } = useSession();
  const message = useSelector((state) =>
    selectDisplayedMessages(state).findLast(({ id }) => id === messageId),
  );
  const { toggleReaction, broadcastMessage, unpinMessage, deleteMessage } = useMessageActions();
  const blockGuest = useBlockGuest();
  const [closeAndRun] = useAction((action) => {
    onClose();
    return action(message);
  });
  if (!message) return null;

  const { authorId, authorName, body } = message;
  const quote = { id: messageId, authorId, authorName, body };
  const isOwn = authorId === viewerId;
  const isFromPerson = !message.notice;
  const canReport = isFromPerson && !isOwn && !isStaff;
  const items = [
    isFromPerson && {
      icon: 'reply',
      title: 'Reply',
      action: () => dispatch(updateDraft({ replyTo: quote })),
    },
    { icon: 'content-copy', title: 'Copy', action: () => copyText(body) },
    isStaff &&
      isFromPerson &&
      !isPinned && {
        icon: 'bullhorn-outline',
        tone: 'warning',
        title: 'Mark as broadcast',
        action: broadcastMessage,
      },
    isStaff && isPinned && { icon: 'pin-off-outline', tone: 'warning', title: 'Unpin', action: unpinMessage },
    canReport && { icon: 'flag-outline', tone: 'warning', title: 'Report', action: onReport },
    canReport &&
      hasGuestProfile(message) && {
        icon: 'account-cancel-outline',
        tone: 'danger',
        title: `Block ${authorName}`,
        action: () => blockGuest({ id: authorId, displayName: authorName }),
      },
    (isOwn || isStaff) && {
      icon: 'trash-can-outline',
      tone: 'danger',
      title: 'Delete',
      action: deleteMessage,
    },
  ];

  return (
    <Sheet visible title="Message options" padded={false} onClose={onClose}>
      <View style={styles.summary}>
        <Quote quote={quote} />
        {isFromPerson && (
          <ReactionPicker
            selectedEmoji={message.reactions[viewerId]}
            onSelect={(emoji) => closeAndRun(() => toggleReaction(message, emoji))}
          />
        )}
      </View>
      {items.filter(Boolean).map(({ action, ...rowProps }) => (
        <ListRow key={rowProps.title} actionIcon={null} onPress={() => closeAndRun(action)} {...rowProps} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
