import { CHAIR_FRAME, createDetection } from '../fakes/detections';
import { launchApp } from '../support/launchApp';
import { getDrawnLabels } from '../support/screenQueries';
import { advanceTime } from '../support/userActions';

const STILL_CHAIR = { frame: CHAIR_FRAME, settings: { intervalSeconds: 2 } };

describe('Acceptance check 8: repeat suppression', () => {
  test('speaks the same object once in 8 s at a 2 s interval', async () => {
    const { speech } = await launchApp(STILL_CHAIR);

    await advanceTime(8000);

    expect(speech.countText('1 kursi')).toBe(1);
  });

  test('the overlay still updates', async () => {
    const { camera } = await launchApp(STILL_CHAIR);

    camera.showFrame({
      detections: [createDetection('chair', { score: 0.6 })],
    });
    await advanceTime(2000);

    expect(getDrawnLabels()).toEqual(['kursi 60%']);
  });
});
