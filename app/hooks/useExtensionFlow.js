import { fillPlaceholders } from '@bunkside/rules/reservationLink.js';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectPreferences, setPreferences } from '../store/preferencesSlice';
import { useAction } from './useAction';
import { useOpenHostelLink } from './useOpenHostelLink';

// Longer than a double tap, whose second tap would otherwise answer the question that replaces the button.
const WEB_QUESTION_DELAY_MS = 800;

/**
 * Opens the reservation link. Once the guest is back, `proposedDate` holds the departure date to ask about,
 * until `dismissQuestion` is called, `departureDate` changes or the proposed date passes.
 */
export function useExtensionFlow({ reservationUrl, departureDate, today }) {
  const dispatch = useDispatch();
  const openHostelLink = useOpenHostelLink();
  // Persisted, because the system can end the app's process while the guest is booking.
  const { pendingExtension } = useSelector(selectPreferences);
  const setPendingExtension = (value) => dispatch(setPreferences({ pendingExtension: value }));
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setIsBrowserOpen(false);
    });
    return () => subscription.remove();
  }, []);

  const [openReservationLink] = useAction(async (extension) => {
    setIsBrowserOpen(true);
    setPendingExtension({ previousDate: departureDate, proposedDate: extension.checkout });
    const isOpened = await openHostelLink('reservation', fillPlaceholders(reservationUrl, extension));
    if (!isOpened) setPendingExtension(null);

    // iOS resolves when the browser closes. Android resolves when it opens, and AppState reports the return.
    // A desktop pop-up reports no return at all, so the web shows the question behind it.
    if (isOpened && Platform.OS === 'web')
      await new Promise((resolve) => setTimeout(resolve, WEB_QUESTION_DELAY_MS));
    const isAwaitingAppState = isOpened && Platform.OS === 'android';
    if (!isAwaitingAppState) setIsBrowserOpen(false);
  });

  const isQuestionDue =
    !isBrowserOpen &&
    pendingExtension?.previousDate === departureDate &&
    pendingExtension.proposedDate >= today;
  return {
    openReservationLink,
    proposedDate: isQuestionDue ? pendingExtension.proposedDate : null,
    dismissQuestion: () => setPendingExtension(null),
  };
}
