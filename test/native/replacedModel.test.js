import { phone } from './mocks/phone';
import {
  CYCLE_MS,
  getSpokenTexts,
  launchPhoneApp,
} from './support/launchPhoneApp';
import { runPhone } from './support/runPhone';

test.each([
  [300, 20],
  [320, 25],
])(
  'a model with a %i px input and %i boxes detects',
  async (inputSize, boxCount) => {
    Object.assign(phone, { inputSize, boxCount });

    await launchPhoneApp();

    expect(getSpokenTexts()).toContain('1 kursi');
  },
);

describe('an incompatible model', () => {
  beforeEach(() => {
    phone.inputDataType = 'float32';
  });

  test('is announced once', async () => {
    await launchPhoneApp();

    await runPhone(4 * CYCLE_MS);

    expect(getSpokenTexts()).toEqual([
      'Kamera aktif',
      'Pengenalan benda tidak tersedia',
    ]);
  });

  test('leaves QR codes readable', async () => {
    await launchPhoneApp();

    phone.qrValues = ['Meja 2'];
    await runPhone(CYCLE_MS);

    expect(getSpokenTexts()).toContain('QR code, Meja 2');
  });
});
