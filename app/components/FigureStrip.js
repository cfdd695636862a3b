import { View } from 'react-native';
import { SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import AppText from './AppText';
import Card from './Card';

/** A card with a row of `{ label, value, tone? }` figures. */
export default function FigureStrip({ figures }) {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.strip}>
      {figures.map(({ label, value, tone = 'primary' }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant="cardTitle" color={tone} centered>
            {value}
          </AppText>
          <AppText variant="tiny" color="muted" centered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', paddingVertical: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
