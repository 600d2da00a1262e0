import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { BACK_LENS } from '../fakes/fakeCamera';
import { launchSettings } from '../support/launchApp';
import { getStepper } from '../support/screenQueries';
import { silenceConsole } from '../support/silenceConsole';
import {
  advanceTime,
  performScreenReaderAction,
  pressButton,
  setAppState,
  tapStepButton,
} from '../support/userActions';

silenceConsole('warn');

const SAMPLE = 'Contoh kecepatan suara';

describe('a stepper', () => {
  test.each([
    ['Interval', 'increment', '4 detik'],
    ['Interval', 'decrement', '2 detik'],
    ['Kecepatan suara', 'increment', '1,25 kali'],
    ['Kecepatan suara', 'decrement', '0,75 kali'],
  ])('%s moves one step on a screen-reader %s', async (name, action, text) => {
    await launchSettings();

    await performScreenReaderAction(getStepper(name), action);

    expect(getStepper(name)).toHaveAccessibilityValue({ text });
  });

  test.each([
    ['Interval', '10 detik', 'interval-increment'],
    ['Interval', '1 detik', 'interval-decrement'],
    ['Kecepatan suara', '2,0 kali', 'speech-rate-increment'],
    ['Kecepatan suara', '0,5 kali', 'speech-rate-decrement'],
  ])('%s stops at %s', async (name, text, testId) => {
    await launchSettings();

    await tapStepButton(testId, 9);

    expect(getStepper(name)).toHaveAccessibilityValue({ text });
  });

  test('saves at once', async () => {
    const { storage } = await launchSettings();

    await tapStepButton('interval-increment');

    expect(storage.readRecord('settings').intervalSeconds).toBe(4);
  });
});

describe('the speed sample', () => {
  async function changeRateWithScreenReader() {
    const adapters = await launchSettings();
    adapters.accessibility.isScreenReaderOn = true;
    await performScreenReaderAction(getStepper('Kecepatan suara'), 'increment');
    return adapters;
  }

  test('is spoken at the new rate', async () => {
    const { speech } = await launchSettings();

    await tapStepButton('speech-rate-increment');

    expect(speech.utterances.at(-1)).toMatchObject({
      text: SAMPLE,
      rate: 1.25,
    });
  });

  test('waits for a screen reader to announce the value', async () => {
    const { speech } = await changeRateWithScreenReader();
    const changedAt = Date.now();

    await advanceTime(2000);

    expect(speech.utterances.at(-1)).toMatchObject({
      text: SAMPLE,
      at: changedAt + 1500,
    });
  });

  test.each([
    ['the screen', () => pressButton('Kembali')],
    ['the app', () => setAppState('background')],
  ])('is dropped when the user leaves %s first', async (_, leaveScreen) => {
    const { speech } = await changeRateWithScreenReader();

    await leaveScreen();
    await advanceTime(2000);

    expect(speech.getTexts()).not.toContain(SAMPLE);
  });
});

test('without a front camera, "Depan" is disabled and "tidak tersedia"', async () => {
  await launchSettings({ overrides: { camera: { lenses: [BACK_LENS] } } });

  expect(
    screen.getByRole('button', { name: 'Depan, tidak tersedia' }),
  ).toBeDisabled();
});

describe('a change that cannot be saved', () => {
  async function changeWithFailingStorage() {
    const adapters = await launchSettings();
    adapters.storage.failingWriteCount = 2;
    await tapStepButton('interval-increment');
    return adapters;
  }

  test('is reported on screen', async () => {
    await changeWithFailingStorage();

    expect(screen.getByText(/gagal disimpan/)).toBeOnTheScreen();
  });

  test('is not interrupted by the speed sample', async () => {
    const { speech, storage } = await launchSettings({
      overrides: { accessibility: { isScreenReaderOn: true } },
    });
    storage.failingWriteCount = 2;

    await tapStepButton('speech-rate-increment');
    await advanceTime(3000);

    expect(speech.getLastText()).toMatch(/gagal disimpan/);
  });

  test('is reported aloud', async () => {
    const { speech } = await changeWithFailingStorage();

    expect(speech.getLastText()).toMatch(/gagal disimpan/);
  });
});

test.each(['Gambar tidak disimpan atau dikirim', `Lensuara versi ${version}`])(
  'the footer shows "%s"',
  async text => {
    await launchSettings();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
