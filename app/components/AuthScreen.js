import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOWS, SPACING } from '../constants/layout';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { createThemedStyles } from '../hooks/useTheme';
import { KeyboardAwareScrollView } from '../services/keyboard';
import AppText from './AppText';
import Logo from './art/Logo';
import BackButton from './BackButton';
import InvalidFieldScroller from './form/InvalidFieldScroller';
import Gradient from './Gradient';
import OfflineBanner from './OfflineBanner';
import Panel from './Panel';
import StatusBarBackdrop from './StatusBarBackdrop';
import StickyBar, { KEYBOARD_CLEARANCE } from './StickyBar';

/**
 * The frame of the join and sign-in screens: the logo on a gradient, a Panel, and `footer` in a StickyBar.
 * `compact` suits long forms.
 */
export default function AuthScreen({ title, subtitle, compact = false, footer, children }) {
  const scrollViewRef = useRef(null);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = useIsShortWindow() || compact;
  const discSize = isCompact ? 80 : 112;
  const headerHeight = Math.max(discSize + 64, height * (isCompact ? 0.18 : 0.3)) + insets.top;

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <Gradient style={[styles.header, { height: headerHeight, paddingTop: insets.top }]}>
          <BackButton style={[styles.back, { top: insets.top + SPACING.lg }]} />
          <View style={[styles.disc, { width: discSize, height: discSize }]}>
            <Logo size={discSize * 0.62} />
          </View>
        </Gradient>
        <Panel gap="lg">
          <View style={styles.titles}>
            <AppText role="heading" variant="tabTitle">
              {title}
            </AppText>
            {Boolean(subtitle) && <AppText color="muted">{subtitle}</AppText>}
          </View>
          <OfflineBanner />
          <InvalidFieldScroller scrollViewRef={scrollViewRef}>{children}</InvalidFieldScroller>
        </Panel>
      </KeyboardAwareScrollView>
      <StatusBarBackdrop />
      {footer && <StickyBar>{footer}</StickyBar>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  header: { alignItems: 'center', justifyContent: 'center', paddingBottom: RADIUS.panel },
  back: { position: 'absolute', left: SPACING.xl },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.white,
    boxShadow: SHADOWS.card,
  },
  titles: { gap: SPACING.xs },
}));
