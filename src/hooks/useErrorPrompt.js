import { useEffect } from 'react';
import { phrases } from '../constants/strings';
import { useAdapters } from '../context/AdaptersContext';
import { SETTINGS_RECORD } from '../services/settings/records';
import { createSpeaker } from '../services/speech/speaker';
import { createVoiceList } from '../services/speech/voiceList';

/** Speaks with a speaker of its own, since the error unmounted the services. */
export function useErrorPrompt() {
  const { speech, accessibility } = useAdapters();

  useEffect(() => {
    const voiceList = createVoiceList(speech);
    const speaker = createSpeaker({
      speech,
      accessibility,
      voiceList,
      getRate: () => SETTINGS_RECORD.defaults.speechRate,
    });
    voiceList.loadVoices();
    speaker.speakPhrase(phrases.appError);
    return () => {
      speaker.stopSpeaking();
      voiceList.dispose();
    };
  }, [speech, accessibility]);
}
