import { launchSettings } from '../support/launchApp';
import {
  advanceTime,
  pressButton,
  tapStepButton,
} from '../support/userActions';

describe('Acceptance check 5: interval change', () => {
  test('results are spoken 6 s apart after the interval is set to 6', async () => {
    const { camera, speech } = await launchSettings();
    await tapStepButton('interval-increment', 3);
    await pressButton('Kembali');

    for (let index = 0; index < 20; index += 1) {
      camera.showFrame({ qrTexts: [`Meja ${index}`] });
      await advanceTime(1000);
    }

    const [first, second, third] = speech.utterances.slice(1);
    expect([second.at - first.at, third.at - second.at]).toEqual([6000, 6000]);
  });
});
