import { getDomain } from '@bunkside/rules/httpsUrl.js';
import { buildSampleUrl, hasPlaceholders } from '@bunkside/rules/reservationLink.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLinks } from '../../hooks/useLinks';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import IconDisc from '../IconDisc';
import Row from '../Row';
import OfferBanner from './OfferBanner';

/** What staff see in place of a guest's StayCard. */
export default function ReservationSummaryCard({ hostel: { reservationUrl, offerText, promoCode }, today }) {
  const navigation = useNavigation();
  const { openInAppBrowser } = useLinks();
  const datesNote = hasPlaceholders(reservationUrl) ? ', with their dates filled in' : '';
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon="bunk-bed-outline" />
        <View style={styles.fill}>
          <AppText role="heading" aria-level={2} variant="cardTitle">
            Extend your stay
          </AppText>
          <AppText
            variant="small"
            color="muted"
          >{`Takes guests to ${getDomain(reservationUrl)}${datesNote}`}</AppText>
        </View>
      </Row>
      <OfferBanner offerText={offerText} promoCode={promoCode} />
      <ButtonRow
        buttons={[
          {
            label: 'Test link',
            icon: 'open-in-new',
            onPress: () => openInAppBrowser(buildSampleUrl(reservationUrl, today)),
          },
          { label: 'Edit link', icon: 'pencil-outline', onPress: () => navigation.navigate('HostelLinks') },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
