import { extensionSchema } from '@bunkside/rules/extension.js';
import { getMaxDepartureDate } from '@bunkside/rules/stays.js';
import { formatDate } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { hostelApi } from '../../services/api/hostelApi';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import Button from '../Button';
import DepartureSheet from '../Modal/DepartureSheet';
import CardPart from './CardPart';

/**
 * Offers to confirm `proposedDate`, or to choose a date when it is null. Refers to reception when only staff may
 * set a date that late.
 */
export default function ExtensionQuestion({ proposedDate, today, onAnswered }) {
  const [extendStay] = hostelApi.useExtendStayMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmExtension(values) {
    await extendStay(values).unwrap();
    showToast(`You’re staying until ${formatDate(values.departureDate)}`);
    onAnswered();
  }

  if (proposedDate && proposedDate > getMaxDepartureDate(today)) {
    return (
      <CardPart title="Did you extend your stay?">
        <AppText variant="small" color="muted">
          For a stay this long, ask reception to set your new date.
        </AppText>
        <Button label="Got it" variant="secondary" compact onPress={onAnswered} />
      </CardPart>
    );
  }
  return (
    <CardPart title="Did you extend your stay?">
      <AppText variant="small" color="muted">
        {`If you booked more nights, ${proposedDate ? 'confirm' : 'add'} your new date to keep the chat and your activities.`}
      </AppText>
      <Button label="Yes, I extended" icon="check" onPress={() => setIsSheetOpen(true)} />
      <Button label="Not yet" variant="secondary" compact onPress={onAnswered} />
      <DepartureSheet
        visible={isSheetOpen}
        title="When do you leave now?"
        submitLabel="Confirm new date"
        schema={extensionSchema}
        initialDate={proposedDate}
        onSubmit={confirmExtension}
        onClose={() => setIsSheetOpen(false)}
      />
    </CardPart>
  );
}
