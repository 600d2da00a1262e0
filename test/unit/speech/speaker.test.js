import { createSpeaker } from '../../../src/services/speech/speaker';
import { createVoiceList } from '../../../src/services/speech/voiceList';
import { createFakeSpeech } from '../../fakes/fakeSpeech';
import { createFakeAccessibility } from '../../fakes/fakeSystem';
import { installFakeTimers } from '../../support/installFakeTimers';
import { silenceConsole } from '../../support/silenceConsole';

installFakeTimers();
silenceConsole('warn');

function setUpSpeaker() {
  const speech = createFakeSpeech();
  const accessibility = createFakeAccessibility();
  const voiceList = createVoiceList(speech);
  const speaker = createSpeaker({
    speech,
    accessibility,
    voiceList,
    getRate: () => 1,
  });
  return { speech, accessibility, speaker, voiceList };
}

async function speakToEnd(speaker, text) {
  const phrase = speaker.speakPhrase(text);
  await jest.runAllTimersAsync();
  return phrase;
}

test('a new phrase interrupts the current one', async () => {
  const { speaker } = setUpSpeaker();
  const firstPhrase = speaker.speakPhrase('1 kursi');
  await jest.advanceTimersByTimeAsync(100);

  speaker.speakPhrase('1 orang');

  expect(await firstPhrase).toBe(false);
});

test('a phrase superseded before the engine stops is never queued', async () => {
  const { speech, speaker } = setUpSpeaker();

  speaker.speakPhrase('1 kursi');
  await speakToEnd(speaker, '1 orang');

  expect(speech.getTexts()).toEqual(['1 orang']);
});

test.each(['failing', 'silent'])(
  'passes the text to the screen reader when the engine is %s',
  async mode => {
    const { speech, accessibility, speaker } = setUpSpeaker();
    speech.mode = mode;

    await speakToEnd(speaker, '1 kursi');

    expect(accessibility.announcements).toEqual(['1 kursi']);
  },
);

test('a phrase that starts but never reports its end times out', async () => {
  const { speech, speaker } = setUpSpeaker();
  speech.speakText = (text, { onStart }) => onStart();

  expect(await speakToEnd(speaker, '1 kursi')).toBe(true);
});

test('a voice list that arrives while a phrase is failing is used for it', async () => {
  const { speech, speaker, voiceList } = setUpSpeaker();
  speech.failingVoiceIds = [undefined];

  voiceList.loadVoices();
  await speakToEnd(speaker, 'Kamera aktif');

  expect(speech.utterances.at(-1).finishedAt).not.toBeNull();
});

test('one failed utterance does not demote the Indonesian voice', async () => {
  const { speech, speaker, voiceList } = setUpSpeaker();
  await voiceList.loadVoices();
  jest.spyOn(speech, 'speakText').mockImplementationOnce(() => {});

  await speakToEnd(speaker, '1 kursi');

  expect(voiceList.isIndonesianMissing()).toBe(false);
});

test.each([
  ['restarts a short phrase', 'Kamera aktif', true],
  ['does not restart a long text', 'a'.repeat(300), false],
])('after TalkBack flushes the engine, %s', async (_, text, isFinished) => {
  const { speech, speaker } = setUpSpeaker();
  setTimeout(speech.stopSpeech, 200);

  expect(await speakToEnd(speaker, text)).toBe(isFinished);
});

test('a speech error is logged without the text', async () => {
  const { speech, speaker } = setUpSpeaker();
  speech.mode = 'failing';

  await speakToEnd(speaker, 'QR code, rahasia');

  expect(String(console.warn.mock.calls)).toMatch(
    /^Speech failed(?!.*rahasia)/,
  );
});

describe.each([
  ['words', 'satu dua '.repeat(780)],
  ['digits', '7'.repeat(7089)],
  ['emoji', '😀'.repeat(3000)],
])('a long text of %s', (_, text) => {
  test('is spoken whole', async () => {
    const { speech, speaker } = setUpSpeaker();

    await speakToEnd(speaker, text);

    expect(speech.getTexts().join('')).toBe(text);
  });

  test("is split below Android's limit of 4,000 code units", async () => {
    const { speech, speaker } = setUpSpeaker();

    await speakToEnd(speaker, text);

    expect(speech.getTexts().filter(chunk => chunk.length >= 4000)).toEqual([]);
  });
});
