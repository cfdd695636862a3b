import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_OVERLAP, SPACING } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import { KeyboardAwareScrollView } from '../services/keyboard';
import Entrance from './Entrance';
import InvalidFieldScroller from './form/InvalidFieldScroller';
import Header from './Header';
import StatusBarBackdrop from './StatusBarBackdrop';
import StickyBar, { KEYBOARD_CLEARANCE } from './StickyBar';

/**
 * The frame of a screen: Header (which receives the remaining props), content, and `footer` in a StickyBar.
 * - By default the content scrolls, with gutters and gaps. On a tab, the header scrolls with it.
 * - With `scrollable={false}` the content fills the space and handles useBottomInset itself. `headerCard`
 *   is then an optional fixed element that overlaps the header.
 */
export default function Screen({ scrollable = true, headerCard, footer, children, ...headerProps }) {
  const scrollViewRef = useRef(null);
  const bottomInset = useBottomInset();
  const isHeaderScrolling = scrollable && Boolean(headerProps.isTab);
  const header = <Header isOverlapped={isHeaderScrolling || Boolean(headerCard)} {...headerProps} />;
  const paddingBottom = SPACING.xxl + (footer ? 0 : bottomInset);

  return (
    <View style={styles.fill}>
      {!isHeaderScrolling && (
        <View style={styles.fixedHeader}>
          {header}
          {headerCard && <View style={styles.headerCard}>{headerCard}</View>}
        </View>
      )}
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
        >
          {isHeaderScrolling && header}
          <Entrance
            style={[styles.content, isHeaderScrolling && styles.overlappingContent, { paddingBottom }]}
          >
            <InvalidFieldScroller scrollViewRef={scrollViewRef}>{children}</InvalidFieldScroller>
          </Entrance>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {isHeaderScrolling && <StatusBarBackdrop />}
      {footer && <StickyBar>{footer}</StickyBar>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fixedHeader: { zIndex: 1 },
  headerCard: { marginTop: -HEADER_OVERLAP, marginHorizontal: SPACING.lg },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  overlappingContent: { marginTop: -HEADER_OVERLAP, paddingTop: 0 },
});
