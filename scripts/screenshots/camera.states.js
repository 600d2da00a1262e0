import { expect } from '@playwright/test';
import {
  cameraStrings,
  commonStrings,
  errorStrings,
  phrases,
  settingsStrings,
} from '../../src/constants/strings';
import { captureState } from './captureState';

/** A state that the controls in `query` cause, and `text` shows to be reached. */
function captureCameraState(name, query, text) {
  captureState(name, async preview => {
    await preview.openCamera(query);
    await expect(preview.app).toContainText(text);
  });
}

captureCameraState(
  'camera-starting',
  { camera: 'stalled' },
  phrases.cameraStarting,
);
captureCameraState('camera-chair', { scene: 'chair' }, '1 kursi');
captureCameraState('camera-objects', { scene: 'table' }, '1 botol');
captureCameraState(
  'camera-rotated',
  { scene: 'table', rotation: 90 },
  '1 botol',
);
captureCameraState(
  'camera-nothing-found',
  { scene: 'wall' },
  cameraStrings.nothingFound,
);
captureCameraState(
  'camera-qr-text',
  { scene: 'qr-person' },
  cameraStrings.qrRead,
);
captureCameraState(
  'camera-qr-long',
  { scene: 'qr-long' },
  cameraStrings.qrRead,
);
captureCameraState('camera-error', { camera: 'failing' }, phrases.cameraError);
captureCameraState(
  'camera-missing-voice',
  { missingVoice: true },
  phrases.voiceUnavailable,
);
captureCameraState(
  'camera-detector-failure',
  { detectorFailure: true },
  phrases.detectorUnavailable,
);
captureCameraState('app-error', { renderCrash: true }, errorStrings.restart);

captureState('camera-paused', async preview => {
  await preview.openCamera();
  await preview.pauseScanning();
});

captureState('camera-front-lens', async preview => {
  await preview.openCamera({ scene: 'table' });
  await preview.openSettings();
  await preview.getButton(settingsStrings.facing.front).click();
  await preview.getButton(commonStrings.back).click();
  await expect(preview.app).toContainText('1 botol');
});

captureState('camera-explanation', async preview => {
  await preview.openCamera({ scene: 'table' });
  await preview.requestExplanation();
  await expect(preview.app).toContainText('1 botol di kiri');
});

captureState('camera-paused-explanation', async preview => {
  await preview.openCamera({ scene: 'table' });
  await preview.pauseScanning();
  await preview.requestExplanation();
  await expect(preview.app).toContainText('1 botol di kiri');
});

for (const [scene, text] of [
  ['qr-qris', 'rupiah'],
  ['qr-wifi', 'nama jaringan'],
  ['qr-link', 'Tautan ke'],
]) {
  captureState(`camera-${scene}`, async preview => {
    await preview.openCamera({ scene });
    await preview.turnOnGuidance(settingsStrings.qrSummary);
    await expect(preview.app).toContainText(text);
  });
}

captureState('camera-torch', async preview => {
  await preview.openCamera({ scene: 'dark-room' });
  await preview.turnOnGuidance(settingsStrings.autoTorch);
  await preview.expectSpoken('1 kursi');
});

captureState('camera-covered-lens', async preview => {
  await preview.openCamera({ scene: 'covered-lens' });
  await preview.requestExplanation();
  await preview.expectSpoken(phrases.frameDark);
});

captureState('camera-target-found', async preview => {
  await preview.openCamera({ scene: 'table' });
  await preview.startSearch('botol');
  await preview.expectSpoken('1 botol di kiri');
});

captureState('camera-target-missing', async preview => {
  await preview.openCamera();
  await preview.startSearch('ponsel');
  await expect(preview.app).toContainText(
    phrases.formatTargetNotFound('ponsel'),
  );
});
