import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useServices } from '../context/ServicesContext';
import { createTimer } from '../utils/timers';
import { useIsScreenActive } from './useIsScreenActive';

const SCREEN_READER_DELAY_MS = 1500;

/**
 * Returns a function that speaks the response to a control. It first lets a
 * screen reader announce the control's new value.
 */
export function useSpokenFeedback() {
  const { accessibility } = useAdapters();
  const { speaker } = useServices();
  const isScreenActive = useIsScreenActive();
  const [timer] = useState(createTimer);

  useEffect(() => timer.cancel, [timer, isScreenActive]);

  return async function speakFeedback(text) {
    if (await accessibility.isScreenReaderEnabled()) {
      speaker.stopSpeaking();
      timer.start(SCREEN_READER_DELAY_MS, () => speaker.speakPhrase(text));
    } else {
      speaker.speakPhrase(text);
    }
  };
}
