import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { recordSheetDismissal, waitForSheetDismissal } from '../../services/sheetDismissal';
import AppModal from './AppModal';

/** Shows `children` over the app for as long as it is mounted. `isNested` is true inside another SheetModal. */
export default function SheetModal({ isNested = false, ...props }) {
  // A layout effect, so that DoubleTapGuard appears in the same frame in which the sheet disappears.
  useLayoutEffect(() => recordSheetDismissal, []);
  // When two nested modals close together, UIKit dismisses only the inner one, and the outer one blocks touches.
  return isNested && Platform.OS === 'ios' ? <Overlay {...props} /> : <PresentedModal {...props} />;
}

function PresentedModal(modalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    waitForSheetDismissal().then(() => setIsPresented(true));
  }, []);

  return <AppModal visible={isPresented} {...modalProps} />;
}

function Overlay({ children }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
