import { formatDate } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { hostelApi } from '../../services/api/hostelApi';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import Button from '../Button';
import DepartureSheet from '../Modal/DepartureSheet';
import CardPart from './CardPart';

export default function ExtensionQuestion({ proposedDate, onAnswered }) {
  const [extendStay] = hostelApi.useExtendStayMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmExtension(values) {
    await extendStay(values).unwrap();
    showToast(`You’re staying until ${formatDate(values.departureDate)}`);
    onAnswered();
  }

  return (
    <CardPart title="Did you extend your stay?">
      <AppText variant="small" color="muted">
        If you booked more nights, confirm your new date to keep the chat and your activities.
      </AppText>
      <Button label="Yes, I extended" icon="check" onPress={() => setIsSheetOpen(true)} />
      <Button label="Not yet" variant="secondary" compact onPress={onAnswered} />
      <DepartureSheet
        visible={isSheetOpen}
        title="When do you leave now?"
        submitLabel="Confirm new date"
        initialDate={proposedDate}
        onSubmit={confirmExtension}
        onClose={() => setIsSheetOpen(false)}
      />
    </CardPart>
  );
}
