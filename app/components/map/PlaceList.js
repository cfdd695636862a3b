import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Notice from '../Notice';
import ResultList from '../ResultList';
import PlaceRow from './PlaceRow';

/** A new `scrollKey` scrolls to the top. `hasPlaces` is false when the hostel has none at all. */
export default function PlaceList({ pins, scrollKey, hasPlaces, availability, onSelect, onAddPlace }) {
  const bottomInset = useBottomInset();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const failureNotice = (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title="The map didn’t load"
      message="Every place is still here, with directions."
      style={styles.notice}
    >
      <Button
        label="Try again"

        compact
        style={styles.retry}
        onPress={availability.retry}
      />
    </Notice>
  );
  return (
    <ResultList
      ref={listRef}
      data={pins}
      keyExtractor={(pin) => pin.id}
      renderItem={({ item }) => <PlaceRow pin={item} onPress={() => onSelect(item)} />}
      contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: bottomInset + SPACING.md }}
      ListHeaderComponent={availability.status === 'failed' && hasPlaces ? failureNotice : null}
      ListEmptyComponent={<EmptyPlaceList hasPlaces={hasPlaces} onAddPlace={onAddPlace} />}
    />
  );
}

function EmptyPlaceList({ hasPlaces, onAddPlace }) {
  if (hasPlaces) {
    return (
      <EmptyState icon="magnify" tone="muted" title="No matches" message="Try another word or category." />
    );
  }
  return (
    <EmptyState
      icon="map-marker-star-outline"
      title="No places yet"
      message={
        onAddPlace
          ? 'Add the spots you always tell guests about.'
          : 'Ask reception for their favourite spots.'
      }
      action={onAddPlace && { label: 'Add the first place', onPress: onAddPlace }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  retry: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
