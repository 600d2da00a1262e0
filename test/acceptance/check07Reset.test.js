import { launchSettings } from '../support/launchApp';
import { getFocusedName, getSettingsValues } from '../support/screenQueries';
import { advanceTime, pressButton } from '../support/userActions';

async function openResetDialog() {
  const adapters = await launchSettings({
    settings: { intervalSeconds: 8, speechRate: 1.75, cameraFacing: 'front' },
  });
  await pressButton('Kembalikan ke bawaan');
  await advanceTime(500);
  return adapters;
}

describe('Acceptance check 7: reset', () => {
  test('confirming restores 3 s, 1.0× and the rear camera', async () => {
    await openResetDialog();

    await pressButton('Kembalikan');

    expect(getSettingsValues()).toEqual(['3 detik', '1,0 kali', 'Belakang']);
  });

  test('confirming saves the defaults', async () => {
    const { storage } = await openResetDialog();

    await pressButton('Kembalikan');

    expect(storage.readRecord('settings')).toMatchObject({
      intervalSeconds: 3,
      speechRate: 1,
      cameraFacing: 'back',
    });
  });

  test('confirming is acknowledged aloud', async () => {
    const { speech } = await openResetDialog();

    await pressButton('Kembalikan');

    expect(speech.getLastText()).toBe('Pengaturan dikembalikan ke bawaan');
  });

  test('cancelling keeps the values', async () => {
    await openResetDialog();

    await pressButton('Batal');

    expect(getSettingsValues()).toEqual(['8 detik', '1,75 kali', 'Depan']);
  });

  test('screen-reader focus moves into the dialog', async () => {
    const { accessibility } = await openResetDialog();

    expect(getFocusedName(accessibility)).toBe('Kembalikan ke bawaan?');
  });

  test('screen-reader focus returns to the reset button', async () => {
    const { accessibility } = await openResetDialog();

    await pressButton('Batal');
    await advanceTime(500);

    expect(getFocusedName(accessibility)).toBe('Kembalikan ke bawaan');
  });
});
