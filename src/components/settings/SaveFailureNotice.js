import { useEffect } from 'react';
import { settingsStrings } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { NoticeBanner } from '../common/NoticeBanner';

export function SaveFailureNotice() {
  const { settings, guidance, speaker } = useServices();
  const settingsState = useStore(settings);
  const guidanceState = useStore(guidance);
  const hasSaveFailed =
    settingsState.hasSaveFailed || guidanceState.hasSaveFailed;

  useEffect(() => {
    if (hasSaveFailed) {
      speaker.speakPhrase(settingsStrings.saveFailed);
    }
  }, [speaker, hasSaveFailed]);

  return hasSaveFailed && <NoticeBanner text={settingsStrings.saveFailed} />;
}
