import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

/** Stops the Settings screen's speech when the user leaves it or the app. */
export function useFeedbackCleanup() {
  const { cancelFeedback } = useServices().settingsFeedback;
  const isScreenActive = useIsScreenActive();

  useEffect(
    () => (isScreenActive ? cancelFeedback : undefined),
    [cancelFeedback, isScreenActive],
  );
}
