import { searchPins } from '@bunkside/rules/pins.js';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useMapPins } from '../../hooks/useMapPins';
import PlaceSheet from '../Modal/PlaceSheet';
import MapHint from './MapHint';
import PlaceFilterChips from './PlaceFilterChips';
import PlaceList from './PlaceList';
import PlaceMap from './PlaceMap';

const EMPTY_HINTS = {
  staff: { icon: 'gesture-tap-hold', message: 'Press and hold the map to add a place' },
  guest: { icon: 'map-marker-star-outline', message: 'Nothing here yet. Ask reception for tips.' },
};

/** Shows `places` on the map or as a list, with one filter and one selection. `onAddPlace` is set for staff. */
export default function PlaceBrowser({
  hostel,
  places,
  availability,
  isListShown,
  searchText,
  onShowMap,
  onAddPlace,
}) {
  const mapPins = useMapPins({ hostel, places });
  const { placePins, filteredPins, filter, selectedPin, selectPin } = mapPins;
  const chips = (
    <PlaceFilterChips
      pins={placePins}
      selectedFilter={filter}
      onSelect={mapPins.selectFilter}
      style={styles.chips}
    />
  );

  if (!isListShown) {
    return (
      <PlaceMap mapPins={mapPins} availability={availability} onLongPress={onAddPlace}>
        {chips}
        {mapPins.visiblePins.length === 0 && <MapHint {...EMPTY_HINTS[onAddPlace ? 'staff' : 'guest']} />}
      </PlaceMap>
    );
  }
  return (
    <>
      {chips}
      <PlaceList
        pins={searchPins(filteredPins, searchText)}
        scrollKey={`${filter}:${searchText}`}
        hasPlaces={places.length > 0}
        availability={availability}
        onSelect={selectPin}
        onAddPlace={onAddPlace}
      />
      {selectedPin && (
        <PlaceSheet
          pin={selectedPin}
          onShowOnMap={availability.status === 'ready' ? onShowMap : null}
          onClose={() => selectPin(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: SPACING.sm } });
