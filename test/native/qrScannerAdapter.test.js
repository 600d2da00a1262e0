import { phone } from './mocks/phone';
import { mountCamera, startCamera } from './support/mountCamera';
import {
  FRAME_INTERVAL_MS,
  runPhone,
  runUntilSettled,
  setInferenceDuration,
} from './support/runPhone';

async function showCodes(qrValues, durationMs) {
  phone.qrValues = qrValues;
  await runPhone(durationMs);
}

test('resolves an empty list when no code is visible', async () => {
  const { qrScanner } = await startCamera();

  expect(await runUntilSettled(qrScanner.readQrTexts(), 300)).toEqual([]);
});

test('resolves each raw value once, without waiting for a frame', async () => {
  phone.qrValues = ['Meja 2\0', null];
  const { qrScanner } = await startCamera();

  expect(await qrScanner.readQrTexts()).toEqual(['Meja 2\0', null]);
});

test('keeps a code that was seen less than 1 s ago', async () => {
  const { qrScanner } = await startCamera();
  await showCodes(['Meja 2'], 200);

  await showCodes([], 900);

  expect(await qrScanner.readQrTexts()).toEqual(['Meja 2']);
});

test('drops a code that was seen more than 1 s ago', async () => {
  const { qrScanner } = await startCamera();
  await showCodes(['Meja 2'], 200);

  await showCodes([], 1000);

  expect(await runUntilSettled(qrScanner.readQrTexts())).toEqual([]);
});

test('a code expires although the system clock is set back', async () => {
  const { qrScanner } = await startCamera();
  await showCodes(['Meja 2'], 200);

  jest.setSystemTime(Date.now() - 60_000);
  await showCodes([], 1000);

  expect(await runUntilSettled(qrScanner.readQrTexts())).toEqual([]);
});

test('lists the latest code first', async () => {
  const { qrScanner } = await startCamera();
  await showCodes(['Meja 2'], 200);

  await showCodes(['Meja 3'], 200);

  expect(await qrScanner.readQrTexts()).toEqual(['Meja 3', 'Meja 2']);
});

test('a read at the first frame waits for the lens to focus', async () => {
  const onReady = jest.fn(() => qrScanner.readQrTexts());
  const { qrScanner } = mountCamera({ onReady });

  await showCodes([], 800);
  await showCodes(['Meja 2'], 300);

  expect(await onReady.mock.results[0].value).toEqual(['Meja 2']);
});

test('a read after a slow inference waits for the scan of that frame', async () => {
  const { detector, qrScanner } = await startCamera();
  await runUntilSettled(detector.loadModel());
  setInferenceDuration(1200);
  phone.codeEventDelayMs = FRAME_INTERVAL_MS + 20;

  const read = detector.detectObjects().then(qrScanner.readQrTexts);
  await jest.advanceTimersByTimeAsync(0);
  await showCodes(['Meja 2'], FRAME_INTERVAL_MS);

  expect(await runUntilSettled(read)).toEqual(['Meja 2']);
});

test('a pending read ends when the camera is released', async () => {
  const { qrScanner, updateProps } = await startCamera();
  const read = qrScanner.readQrTexts();

  updateProps({ isActive: false });

  expect(await read).toEqual([]);
});

test.each([
  ['released', { isActive: false }],
  ['replaced', { key: 'second' }],
])('discards the codes of a %s camera', async (_name, changes) => {
  phone.qrValues = ['Meja 2'];
  const { qrScanner, updateProps } = await startCamera();

  phone.qrValues = [];
  updateProps(changes);

  expect(await runUntilSettled(qrScanner.readQrTexts())).toEqual([]);
});
