import { CHAIR_FRAME } from '../../fakes/detections';
import { ENGLISH_VOICE, INDONESIAN_VOICE } from '../../fakes/fakeSpeech';
import { installFakeTimers } from '../../support/installFakeTimers';
import { silenceConsole } from '../../support/silenceConsole';
import {
  advanceTime,
  CYCLE_MS,
  launchScanner,
  reopenScreen,
} from './launchScanner';

installFakeTimers();
silenceConsole('warn');

const NOTICE =
  'Suara Bahasa Indonesia tidak tersedia, pasang di pengaturan teks-ke-suara.';

function launchWithSpeech(speechChanges) {
  return launchScanner({
    frame: CHAIR_FRAME,
    overrides: { speech: speechChanges },
  });
}

test('the missing-voice notice comes between the opening phrase and the first result', async () => {
  const { speech } = await launchWithSpeech({ voices: [ENGLISH_VOICE] });

  await advanceTime(6000);

  expect(speech.getTexts()).toEqual(['Kamera aktif', NOTICE, '1 kursi']);
});

test('a notice that was spoken to the end is not repeated', async () => {
  const { scanner, speech, handleForeground } = await launchWithSpeech({
    voices: [ENGLISH_VOICE],
  });
  await advanceTime(6000);

  await reopenScreen(scanner, handleForeground);

  expect(speech.countText(NOTICE)).toBe(1);
});

test('an interrupted notice is spoken again', async () => {
  const { scanner, speech } = await launchWithSpeech({
    voices: [ENGLISH_VOICE],
  });

  await reopenScreen(scanner);

  expect(speech.countText(NOTICE)).toBe(2);
});

test('a listed Indonesian voice that fails counts as missing', async () => {
  const { speech } = await launchWithSpeech({
    failingVoiceIds: [INDONESIAN_VOICE.identifier],
  });

  expect(speech.getLastText()).toBe(NOTICE);
});

test('a voice installed while in the background is used on return', async () => {
  const { scanner, speech, handleForeground } = await launchWithSpeech({
    voices: [ENGLISH_VOICE],
  });

  speech.voices = [ENGLISH_VOICE, INDONESIAN_VOICE];
  await reopenScreen(scanner, handleForeground);

  expect(speech.utterances.at(-1)).toMatchObject({
    text: '1 kursi',
    voiceId: INDONESIAN_VOICE.identifier,
  });
});

test('a voice list that is empty at first is read again', async () => {
  const { speech } = await launchWithSpeech({ voices: [] });

  speech.voices = [INDONESIAN_VOICE];
  await advanceTime(4 * CYCLE_MS);

  expect(speech.utterances.at(-1).voiceId).toBe(INDONESIAN_VOICE.identifier);
});

describe.each([
  ['stays empty', { voices: [] }],
  ['never arrives', { getVoices: () => new Promise(() => {}) }],
  ['fails', { getVoices: () => Promise.reject(new Error('No engine')) }],
])('a voice list that %s', (_, speechChanges) => {
  test('does not delay the start', async () => {
    const { speech } = await launchWithSpeech(speechChanges);

    expect(speech.getTexts()).toEqual(['Kamera aktif', '1 kursi']);
  });

  test('gives no notice', async () => {
    const { speech } = await launchWithSpeech(speechChanges);

    await advanceTime(60_000);

    expect(speech.getTexts()).not.toContain(NOTICE);
  });
});

test.each(['failing', 'silent'])(
  'results reach the screen reader when the engine is %s',
  async mode => {
    const { accessibility } = await launchWithSpeech({ mode });

    await advanceTime(20_000);

    expect(accessibility.announcements).toContain('1 kursi');
  },
);

test('an engine that dies while the scene keeps changing is bypassed', async () => {
  const { accessibility, camera, speech } = await launchWithSpeech({});

  speech.mode = 'silent';
  for (const qrText of ['A', 'B', 'C', 'D']) {
    camera.showFrame({ qrTexts: [qrText] });
    await advanceTime(3000);
  }

  expect(accessibility.announcements).toEqual(['QR code, D']);
});

test('a voice that is still not downloaded is not reported again on return', async () => {
  const { scanner, speech, handleForeground } = await launchWithSpeech({
    failingVoiceIds: [INDONESIAN_VOICE.identifier],
  });
  await advanceTime(10_000);

  await reopenScreen(scanner, handleForeground);
  await advanceTime(30_000);

  expect(speech.countText(NOTICE)).toBe(1);
});
