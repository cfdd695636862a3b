import { fillPlaceholders, removePlaceholders } from '@bunkside/rules/reservationLink.js';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectPreferences, setPreferences } from '../store/preferencesSlice';
import { useAction } from './useAction';
import { useOpenHostelLink } from './useOpenHostelLink';

// Longer than a double tap, whose second tap would otherwise answer the question that replaces the button.
const WEB_QUESTION_DELAY_MS = 800;

/**
 * `openReservationLink` takes the result of planExtension. Once the guest is back, `isQuestionDue` is true until
 * `dismissQuestion` is called, `departureDate` changes or `proposedDate` passes. `proposedDate` is the new
 * departure date to ask about, or null when `departureDate` is null.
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
    setPendingExtension({ previousDate: departureDate, proposedDate: extension?.checkout ?? null });
    const url = extension ? fillPlaceholders(reservationUrl, extension) : removePlaceholders(reservationUrl);
    const isOpened = await openHostelLink('reservation', url);
    if (!isOpened) setPendingExtension(null);

    // iOS resolves when the browser closes. Android resolves when it opens, and AppState reports the return.
    // A desktop pop-up reports no return at all, so the web shows the question behind it.
    if (isOpened && Platform.OS === 'web')
      await new Promise((resolve) => setTimeout(resolve, WEB_QUESTION_DELAY_MS));
    const isAwaitingAppState = isOpened && Platform.OS === 'android';
    if (!isAwaitingAppState) setIsBrowserOpen(false);
  });

  const proposedDate = pendingExtension?.proposedDate ?? null;
  const hasProposedDatePassed = proposedDate !== null && proposedDate < today;
  const isQuestionDue =
    !isBrowserOpen && pendingExtension?.previousDate === departureDate && !hasProposedDatePassed;
  return {
    openReservationLink,
    isQuestionDue,
    proposedDate,
    dismissQuestion: () => setPendingExtension(null),
  };
}
