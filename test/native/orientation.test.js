import {
  GUIDANCE_RECORD,
  SETTINGS_RECORD,
} from '../../src/services/settings/records';
import { getDrawnBoxes, SCREEN_SIZE } from '../support/screenQueries';
import { phone } from './mocks/phone';
import { drawPreview, findMarker, findUprightMarker } from './mocks/scene';
import {
  CYCLE_MS,
  getSpokenTexts,
  launchPhoneApp,
  storeRecord,
} from './support/launchPhoneApp';
import { runPhone } from './support/runPhone';

const QUARTER_TURNS = [0, 90, 180, 270];

/** Where the marker is on the screen, which shows the preview's full height. */
function getExpectedBox(facing) {
  const preview = drawPreview(facing);
  const { top, left, bottom, right } = findMarker(preview);
  const previewWidth =
    (SCREEN_SIZE.height * preview[0].length) / preview.length;
  const croppedWidth = (previewWidth - SCREEN_SIZE.width) / 2;
  return {
    x: expect.closeTo(left * previewWidth - croppedWidth, 0),
    y: expect.closeTo(top * SCREEN_SIZE.height, 0),
    width: expect.closeTo((right - left) * previewWidth, 0),
    height: expect.closeTo((bottom - top) * SCREEN_SIZE.height, 0),
  };
}

describe.each(['back', 'front'])('the %s lens', facing => {
  beforeEach(() => storeRecord(SETTINGS_RECORD, { cameraFacing: facing }));

  describe.each(QUARTER_TURNS)('on a phone turned by %i°', turnDegrees => {
    beforeEach(() => {
      phone.turnDegrees = turnDegrees;
    });

    test.each(QUARTER_TURNS)(
      'each model input is upright for a buffer rotated by %i°',
      async rotationDegrees => {
        phone.bufferRotationDegrees = rotationDegrees;

        await launchPhoneApp();

        const markers = phone.modelInputs
          .filter(findMarker)
          .map(findUprightMarker);
        expect(markers).not.toHaveLength(0);
        expect(markers).not.toContain(null);
      },
    );

    test.each(QUARTER_TURNS)(
      'the box lands on the marker for a buffer rotated by %i°',
      async rotationDegrees => {
        phone.bufferRotationDegrees = rotationDegrees;

        await launchPhoneApp();

        expect(getDrawnBoxes()).toEqual([getExpectedBox(facing)]);
      },
    );

    test("an object on the user's left is spoken as left", async () => {
      await storeRecord(GUIDANCE_RECORD, { isDirectionEnabled: true });
      // The front lens faces the user, whose left is its right.
      phone.markerOffset = { x: facing === 'front' ? 7 : -11, y: -7 };

      await launchPhoneApp();

      expect(getSpokenTexts()).toContain('1 kursi di kiri');
    });
  });

  test('the box follows a turn of the phone while scanning', async () => {
    await launchPhoneApp();

    phone.turnDegrees = 90;
    await runPhone(CYCLE_MS);

    expect(getDrawnBoxes()).toEqual([getExpectedBox(facing)]);
  });
});
