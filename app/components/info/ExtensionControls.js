import { planExtension } from '@bunkside/rules/extension.js';
import { hasPlaceholders } from '@bunkside/rules/reservationLink.js';
import { MAX_GUEST_NIGHTS } from '@bunkside/rules/stays.js';
import { formatCount } from '@bunkside/rules/text.js';
import { formatDate } from '@bunkside/rules/time.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Row from '../Row';
import Stepper from '../Stepper';
import ExternalLinkButton from './ExternalLinkButton';
import OfferBanner from './OfferBanner';

/** `onExtend` receives the result of planExtension. */
export default function ExtensionControls({
  hostel,
  departureDate,
  today,
  isEndingSoon,
  compact,
  nightCount,
  onNightCountChange,
  onExtend,
}) {
  const extension = planExtension({ departureDate, today, nightCount });
  return (
    <>
      {isEndingSoon && (
        <AppText role="heading" aria-level={3} variant={compact ? 'small' : 'body'} weight="bold">
          Why not stay a little longer?
        </AppText>
      )}
      <OfferBanner offerText={hostel.offerText} promoCode={hostel.promoCode} />
      {extension !== null && hasPlaceholders(hostel.reservationUrl) && (
        <Row>
          <View style={styles.dates}>
            <AppText weight="semibold">{formatCount(nightCount, 'extra night')}</AppText>
            <AppText variant="caption" color="muted">{`Until ${formatDate(extension.checkout)}`}</AppText>
          </View>
          <Stepper
            value={nightCount}
            min={1}
            max={MAX_GUEST_NIGHTS}
            unitLabel="nights"
            onChange={onNightCountChange}
          />
        </Row>
      )}
      <ExternalLinkButton
        label="Extend your stay"
        icon="bunk-bed-outline"
        compact={compact}
        url={hostel.reservationUrl}
        onPress={() => onExtend(extension)}
      />
    </>
  );
}

const styles = StyleSheet.create({ dates: { flex: 1 } });
