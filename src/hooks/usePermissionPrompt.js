import { useEffect } from 'react';
import { phrases } from '../constants/strings';
import { useServices } from '../context/ServicesContext';

/** Speaks the prompt each time that `isEnabled` turns true. */
export function usePermissionPrompt({ isEnabled, isBlocked }) {
  const { speaker, notices } = useServices();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const controller = new AbortController();
    const texts = isBlocked
      ? [phrases.permissionPrompt, phrases.permissionBlocked]
      : [phrases.permissionPrompt];
    speaker
      .speakPhrases(texts, controller.signal)
      .then(() => notices.speakPendingNotices(controller.signal));
    return () => {
      controller.abort();
      speaker.stopSpeaking();
    };
  }, [speaker, notices, isEnabled, isBlocked]);
}
