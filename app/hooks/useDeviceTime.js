import { useEffect, useState } from 'react';

/** Returns the device's epoch time in milliseconds, updated every `intervalMs`. */
export function useDeviceTime(intervalMs = 30_000) {
  const [timeMs, setTimeMs] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return timeMs;
}
