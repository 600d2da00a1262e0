import { launchSettings, relaunchApp } from '../support/launchApp';
import { getSettingsValues } from '../support/screenQueries';
import { pressButton, tapStepButton } from '../support/userActions';

async function changeSettingsAndRelaunch() {
  const adapters = await launchSettings();
  await tapStepButton('speech-rate-increment', 2);
  await pressButton('Depan');
  await tapStepButton('interval-decrement');
  return relaunchApp(adapters);
}

describe('Acceptance check 6: settings persist', () => {
  test('all three values are in place after a force-close', async () => {
    await changeSettingsAndRelaunch();

    await pressButton('Pengaturan');

    expect(getSettingsValues()).toEqual(['2 detik', '1,5 kali', 'Depan']);
  });

  test('the front camera is active', async () => {
    const { camera } = await changeSettingsAndRelaunch();

    expect(camera.activeProps.facing).toBe('front');
  });

  test('the first phrase has the stored rate', async () => {
    const { speech } = await changeSettingsAndRelaunch();

    expect(speech.utterances[0].rate).toBe(1.5);
  });
});
