import { formatCount } from '@bunkside/rules/text.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import SearchInput from '../components/form/SearchInput';
import PlaceBrowser from '../components/map/PlaceBrowser';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { SPACING } from '../constants/layout';
import { useHostel } from '../hooks/useHostel';
import { useMapAvailability } from '../hooks/useMapAvailability';
import { useSession } from '../hooks/useSession';
import { placeApi } from '../services/api/placeApi';

export default function HostelMapScreen({ navigation }) {
  const { isStaff } = useSession();
  const hostelQuery = useHostel();
  const placesQuery = placeApi.useGetPlacesQuery();
  const availability = useMapAvailability();
  const [prefersList, setPrefersList] = useState(false);
  const [searchText, setSearchText] = useState('');

  const hasMap = availability.status === 'ready' || availability.status === 'loading';
  const isListShown = prefersList || !hasMap;
  const placeCount = placesQuery.data?.length;
  const addPlace = (coordinates) => navigation.navigate('PlaceEditor', coordinates);
  const viewAction = prefersList
    ? { icon: 'map-outline', label: 'Show map', onPress: showMap }
    : { icon: 'format-list-bulleted', label: 'Show list', onPress: showList };
  const skeleton = <Skeleton style={styles.skeleton} />;

  function showMap() {
    setPrefersList(false);
  }

  function showList() {
    navigation.setParams({ pinId: undefined });
    setPrefersList(true);
  }

  function renderPlaces(places) {
    if (availability.status === 'loading') return skeleton;
    return (
      <PlaceBrowser
        hostel={hostelQuery.data}
        places={places}
        availability={availability}
        isListShown={isListShown}
        searchText={searchText}
        onShowMap={showMap}
        onAddPlace={isStaff ? addPlace : undefined}
      />
    );
  }

  return (
    <Screen
      isTab
      scrollable={false}
      title="Map"
      subtitle={placeCount ? `${formatCount(placeCount, 'place')} we love` : 'Tips from the team'}
      updatedAt={placesQuery.fulfilledTimeStamp}
      actions={[hasMap && viewAction, isStaff && { icon: 'plus', label: 'Add a place', onPress: addPlace }]}
      headerCard={
        isListShown && <SearchInput label="Search places" value={searchText} onChangeText={setSearchText} />
      }
    >
      <QueryState query={hostelQuery.data ? placesQuery : hostelQuery} skeleton={skeleton}>
        {renderPlaces}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: SPACING.lg } });
