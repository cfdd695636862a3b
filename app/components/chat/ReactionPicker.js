import { REACTION_EMOJI } from '@bunkside/rules/chat.js';
import { RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';

export default function ReactionPicker({ selectedEmoji, onSelect }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.picker}>
      {REACTION_EMOJI.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={`React with ${emoji}`}
          aria-pressed={emoji === selectedEmoji}
          accessibilityState={{ selected: emoji === selectedEmoji }}
          onPress={() => onSelect(emoji)}
          style={[styles.disc, emoji === selectedEmoji && styles.selected]}
        >
          <AppText variant="tabTitle" allowFontScaling={false}>
            {emoji}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { justifyContent: 'space-between' },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.mutedTint,
  },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
