import {
  buildSampleUrl,
  hasPlaceholders,
  parseReservationUrl,
  replaceDatesWithPlaceholders,
  SAMPLE_NIGHT_COUNT,
} from '@bunkside/rules/reservationLink.js';
import { getDatePart } from '@bunkside/rules/time.js';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useHostelNow } from '../../hooks/useHostelNow';
import { useLinks } from '../../hooks/useLinks';
import Button from '../Button';
import TextField from '../form/TextField';
import Notice from '../Notice';

function LinkPreview({ reservationUrl }) {
  const { openInAppBrowser } = useLinks();
  const sampleUrl = buildSampleUrl(reservationUrl, getDatePart(useHostelNow()));
  const title = hasPlaceholders(reservationUrl)
    ? `For ${SAMPLE_NIGHT_COUNT} nights from today, guests open`
    : 'Guests open';
  return (
    <Notice tone="primary" icon="check-circle-outline" title={title} message={sampleUrl}>
      <Button
        label="Test link"
        icon="open-in-new"
        variant="text"
        compact
        style={styles.testButton}
        onPress={() => openInAppBrowser(sampleUrl)}
      />
    </Notice>
  );
}

/** The `reservationUrl` field, with a preview while its text is a valid link. Other props go to the TextField. */
export default function ReservationLinkField({ form, ...fieldProps }) {
  const { url } = parseReservationUrl(useWatch({ control: form.control, name: 'reservationUrl' }));
  const suggestedUrl = url && replaceDatesWithPlaceholders(url);
  return (
    <>
      <TextField
        form={form}
        name="reservationUrl"
        label="Reservation link"
        placeholder="https://"
        type="url"
        {...fieldProps}
      />
      {Boolean(suggestedUrl) && (
        <Notice
          tone="warning"
          icon="calendar-alert-outline"
          message="This link opens on the same dates for everyone."
        >
          <Button
            label="Use each guest’s dates"
            compact
            onPress={() => form.setValue('reservationUrl', suggestedUrl, { shouldDirty: true })}
          />
        </Notice>
      )}
      {Boolean(url) && <LinkPreview reservationUrl={url} />}
    </>
  );
}

const styles = StyleSheet.create({ testButton: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
