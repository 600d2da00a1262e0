import { useEffect } from 'react';
import { phrases } from '../constants/strings';
import { useServices } from '../context/ServicesContext';
import { useStore } from './useStore';

/** Speaks each failed save, and returns whether a change is still unsaved. */
export function useSaveFailure() {
  const { settings, guidance, settingsFeedback } = useServices();
  const failureCount =
    useStore(settings).failedSaveCount + useStore(guidance).failedSaveCount;

  useEffect(() => {
    if (failureCount > 0) {
      settingsFeedback.speakFeedback(phrases.saveFailed);
    }
  }, [settingsFeedback, failureCount]);

  return failureCount > 0;
}
