import { useEffect } from 'react';
import { settingsStrings } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { NoticeBanner } from '../common/NoticeBanner';

export function SaveFailureNotice() {
  const { settings, guidance, settingsFeedback } = useServices();
  const failureCount =
    useStore(settings).failedSaveCount + useStore(guidance).failedSaveCount;

  useEffect(() => {
    if (failureCount > 0) {
      settingsFeedback.speakFeedback(settingsStrings.saveFailed);
    }
  }, [settingsFeedback, failureCount]);

  return failureCount > 0 && <NoticeBanner text={settingsStrings.saveFailed} />;
}
