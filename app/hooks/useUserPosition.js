import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { hasLocationPermission, requestPosition, watchPosition } from '../services/location';

/** Tracks the device's position while the screen is focused. Only `locateUser` asks for permission. */
export function useUserPosition() {
  const [isPermitted, setIsPermitted] = useState(false);
  const [position, setPosition] = useState(null);

  useFocusEffect(
    useCallback(() => {
      hasLocationPermission().then(setIsPermitted);
    }, []),
  );
  useFocusEffect(useCallback(() => (isPermitted ? watchPosition(setPosition) : undefined), [isPermitted]));

  /** Resolves with the position, or null when it is refused or unavailable. */
  async function locateUser() {
    const currentPosition = await requestPosition();
    setIsPermitted(currentPosition !== null);
    setPosition(currentPosition);
    return currentPosition;
  }

  return { position, locateUser };
}
