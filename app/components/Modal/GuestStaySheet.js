import { departureDateSchema, hasAccessEnded } from '@bunkside/rules/stays.js';
import { formatDayAndTime, getDatePart } from '@bunkside/rules/time.js';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useCheckOutGuest } from '../../hooks/useCheckOutGuest';
import { useRemoveGuest } from '../../hooks/useRemoveGuest';
import { deskApi } from '../../services/api/deskApi';
import { confirmAction } from '../../services/confirm';
import { showToast } from '../../services/toast';
import DepartureField from '../access/DepartureField';
import AppText from '../AppText';
import Avatar from '../Avatar';
import ButtonRow from '../ButtonRow';
import Row from '../Row';
import FormSheet from './FormSheet';

/** The desk's view of one current guest: change the departure date, check out or remove. */
export default function GuestStaySheet({ guest, now, onClose }) {
  const { id, displayName } = guest;
  const [setGuestDeparture] = deskApi.useSetGuestDepartureMutation();
  const [checkOutGuest, isCheckingOut] = useAction(useCheckOutGuest());
  const [removeGuest, isRemoving] = useAction(useRemoveGuest());

  const form = useAppForm({
    schema: departureDateSchema,
    defaultValues: { departureDate: guest.departureDate },
    async onSubmit({ departureDate }) {
      if (hasAccessEnded(departureDate, getDatePart(now)) && !(await confirmPastDate(displayName))) return;
      if (departureDate !== form.formState.defaultValues.departureDate) {
        await setGuestDeparture({ guestId: id, departureDate }).unwrap();
        showToast('Departure date saved');
      }
      onClose();
    },
  });

  return (
    <FormSheet visible title={displayName} form={form} submitLabel="Save date" onClose={onClose}>
      <Row gap="lg">
        <Avatar id={id} name={displayName} photoUrl={guest.photoUrl} size={60} />
        <View style={styles.details}>
          <AppText selectable variant="small" weight="semibold">
            {guest.email ?? 'No email given'}
          </AppText>
          <AppText
            variant="small"
            color="muted"
          >{`Joined: ${formatDayAndTime(guest.joinedAt, now)}`}</AppText>
        </View>
      </Row>
      <ButtonRow
        buttons={[
          { label: 'Check out', icon: 'exit-run', busy: isCheckingOut, onPress: () => checkOutGuest(guest) },
          {
            label: 'Remove',
            icon: 'account-cancel-outline',
            variant: 'danger',
            busy: isRemoving,
            onPress: () => removeGuest(guest),
          },
        ]}
      />
      <DepartureField form={form} clearable />
    </FormSheet>
  );
}

function confirmPastDate(displayName) {
  return confirmAction({
    title: 'That date has passed',
    message: `Saving it ends the stay of ${displayName} now.`,
    confirmLabel: 'End the stay',
    destructive: true,
  });
}

const styles = StyleSheet.create({ details: { flex: 1 } });
