import { screen } from '@testing-library/react-native';
import { CHAIR_FRAME, createDetection } from '../fakes/detections';
import { launchApp } from '../support/launchApp';
import { getDrawnBoxes, getDrawnLabels } from '../support/screenQueries';
import { advanceTime } from '../support/userActions';

describe('Acceptance check 2: default detection', () => {
  test('scans with the rear camera', async () => {
    const { camera } = await launchApp();

    expect(camera.activeProps.facing).toBe('back');
  });

  test('speaks "1 kursi" in Indonesian within 3 s of seeing a chair', async () => {
    const { camera, speech } = await launchApp();

    camera.showFrame(CHAIR_FRAME);
    await advanceTime(3000);

    expect(speech.utterances.at(-1)).toMatchObject({
      text: '1 kursi',
      language: 'id-ID',
    });
  });

  test('does not speak a chair with a score below 0.5', async () => {
    const detections = [createDetection('chair', { score: 0.49 })];

    const { speech } = await launchApp({ frame: { detections } });

    expect(speech.getTexts()).toEqual(['Kamera aktif']);
  });

  test('draws a box over the chair', async () => {
    await launchApp({ frame: CHAIR_FRAME });

    // The 3:4 frame covers the 390×844 screen at 633×844.
    expect(getDrawnBoxes()).toEqual([
      {
        x: expect.closeTo(131.7),
        y: expect.closeTo(337.6),
        width: expect.closeTo(126.6),
        height: expect.closeTo(168.8),
      },
    ]);
  });

  test('labels the box with its Indonesian name and confidence', async () => {
    await launchApp({ frame: CHAIR_FRAME });

    expect(getDrawnLabels()).toEqual(['kursi 82%']);
  });

  test('shows the spoken summary as the caption', async () => {
    await launchApp({ frame: CHAIR_FRAME });

    expect(screen.getByText('1 kursi')).toBeOnTheScreen();
  });
});
