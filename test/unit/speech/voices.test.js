import { selectVoices } from '../../../src/services/speech/voices';

const DEFAULT_VOICE = {};

function createGoogleVoice(identifier) {
  return { identifier, language: identifier.slice(0, 5) };
}

function selectVoiceIds(identifiers) {
  return selectVoices(identifiers.map(createGoogleVoice)).map(
    voice => voice.voiceId,
  );
}

test.each(['id-ID', 'in-ID', 'in_ID', 'id', 'ind-IDN'])(
  'accepts the language %s',
  language => {
    const [voice] = selectVoices([{ identifier: 'voice', language }]);

    expect(voice).toEqual({ voiceId: 'voice', language: 'id-ID' });
  },
);

test.each(['hi-IN', 'en-IN', ''])(
  'uses the default voice when the only language is "%s"',
  language => {
    expect(selectVoices([{ identifier: 'voice', language }])).toEqual([
      DEFAULT_VOICE,
    ]);
  },
);

test('prefers a voice that is marked local', () => {
  const [voiceId] = selectVoiceIds(['id-ID-language', 'id-id-x-idc-local']);

  expect(voiceId).toBe('id-id-x-idc-local');
});

test('replaces an Indonesian network voice with a named offline voice', () => {
  const voiceIds = selectVoiceIds([
    'id-id-x-idc-network',
    'ko-kr-x-ism-local',
    'en-us-x-sfg-network',
    'en-us-x-sfg-local',
  ]);

  expect(voiceIds).toEqual(['en-us-x-sfg-local']);
});

test('selects nothing when every voice needs the network', () => {
  expect(selectVoiceIds(['id-id-x-idc-network'])).toEqual([]);
});
