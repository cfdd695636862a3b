import { useState } from 'react';
import { ZOOM } from '../constants/map';

/**
 * Returns `[camera, moveCamera(point, zoom)]`. The camera starts on the hostel, and moves to `selectedPin`
 * whenever the pin or `bottomPadding`, the space that its card needs, changes.
 */
export function useMapCamera({ hostelPin, selectedPin, bottomPadding }) {
  const [camera, setCamera] = useState({ lat: hostelPin.lat, lng: hostelPin.lng, zoom: ZOOM.neighbourhood });
  const [followedKey, setFollowedKey] = useState(null);
  const selectionKey = selectedPin ? [selectedPin.lat, selectedPin.lng, bottomPadding].join() : null;

  if (selectionKey !== followedKey) {
    setFollowedKey(selectionKey);
    if (selectedPin) setCamera({ lat: selectedPin.lat, lng: selectedPin.lng, bottomPadding });
  }

  return [camera, ({ lat, lng }, zoom) => setCamera({ lat, lng, zoom })];
}
