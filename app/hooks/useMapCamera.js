import { useState } from 'react';
import { ZOOM } from '../constants/map';
import { createRevealingCamera } from '../services/mapGeometry';

/**
 * Returns `[camera, moveCamera(point, zoom)]` for a useMapPins result. The camera starts on the hostel,
 * centres the selected pin above `bottomPadding`, and zooms out when a new filter's pins are out of view.
 */
export function useMapCamera({ hostelPin, selectedPin, filter, filteredPins }, { viewport, bottomPadding }) {
  const [camera, setCamera] = useState({ lat: hostelPin.lat, lng: hostelPin.lng, zoom: ZOOM.neighbourhood });

  const selectionKey = selectedPin ? [selectedPin.lat, selectedPin.lng, bottomPadding].join() : null;
  const [previousSelectionKey, setPreviousSelectionKey] = useState(null);
  if (selectionKey !== previousSelectionKey) {
    setPreviousSelectionKey(selectionKey);
    if (selectedPin) setCamera({ lat: selectedPin.lat, lng: selectedPin.lng, bottomPadding });
  }

  const [previousFilter, setPreviousFilter] = useState(filter);
  if (filter !== previousFilter) {
    setPreviousFilter(filter);
    const revealingCamera = viewport && createRevealingCamera(viewport, filteredPins);
    if (revealingCamera) setCamera(revealingCamera);
  }

  return [camera, ({ lat, lng }, zoom) => setCamera({ lat, lng, zoom })];
}
