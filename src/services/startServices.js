import { phrases } from '../constants/strings';
import { createPermissionStore } from './permission/permissionStore';
import { createCameraSession } from './scanner/cameraSession';
import { createScanner } from './scanner/scanner';
import { GUIDANCE_RECORD, SETTINGS_RECORD } from './settings/records';
import { createRecordStore } from './settings/recordStore';
import { createNotices } from './speech/notices';
import { createSettingsFeedback } from './speech/settingsFeedback';
import { createSpeaker } from './speech/speaker';
import { createVoiceList } from './speech/voiceList';

/** Creates the app's services, and starts all of their loading in parallel. */
export function startServices(adapters) {
  const disposeController = new AbortController();
  const { signal } = disposeController;
  const settings = createRecordStore(adapters.storage, SETTINGS_RECORD, signal);
  const guidance = createRecordStore(adapters.storage, GUIDANCE_RECORD, signal);
  const permission = createPermissionStore(adapters.cameraPermission);
  const cameraSession = createCameraSession(adapters.camera);
  const voiceList = createVoiceList(adapters.speech);
  const speaker = createSpeaker({
    speech: adapters.speech,
    accessibility: adapters.accessibility,
    voiceList,
    getRate: () => settings.getValues().speechRate,
  });
  const notices = createNotices(speaker);
  const services = {
    settings,
    guidance,
    permission,
    cameraSession,
    speaker,
    notices,
    settingsFeedback: createSettingsFeedback({
      accessibility: adapters.accessibility,
      speaker,
    }),
  };
  const scanner = createScanner({ ...services, adapters });

  voiceList.subscribe(() => {
    if (voiceList.isIndonesianMissing()) {
      notices.addNotice(phrases.voiceUnavailable);
    } else {
      notices.cancelNotice(phrases.voiceUnavailable);
    }
  });

  settings.loadValues();
  guidance.loadValues();
  permission.refreshStatus();
  voiceList.loadVoices();
  scanner.loadModel();

  /** The user may have changed the permission or installed a voice meanwhile. */
  function handleForeground() {
    permission.refreshStatus();
    if (voiceList.isIndonesianMissing()) {
      voiceList.loadVoices();
    }
  }

  function dispose() {
    disposeController.abort();
    scanner.dispose();
    speaker.stopSpeaking();
    voiceList.dispose();
    notices.dispose();
  }

  return { ...services, scanner, handleForeground, dispose };
}
