import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Logo from '../art/Logo';
import Gradient from '../Gradient';
import OfflineBanner from '../OfflineBanner';
import Panel from '../Panel';
import Row from '../Row';
import StatusBarBackdrop from '../StatusBarBackdrop';

/** The frame of the screens outside a stay: the image source `picture` takes the height that the panel leaves. */
export default function HeroScreen({ picture, title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Gradient style={[styles.hero, { paddingTop: insets.top + SPACING.xl }]}>
          <Row gap="md">
            <View aria-hidden style={styles.logoDisc}>
              <Logo size={28} />
            </View>
            <AppText variant="tabTitle" color="onHeader">
              Bunkside
            </AppText>
          </Row>
          <Image source={picture} accessibilityLabel="" contentFit="contain" style={styles.picture} />
        </Gradient>
        <Panel gap="md">
          <AppText role="heading" variant="detailTitle">
            {title}
          </AppText>
          <AppText color="muted" style={styles.message}>
            {message}
          </AppText>
          <OfflineBanner />
          {children}
        </Panel>
      </ScrollView>
      <StatusBarBackdrop />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingHorizontal: SPACING.xxl, paddingBottom: RADIUS.panel + SPACING.sm },
  logoDisc: { padding: SPACING.sm, borderRadius: RADIUS.full, backgroundColor: colors.white },
  picture: { flexGrow: 1, minHeight: 120, marginHorizontal: -SPACING.lg },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
}));
