import { launchApp, launchSettings } from '../support/launchApp';
import { getSettingsValues } from '../support/screenQueries';

const settings = { intervalSeconds: 99, speechRate: 2, cameraFacing: 'front' };

describe('Acceptance check 12: corrupt settings', () => {
  test('runs on the defaults', async () => {
    await launchSettings({ settings });

    expect(getSettingsValues()).toEqual(['3 detik', '1,0 kali', 'Belakang']);
  });

  test('overwrites the stored record', async () => {
    const { storage } = await launchApp({ settings });

    expect(storage.readRecord('settings')).toMatchObject({
      intervalSeconds: 3,
      speechRate: 1,
      cameraFacing: 'back',
    });
  });
});
