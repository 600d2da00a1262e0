import { createStore } from '../src/utils/createStore';
import { SCENES } from './scenes';

const PERMISSION_KEY = 'preview.permission';

/** Each key is also a query parameter. The first option is the default. */
export const SELECTS = {
  scene: {
    label: 'Scene',
    options: Object.fromEntries(
      Object.entries(SCENES).map(([name, scene]) => [name, scene.label]),
    ),
  },
  rotation: {
    label: 'Device rotation',
    options: {
      0: 'Upright',
      90: '90° clockwise',
      180: 'Upside down',
      270: '90° counterclockwise',
    },
  },
  camera: {
    label: 'Camera state',
    options: {
      working: 'Working',
      failing: 'Fails with an error',
      stalled: 'Delivers no frames',
    },
  },
  permission: {
    label: 'Permission status',
    options: {
      requestable: 'Not granted',
      granted: 'Granted',
      blocked: 'Permanently denied',
    },
  },
  permissionAnswer: {
    label: 'Permission answer',
    options: {
      granted: 'Allow',
      requestable: 'Deny',
      blocked: 'Deny permanently',
    },
  },
};

/** Each key is also a query parameter: `true`, or `false` by default. */
export const CHECKBOXES = {
  missingVoice: 'Missing voice',
  missingFrontCamera: 'Missing front camera',
  missingTorch: 'Missing torch',
  detectorFailure: 'Detector failure',
  storageFailure: 'Storage write failure',
  renderCrash: 'Render crash',
  largeText: 'Text size 200%',
  background: 'App in background',
  muted: 'Mute speech',
};

function listAllowedValues(name) {
  if (Object.hasOwn(SELECTS, name)) {
    return Object.keys(SELECTS[name].options);
  }
  return Object.hasOwn(CHECKBOXES, name) ? [false, true] : [];
}

function parseQuery(searchParams) {
  const state = {};
  for (const [name, text] of searchParams) {
    const value = listAllowedValues(name).find(item => String(item) === text);
    if (value === undefined) {
      state.errorMessage = `Ignored the query parameter ${name}=${text}. See docs/preview.md.`;
    } else {
      state[name] = value;
    }
  }
  return state;
}

/** The simulated phone's inputs: the panel writes them, stand-ins read them. */
export function createControlStore(searchParams) {
  const defaults = Object.fromEntries(
    Object.keys({ ...SELECTS, ...CHECKBOXES }).map(name => [
      name,
      listAllowedValues(name)[0],
    ]),
  );
  const controls = createStore({
    ...defaults,
    permission: localStorage.getItem(PERMISSION_KEY) ?? defaults.permission,
    customSource: null,
    errorMessage: null,
    ...parseQuery(searchParams),
  });

  function savePermission() {
    localStorage.setItem(PERMISSION_KEY, controls.getState().permission);
  }

  savePermission();
  controls.subscribe(savePermission);
  return controls;
}

/** Calls `listener` only when one of the controls in `names` changes. */
export function subscribeToControls(controls, names, listener) {
  let previousState = controls.getState();
  return controls.subscribe(() => {
    const state = controls.getState();
    const hasChanged = names.some(name => state[name] !== previousState[name]);
    previousState = state;
    if (hasChanged) {
      listener();
    }
  });
}
