import { useEffect } from 'react';
import { phrases } from '../constants/strings';
import { useServices } from '../context/ServicesContext';

/** Speaks the prompt on open, on each return, and when access becomes blocked. */
export function usePermissionPrompt({ isScreenActive, isBlocked }) {
  const { speaker, notices } = useServices();

  useEffect(() => {
    if (!isScreenActive) {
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
  }, [speaker, notices, isScreenActive, isBlocked]);
}
