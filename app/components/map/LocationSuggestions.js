import { formatCoordinates } from '@bunkside/rules/coordinates.js';
import { geocodeQuerySchema } from '@bunkside/rules/geocoding.js';
import { containsLink, parseLocationText } from '@bunkside/rules/locationText.js';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { geocodeApi } from '../../services/api/geocodeApi';
import AppText from '../AppText';
import ListRow from '../ListRow';
import Notice from '../Notice';

const MANUAL_ENTRY_MESSAGE = 'Type the address and set the pin yourself.';

function isSearchable(text) {
  return !containsLink(text) && !parseLocationText(text) && geocodeQuerySchema.isValidSync({ q: text });
}

/** Offers the coordinates in `text`, or else the geocoder's results for it. */
export default function LocationSuggestions({ text, hasGeocoder, onSelectResult, onSelectParsedLocation }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const query = useDebouncedValue(text);
  const { data: results, error } = geocodeApi.useSearchAddressesQuery(query, {
    skip: !hasGeocoder || !isSearchable(query),
  });
  const parsedLocation = parseLocationText(text);

  if (parsedLocation) {
    return (
      <View style={styles.panel}>
        <ListRow
          icon="crosshairs-gps"
          title="Put the pin here"
          subtitle={formatCoordinates(parsedLocation)}
          onPress={() => onSelectParsedLocation(parsedLocation)}
        />
      </View>
    );
  }
  if (!hasGeocoder || !isSearchable(text)) return null;
  if (error) return <Notice tone="warning" title={error.message} message={MANUAL_ENTRY_MESSAGE} />;
  if (!results) return <ActivityIndicator aria-label="Searching" color={colors.primary} />;
  if (results.length === 0) return <Notice tone="muted" title="No matches" message={MANUAL_ENTRY_MESSAGE} />;

  return (
    <View role="group" aria-label="Suggestions" style={styles.panel}>
      {results.map((result) => (
        <ListRow
          key={`${result.label}:${result.area}`}
          icon="map-marker-outline"
          title={result.name ?? result.label}
          subtitle={[result.name && result.address, result.area].filter(Boolean).join(', ')}
          actionIcon={null}
          onPress={() => onSelectResult(result)}
        />
      ))}
      <AppText variant="tiny" color="muted" style={styles.credit}>
        © OpenStreetMap contributors
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  credit: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, textAlign: 'right' },
}));
