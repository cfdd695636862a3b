import { REACTION_EMOJI } from '@bunkside/rules/chat.js';
import { formatCount } from '@bunkside/rules/text.js';
import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useSession } from '../../hooks/useSession';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';

function countReactions(reactions) {
  const chosenEmoji = Object.values(reactions);
  return REACTION_EMOJI.map((emoji) => ({
    emoji,
    count: chosenEmoji.filter((chosen) => chosen === emoji).length,
  })).filter(({ count }) => count > 0);
}

export default function ReactionChips({ reactions, onToggle }) {
  const styles = useStyles();
  const ownEmoji = reactions[useSession().id];
  const counts = countReactions(reactions);
  if (counts.length === 0) return null;

  return (
    <View style={styles.chips}>
      {counts.map(({ emoji, count }) => (
        <Touchable
          key={emoji}
          aria-label={`${emoji} ${formatCount(count, 'reaction')}`}
          aria-pressed={emoji === ownEmoji}
          accessibilityState={{ selected: emoji === ownEmoji }}
          onPress={() => onToggle(emoji)}
          style={styles.touchArea}
        >
          <View style={[styles.chip, emoji === ownEmoji && styles.selected]}>
            <AppText variant="caption" weight="semibold">{`${emoji} ${count}`}</AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: SPACING.xs,
    marginTop: -14,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  touchArea: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', borderRadius: RADIUS.lg },
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
