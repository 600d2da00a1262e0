import { phrases } from '../../src/constants/strings';
import { phone } from './mocks/phone';
import {
  CYCLE_MS,
  getSpokenTexts,
  launchPhoneApp,
} from './support/launchPhoneApp';
import { runPhone } from './support/runPhone';

const ENGLISH_VOICE = { identifier: 'en-us-x-sfg-local', language: 'en-US' };

async function launchWithVoice(voice) {
  phone.voices = [ENGLISH_VOICE, voice];
  await launchPhoneApp();
}

function getUsedVoices() {
  return phone.utterances.map(({ voice }) => voice);
}

describe('a voice list that is empty at first', () => {
  beforeEach(async () => {
    phone.getVoices = jest.fn(phone.getVoices).mockResolvedValueOnce([]);
    await launchPhoneApp();
    phone.qrValues = ['Meja 2'];
    await runPhone(CYCLE_MS);
  });

  test('causes no notice', () => {
    expect(getSpokenTexts()).toEqual([
      'Kamera aktif',
      '1 kursi',
      'QR code, Meja 2',
    ]);
  });

  test('is used once it fills', () => {
    expect(getUsedVoices().at(-1)).toMatch(/id-id/i);
  });
});

test('a voice list that never arrives causes no notice and no delay', async () => {
  phone.getVoices = () => new Promise(() => {});

  await launchPhoneApp();

  expect(getSpokenTexts()).toEqual(['Kamera aktif', '1 kursi']);
});

test.each(['id-ID', 'in-ID', 'in_ID'])(
  'a voice for %s is used',
  async language => {
    await launchWithVoice({ identifier: 'listed-voice', language });

    expect(getUsedVoices().at(-1)).toBe('listed-voice');
  },
);

test.each(['hi-IN', 'en-IN'])(
  'a voice for %s does not count as Indonesian',
  async language => {
    await launchWithVoice({ identifier: 'listed-voice', language });

    expect(getSpokenTexts()).toContain(phrases.voiceUnavailable);
  },
);

test('QR text goes to an offline voice when the Indonesian one needs the network', async () => {
  phone.qrValues = ['Meja 2'];

  await launchWithVoice({
    identifier: 'id-id-x-dfz-network',
    language: 'id-ID',
  });

  expect(phone.utterances.at(-1)).toEqual({
    text: 'QR code, Meja 2',
    voice: ENGLISH_VOICE.identifier,
    rate: 1,
  });
});

test.each(['failing', 'unresponsive'])(
  'cycles go on when the speech engine is %s',
  async speechEngine => {
    phone.speechEngine = speechEngine;
    await launchPhoneApp();
    await runPhone(3 * CYCLE_MS);

    phone.qrValues = ['Meja 2'];
    await runPhone(CYCLE_MS);

    expect(getSpokenTexts()).toEqual(
      expect.arrayContaining(['1 kursi', 'QR code, Meja 2']),
    );
  },
);
