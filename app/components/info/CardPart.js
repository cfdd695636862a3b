import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';

/** A part of a card under a divider, with an optional `title`. */
export default function CardPart({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.part}>
      {Boolean(title) && (
        <AppText role="heading" aria-level={3} weight="bold">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  part: { gap: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
