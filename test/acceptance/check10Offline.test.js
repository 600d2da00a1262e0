import { CHAIR_FRAME, QR_FRAME } from '../fakes/detections';
import { launchApp } from '../support/launchApp';
import { advanceTime, longPressPreview } from '../support/userActions';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const NETWORK_VOICE = { identifier: 'id-id-x-idc-network', language: 'id-ID' };
const LOCAL_VOICE = { identifier: 'id-id-x-idc-local', language: 'id-ID' };

async function launchInAirplaneMode(frame) {
  const requestNetwork = jest.fn(() => {
    throw new Error('Network request failed');
  });
  NETWORK_APIS.forEach(name => {
    global[name] = requestNetwork;
  });
  const speech = {
    voices: [NETWORK_VOICE, LOCAL_VOICE],
    failingVoiceIds: [NETWORK_VOICE.identifier],
  };
  const adapters = await launchApp({ frame, overrides: { speech } });
  await advanceTime(1000);
  return { ...adapters, requestNetwork };
}

describe('Acceptance check 10: offline', () => {
  test.each([
    ['1 kursi', CHAIR_FRAME],
    ['QR code, Ruang rapat 2', QR_FRAME],
  ])('speaks "%s" to the end with an offline voice', async (text, frame) => {
    const { speech } = await launchInAirplaneMode(frame);

    expect(speech.utterances.at(-1)).toMatchObject({
      text,
      voiceId: LOCAL_VOICE.identifier,
      finishedAt: expect.any(Number),
    });
  });

  test('reading and explaining a link makes no request', async () => {
    const { requestNetwork } = await launchInAirplaneMode({
      qrTexts: ['https://example.com'],
    });

    await longPressPreview();

    expect(requestNetwork).not.toHaveBeenCalled();
  });
});
