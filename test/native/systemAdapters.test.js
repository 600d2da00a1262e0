import './mocks/install';
import { renderHook } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  PixelRatio,
  Platform,
  Vibration,
} from 'react-native';
import { createNativeAdapters } from '../../src/native/adapters';
import { phone } from './mocks/phone';
import { runPhone } from './support/runPhone';

const { speech, storage, wakeLock, vibration, backButton, accessibility } =
  createNativeAdapters();

describe('speech', () => {
  test('passes the voice, the rate and the language in the form of the platform', () => {
    const voiceId = phone.voices.at(-1).identifier;

    speech.speakText('Dijeda', { voiceId, rate: 1.5, language: 'id-ID' });

    expect(phone.utterances).toEqual([
      {
        text: 'Dijeda',
        voice: voiceId,
        rate: 1.5,
        language: Platform.select({ android: 'id', ios: 'id-ID' }),
      },
    ]);
  });

  test('leaves the default voice without voiceId and language', () => {
    speech.speakText('Dijeda', { rate: 1 });

    expect(phone.utterances).toEqual([{ text: 'Dijeda', rate: 1 }]);
  });

  test.each(['onStart', 'onDone'])('calls %s', async callbackName => {
    const callback = jest.fn();

    speech.speakText('Dijeda', { rate: 1, [callbackName]: callback });
    await runPhone(1000);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('stopSpeech calls onStopped', async () => {
    const onStopped = jest.fn();
    speech.speakText('Dijeda', { rate: 1, onStopped });

    await speech.stopSpeech();
    await runPhone(100);

    expect(onStopped).toHaveBeenCalledTimes(1);
  });
});

test('storage reads back what it wrote', async () => {
  await storage.setItem('settings', '{}');

  expect(await storage.getItem('settings')).toBe('{}');
});

test('releaseLock releases the lock of acquireLock', async () => {
  await wakeLock.acquireLock();
  expect(phone.wakeLockTags.size).toBe(1);

  await wakeLock.releaseLock();

  expect(phone.wakeLockTags.size).toBe(0);
});

test('vibrateOnce vibrates without a pattern', () => {
  vibration.vibrateOnce();

  expect(Vibration.vibrate.mock.calls).toEqual([[expect.any(Number)]]);
});

describe('accessibility', () => {
  test('reports a screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

    expect(await accessibility.isScreenReaderEnabled()).toBe(true);
  });

  test('announces text', () => {
    accessibility.announceText('Dijeda');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Dijeda',
    );
  });

  test('focuses a host instance', () => {
    const hostInstance = { __nativeTag: 2 };

    accessibility.focusElement(hostInstance);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      hostInstance,
      'focus',
    );
  });

  test('reads the font scale', () => {
    const { result } = renderHook(accessibility.useFontScale);

    expect(result.current).toBe(PixelRatio.getFontScale());
  });
});

if (Platform.OS === 'android') {
  describe('backButton', () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

    test('a listener consumes the press', () => {
      const listener = jest.fn();
      const unsubscribe = backButton.subscribeToPress(listener);

      DeviceEventEmitter.emit('hardwareBackPress');
      unsubscribe();

      expect(listener).toHaveBeenCalledTimes(1);
      expect(exitApp).not.toHaveBeenCalled();
    });

    test('the press leaves the app after unsubscribing', () => {
      const unsubscribe = backButton.subscribeToPress(jest.fn());

      unsubscribe();
      DeviceEventEmitter.emit('hardwareBackPress');

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
