import { useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';
import { interceptHistoryNavigation } from '../../services/browser/history';

/** An edge-to-edge Modal. Android's back button, the browser's Back and the Escape key call `onClose`. */
export default function AppModal({ label, onClose, ...modalProps }) {
  const requestClose = useEffectEvent(onClose);
  useEffect(() => interceptHistoryNavigation(() => requestClose()), []);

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
