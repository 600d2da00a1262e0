import './mocks/install';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { createCameraPermission } from '../../src/native/cameraPermission';
import { phone } from './mocks/phone';
import { runUntilSettled } from './support/runPhone';

const rejectAccess = () => Promise.reject(new Error('database is locked'));
const FAILING_STORAGE = { getItem: rejectAccess, setItem: rejectAccess };

function getStatusAtNextLaunch() {
  return createCameraPermission(AsyncStorage).getPermissionStatus();
}

function answerRequest(
  answer,
  permission = createCameraPermission(AsyncStorage),
) {
  phone.permissionAnswer = answer;
  return permission.requestCameraPermission();
}

beforeEach(() => {
  phone.permission = 'neverAsked';
});

test('a fresh install is requestable', async () => {
  expect(await getStatusAtNextLaunch()).toBe('requestable');
});

test('a request that the user allows is granted', async () => {
  expect(await answerRequest('granted')).toBe('granted');
});

test('only Android can ask again after a first denial', async () => {
  expect(await answerRequest('deniedOnce')).toBe(
    Platform.select({ android: 'requestable', ios: 'blocked' }),
  );
});

test('a permanent denial is blocked at the next launch', async () => {
  await answerRequest('deniedPermanently');

  expect(await getStatusAtNextLaunch()).toBe('blocked');
});

test('a camera that a policy restricts is blocked', async () => {
  phone.permission = 'restricted';

  expect(await answerRequest('granted')).toBe('blocked');
});

test('a permission that was allowed later and then reset is requestable', async () => {
  await answerRequest('deniedPermanently');
  phone.permission = 'granted';
  await getStatusAtNextLaunch();

  phone.permission = 'neverAsked';

  expect(await getStatusAtNextLaunch()).toBe('requestable');
});

test('opens the system settings', () => {
  createCameraPermission(AsyncStorage).openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a fresh install is requestable when storage never answers', async () => {
  const permission = createCameraPermission({
    getItem: () => new Promise(() => {}),
  });

  expect(await runUntilSettled(permission.getPermissionStatus(), 3000)).toBe(
    'requestable',
  );
});

describe('when storage fails', () => {
  test('a fresh install is requestable', async () => {
    const permission = createCameraPermission(FAILING_STORAGE);

    expect(await permission.getPermissionStatus()).toBe('requestable');
  });

  test('a request that the user allows is granted', async () => {
    const permission = createCameraPermission(FAILING_STORAGE);

    expect(await answerRequest('granted', permission)).toBe('granted');
  });

  test('a permanent denial stays blocked for the launch', async () => {
    const permission = createCameraPermission(FAILING_STORAGE);

    await answerRequest('deniedPermanently', permission);

    expect(await permission.getPermissionStatus()).toBe('blocked');
  });
});
