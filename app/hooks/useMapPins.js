import { createHostelPin, createMeetingPins, createPlacePins, filterPins } from '@bunkside/rules/pins.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { activityApi } from '../services/api/activityApi';
import { useHostelNow } from './useHostelNow';

/** Returns the pins of the Map tab with their filter and selection. The selection is the route's `pinId`. */
export function useMapPins({ hostel, places }) {
  const navigation = useNavigation();
  const selectedId = useRoute().params?.pinId;
  const now = useHostelNow();
  const { data: activities } = activityApi.useGetActivitiesQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const [filter, setFilter] = useState('all');
  const [areMeetingPointsShown, setAreMeetingPointsShown] = useState(false);

  const hostelPin = createHostelPin(hostel);
  const placePins = useMemo(() => createPlacePins(places, hostel), [places, hostel]);
  const meetingPins = useMemo(
    () => createMeetingPins(activities ?? [], hostel, now),
    [activities, hostel, now],
  );
  const filteredPins = useMemo(() => filterPins(placePins, filter), [placePins, filter]);
  const visiblePins = useMemo(
    () => (areMeetingPointsShown ? [...filteredPins, ...meetingPins] : filteredPins),
    [areMeetingPointsShown, filteredPins, meetingPins],
  );

  function selectPin(pin) {
    navigation.setParams({ pinId: pin?.id });
  }

  function selectFilter(selectedFilter) {
    setFilter(selectedFilter);
    selectPin(null);
  }

  return {
    hostelPin,
    placePins,
    filteredPins,
    visiblePins,
    selectedPin: [hostelPin, ...placePins, ...meetingPins].find((pin) => pin.id === selectedId),
    selectPin,
    filter,
    selectFilter,
    meetingPoints: {
      count: meetingPins.length,
      isShown: areMeetingPointsShown,
      toggle: () => setAreMeetingPointsShown(!areMeetingPointsShown),
    },
  };
}
