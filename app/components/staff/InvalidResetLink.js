import { RESET_LINK_LIFETIME_MINUTES } from '@bunkside/rules/staffAccounts.js';
import { useState } from 'react';
import AuthScreen from '../AuthScreen';
import Button from '../Button';
import ResetRequestSheet from '../Modal/ResetRequestSheet';

export default function InvalidResetLink() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <AuthScreen
      title="This link no longer works"
      subtitle={`A password link works once, for ${RESET_LINK_LIFETIME_MINUTES} minutes. We can send you a fresh one.`}
    >
      <Button label="Get a new link" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ResetRequestSheet onClose={() => setIsSheetOpen(false)} />}
    </AuthScreen>
  );
}
