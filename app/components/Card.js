import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import Touchable from './Touchable';

/** Becomes a button when `onPress` is set. Use `padded={false}` around ListRows and photos. */
export default function Card({ padded = true, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, padded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.card, boxShadow: SHADOWS.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
