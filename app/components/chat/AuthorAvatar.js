import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/layout';
import Avatar from '../Avatar';
import IconDisc from '../IconDisc';
import Touchable from '../Touchable';

/** Returns true unless the author is staff, the system, or a guest who deleted their data. */
export function hasGuestProfile({ authorRole, authorId }) {
  return authorRole === 'guest' && authorId !== null;
}

export default function AuthorAvatar({ message, onOpenProfile }) {
  const { authorId, authorName, authorPhotoUrl } = message;
  const avatar =
    authorId === null ? (
      <IconDisc icon="account-outline" tone="muted" />
    ) : (
      <Avatar id={authorId} name={authorName} photoUrl={authorPhotoUrl} />
    );
  if (!hasGuestProfile(message)) return <View style={styles.frame}>{avatar}</View>;
  return (
    <Touchable
      aria-label={`${authorName}’s profile`}
      onPress={() => onOpenProfile(authorId)}
      style={styles.frame}
    >
      {avatar}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
