import { permissionStrings, phrases } from '../../src/constants/strings';
import { captureState } from './captureState';

captureState('permission-request', async preview => {
  await preview.openPage();
  await preview.getButton(permissionStrings.allow).waitFor();
});

captureState('permission-blocked', async preview => {
  await preview.openPage({ permission: 'blocked' });
  await preview.getButton(permissionStrings.openSettings).waitFor();
});

captureState('permission-missing-voice', async preview => {
  await preview.openPage({ missingVoice: true });
  await preview.expectSpoken(phrases.voiceUnavailable);
});
