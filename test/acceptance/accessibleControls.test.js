import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { helpStrings } from '../../src/constants/helpStrings';
import { LABEL_MAP } from '../../src/constants/labelMap';
import * as strings from '../../src/constants/strings';
import { QR_FRAME } from '../fakes/detections';
import { launchApp, launchSettings } from '../support/launchApp';
import { getAccessibleName } from '../support/screenQueries';
import { silenceConsole } from '../support/silenceConsole';
import { pressButton } from '../support/userActions';

silenceConsole('error');

const INTERACTION_PROPS = [
  'onClick',
  'onPress',
  'onChangeText',
  'onValueChange',
  'onAccessibilityAction',
];

function collectStrings(value) {
  return typeof value === 'string'
    ? [value]
    : Object.values(value).flatMap(collectStrings);
}

const INDONESIAN_STRINGS = collectStrings([strings, helpStrings, LABEL_MAP]);

function findHostElements(hasMatchingProps) {
  return screen.root.findAll(
    element =>
      typeof element.type === 'string' &&
      hasMatchingProps(element.props) &&
      !isHiddenFromAccessibility(element),
  );
}

function findControls() {
  const controls = findHostElements(props =>
    INTERACTION_PROPS.some(name => props[name]),
  );
  expect(controls).not.toEqual([]);
  return controls.map(control => ({
    name: String(getAccessibleName(control)),
    role: control.props.accessibilityRole,
  }));
}

async function openFromSettings(buttonName) {
  await launchSettings();
  await pressButton(buttonName);
}

async function openSearchWithQuery() {
  await openFromSettings('Cari benda');
  fireEvent.changeText(screen.getByLabelText('Nama benda'), 'k');
}

describe.each([
  ['Permission', () => launchApp({ permissionStatus: 'requestable' })],
  ['Permission, blocked', () => launchApp({ permissionStatus: 'blocked' })],
  ['Camera', () => launchApp({ frame: QR_FRAME })],
  ['Settings', () => launchSettings()],
  [
    'Settings, one lens without a torch',
    () =>
      launchSettings({
        overrides: {
          camera: { lenses: [{ facing: 'back', hasTorch: false }] },
        },
      }),
  ],
  ['Reset dialog', () => openFromSettings('Kembalikan ke bawaan')],
  ['Object search', openSearchWithQuery],
  ['Help', () => openFromSettings('Bantuan')],
  [
    'App error',
    () => launchApp({ overrides: { camera: { CameraPreview: null } } }),
  ],
])('%s', (_, openScreen) => {
  test('every control has an Indonesian accessible name', async () => {
    await openScreen();

    const nameParts = findControls().flatMap(({ name }) => name.split(', '));

    expect(
      nameParts.filter(part => !INDONESIAN_STRINGS.includes(part)),
    ).toEqual([]);
  });

  test('every control has a role', async () => {
    await openScreen();

    expect(findControls().filter(control => !control.role)).toEqual([]);
  });

  test('no live region repeats what the app speaks', async () => {
    await openScreen();

    const liveRegions = findHostElements(
      props => props['aria-live'] ?? props.accessibilityLiveRegion,
    );

    expect(liveRegions).toHaveLength(0);
  });
});
