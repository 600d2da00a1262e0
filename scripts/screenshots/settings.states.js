import { helpStrings } from '../../src/constants/helpStrings';
import {
  commonStrings,
  phrases,
  searchStrings,
  settingsStrings,
} from '../../src/constants/strings';
import {
  INTERVAL_OPTIONS,
  SPEECH_RATE_OPTIONS,
} from '../../src/services/settings/records';
import { captureState } from './captureState';

/** A state reached from Settings, on a screen that follows the system scheme. */
function captureSettingsState(name, { query, reachState, getSubject } = {}) {
  captureState(
    name,
    async preview => {
      await preview.openCamera(query);
      await preview.openSettings();
      await reachState?.(preview);
    },
    { colorSchemes: ['light', 'dark'], getSubject },
  );
}

async function pressStepButton(preview, testId, pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await preview.app.getByTestId(testId).click();
  }
}

async function enterSearchQuery(preview, query) {
  await preview.getButton(searchStrings.title).click();
  await preview.app.getByLabel(searchStrings.queryLabel).fill(query);
}

captureSettingsState('settings-defaults');

captureSettingsState('settings-missing-front-camera', {
  query: { missingFrontCamera: true },
  getSubject: ({ app }) => app.getByLabel(settingsStrings.facing.front),
});

captureSettingsState('settings-interval-limit', {
  reachState: preview =>
    pressStepButton(preview, 'interval-increment', INTERVAL_OPTIONS.length),
  getSubject: ({ app }) => app.getByLabel(settingsStrings.interval),
});

captureSettingsState('settings-speech-rate-limit', {
  reachState: preview =>
    pressStepButton(
      preview,
      'speech-rate-decrement',
      SPEECH_RATE_OPTIONS.length,
    ),
  getSubject: ({ app }) => app.getByLabel(settingsStrings.speechRate),
});

captureSettingsState('settings-guidance-missing-torch', {
  query: { missingTorch: true },
  reachState: preview => preview.getSwitch(settingsStrings.directions).click(),
  getSubject: preview => preview.getSwitch(settingsStrings.qrSummary),
});

captureSettingsState('settings-save-failure', {
  query: { storageFailure: true },
  reachState: preview => pressStepButton(preview, 'speech-rate-increment', 1),
  getSubject: ({ app }) => app.getByText(phrases.saveFailed),
});

captureSettingsState('settings-searching', {
  async reachState(preview) {
    await enterSearchQuery(preview, 'botol');
    await preview.getButton('botol').click();
    await preview.openSettings();
  },
  getSubject: preview => preview.getButton(searchStrings.stop),
});

captureSettingsState('settings-reset', {
  reachState: preview => preview.getButton(settingsStrings.reset).click(),
  getSubject: preview => preview.getButton(commonStrings.cancel),
});

captureSettingsState('search-list', {
  reachState: preview => preview.getButton(searchStrings.title).click(),
});

captureSettingsState('search-filtered', {
  reachState: preview => enterSearchQuery(preview, 'se'),
});

captureSettingsState('search-no-match', {
  reachState: preview => enterSearchQuery(preview, 'pintu'),
});

captureSettingsState('help', {
  reachState: preview => preview.getButton(helpStrings.title).click(),
});
