import { hasOwnPayment } from '@bunkside/rules/signupState.js';
import { useState } from 'react';
import Button from '../Button';
import EditDepartureSheet from '../Modal/EditDepartureSheet';
import StatusRow from './StatusRow';

function describeConsequence(activity) {
  // A paid seat is kept when the stay expires, and released when the guest leaves or is checked out.
  if (hasOwnPayment(activity)) return 'Your seat is released if you check out';
  return `${activity.signedUp ? 'Your seat is' : 'Seats are'} released when your stay ends`;
}

/** Says that `activity` starts after the guest's stay, and offers to change `departureDate`, which may be null. */
export default function AfterStayWarning({ activity, departureDate, disabled }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <StatusRow
        icon="calendar-alert"
        tone="warning"
        title={departureDate ? 'Starts after you leave' : 'Starts after your access ends'}
        hint={describeConsequence(activity)}
      >
        <Button
          compact
          label={departureDate ? 'Change date' : 'Add date'}
          variant="secondary"
          disabled={disabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </StatusRow>
      <EditDepartureSheet
        visible={isSheetOpen}
        initialDate={departureDate}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
