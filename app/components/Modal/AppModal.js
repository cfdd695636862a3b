import { useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';
import { interceptHistoryNavigation } from '../../services/browser/history';
import { captureKeyboardFocus } from '../../services/browser/keyboardFocus';

/** An edge-to-edge Modal. Android's back button, the browser's Back and the Escape key call `onClose`. */
export default function AppModal({ label, onClose, ...modalProps }) {
  const requestClose = useEffectEvent(onClose);
  useEffect(() => interceptHistoryNavigation(() => requestClose()), []);
  // react-native-web notes the opener too late to return the focus when a field has autoFocus.
  useEffect(() => captureKeyboardFocus(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      {...modalProps}
    />
  );
}
