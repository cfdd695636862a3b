import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import Button from '../Button';
import GuestEmailSheet from '../Modal/GuestEmailSheet';

/** Shows a guest with no email a button to add one. */
export default function EmailOffer({ disabled }) {
  const { data: me } = useMe();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {me?.email === null && (
        <Button
          compact
          label="Add email"
          variant="secondary"
          disabled={disabled}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <GuestEmailSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
