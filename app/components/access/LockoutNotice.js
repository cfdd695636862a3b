import { formatCountdown } from '@bunkside/rules/lockout.js';
import { useEffect } from 'react';
import { useDeviceTime } from '../../hooks/useDeviceTime';
import Notice from '../Notice';

/** Counts down to the device time `endMs`, then calls `onEnd`. */
export default function LockoutNotice({ endMs, onEnd }) {
  const remainingSeconds = Math.max(0, Math.ceil((endMs - useDeviceTime(1000)) / 1000));
  useEffect(() => {
    if (remainingSeconds === 0) onEnd();
  }, [remainingSeconds, onEnd]);

  return (
    <Notice
      tone="warning"
      icon="timer-lock-outline"
      title={`Try again in ${formatCountdown(remainingSeconds)}`}
      message="Too many wrong passwords. The QR code at reception still works."
    />
  );
}
