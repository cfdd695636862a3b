import { useEffect, useId, useSyncExternalStore } from 'react';
import { getConfirmState, registerConfirmHost, subscribeToConfirmState } from '../../services/confirm';
import AppText from '../AppText';
import Button from '../Button';
import SheetFrame from './SheetFrame';

/** Renders the pending request of services/confirm.js when it is the topmost host. */
export default function ConfirmHost({ isNested }) {
  const hostId = useId();
  const { hostIds, request } = useSyncExternalStore(subscribeToConfirmState, getConfirmState);
  useEffect(() => registerConfirmHost(hostId), [hostId]);
  if (!request || hostIds.at(-1) !== hostId) return null;

  const { title, message, choices, cancelLabel, settle } = request;
  const footer = (
    <>
      {choices.map(({ label, value, variant = 'secondary' }) => (
        <Button key={label} label={label} variant={variant} onPress={() => settle(value)} />
      ))}
      <Button label={cancelLabel} variant="text" onPress={() => settle(null)} />
    </>
  );
  return (
    <SheetFrame title={title} footer={footer} isNested={isNested} onClose={() => settle(null)}>
      <AppText>{message}</AppText>
    </SheetFrame>
  );
}
