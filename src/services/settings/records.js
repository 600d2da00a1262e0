import * as v from 'valibot';

export const INTERVAL_OPTIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
export const SPEECH_RATE_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
export const FACING_OPTIONS = ['back', 'front'];

export const SETTINGS_RECORD = {
  key: 'settings',
  schemaVersion: 1,
  fields: {
    intervalSeconds: v.picklist(INTERVAL_OPTIONS),
    speechRate: v.picklist(SPEECH_RATE_OPTIONS),
    cameraFacing: v.picklist(FACING_OPTIONS),
  },
  defaults: { intervalSeconds: 3, speechRate: 1, cameraFacing: 'back' },
};

export const GUIDANCE_RECORD = {
  key: 'guidance',
  schemaVersion: 1,
  fields: {
    isDirectionEnabled: v.boolean(),
    isQrSummaryEnabled: v.boolean(),
    isAutoTorchEnabled: v.boolean(),
  },
  defaults: {
    isDirectionEnabled: false,
    isQrSummaryEnabled: false,
    isAutoTorchEnabled: false,
  },
};
