import { useState } from 'react';
import EmptyState from '../components/EmptyState';
import PlaceForm from '../components/map/PlaceForm';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { placeApi } from '../services/api/placeApi';

/** Edits the place `placeId`, or else adds one, pinned at the optional `lat` and `lng`. */
export default function PlaceEditorScreen({ route }) {
  const { placeId, lat, lng } = route.params ?? {};
  if (placeId) return <ExistingPlaceEditor placeId={placeId} />;
  // Parameters restored from a URL are strings.
  return <PlaceForm place={lat === undefined ? {} : { lat: Number(lat), lng: Number(lng) }} />;
}

function ExistingPlaceEditor({ placeId }) {
  const placesQuery = placeApi.useGetPlacesQuery();
  const currentPlace = placesQuery.data?.find((place) => place.id === placeId);
  // The form keeps the version that it opened with, so that a live update discards nothing typed.
  const [openedPlace, setOpenedPlace] = useState(currentPlace);
  if (currentPlace && !openedPlace) setOpenedPlace(currentPlace);

  if (openedPlace) return <PlaceForm place={openedPlace} />;
  return (
    <Screen title="Edit place">
      <QueryState query={placesQuery}>
        {() => (
          <EmptyState
            icon="map-marker-off-outline"
            tone="muted"
            title="No longer here"
            message="This place has been deleted."
          />
        )}
      </QueryState>
    </Screen>
  );
}
