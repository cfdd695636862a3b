import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { announceText } from '../services/screenReader';

/** The phone counterpart of `aria-live`, which Text ignores there: announces `text` whenever it changes. */
export function useAnnouncement(text) {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (Platform.OS !== 'web' && text && text !== previousTextRef.current) announceText(text);
    previousTextRef.current = text;
  }, [text]);
}
