import { createDirectionTracker } from '../../../src/services/scanner/directions';
import {
  summarizeDirections,
  summarizeLeftToRight,
} from '../../../src/services/scanner/summary';
import { createDetection } from '../../fakes/detections';

const UPRIGHT_BACK_LENS = { facing: 'back', deviceRotation: 0 };

// Just left and just right of the boundary between "left" and "center".
const LEFT_CHAIR = createDetection('chair', { centerX: 0.27 });
const CENTER_CHAIR = createDetection('chair', { centerX: 0.3 });

function locateDetections(detections, viewpoint = UPRIGHT_BACK_LENS) {
  return createDirectionTracker().locateDetections({
    detections,
    ...viewpoint,
  });
}

/** The direction of the last frame's first detection. */
function trackDirection(frames) {
  const tracker = createDirectionTracker();
  const locatedFrames = frames.map(detections =>
    tracker.locateDetections({ detections, ...UPRIGHT_BACK_LENS }),
  );
  return locatedFrames.at(-1)[0].direction;
}

// Each row is where an object on the user's left appears in the portrait frame.
test.each([
  ['back', 0, { centerX: 0.1 }],
  ['back', 90, { centerY: 0.9 }],
  ['back', 180, { centerX: 0.9 }],
  ['back', 270, { centerY: 0.1 }],
  ['front', 0, { centerX: 0.9 }],
  ['front', 90, { centerY: 0.1 }],
  ['front', 180, { centerX: 0.1 }],
  ['front', 270, { centerY: 0.9 }],
])(
  "finds the user's left with the %s lens at deviceRotation %i",
  (facing, deviceRotation, center) => {
    const [chair] = locateDetections([createDetection('chair', center)], {
      facing,
      deviceRotation,
    });

    expect(chair.direction).toBe('left');
  },
);

test("a wide object across the user's path is in the center", () => {
  const car = { ...createDetection('car'), box: { x: 0, y: 0, w: 0.65, h: 1 } };

  expect(trackDirection([[car]])).toBe('center');
});

describe('on a boundary, an object', () => {
  test('keeps its direction', () => {
    expect(trackDirection([[LEFT_CHAIR], [CENTER_CHAIR]])).toBe('left');
  });

  test('keeps its direction through a missed detection', () => {
    expect(trackDirection([[LEFT_CHAIR], [], [CENTER_CHAIR]])).toBe('left');
  });

  test('changes direction once it has clearly crossed', () => {
    const crossedChair = createDetection('chair', { centerX: 0.37 });

    expect(trackDirection([[LEFT_CHAIR], [crossedChair]])).toBe('center');
  });

  test('does not inherit the direction of another class', () => {
    const cat = { ...LEFT_CHAIR, label: 'cat' };

    expect(trackDirection([[cat], [CENTER_CHAIR]])).toBe('center');
  });
});

describe('a summary with directions', () => {
  const people = locateDetections(
    [0.9, 0.5, 0.1, 0.55].map((centerX, index) =>
      createDetection('person', { centerX, score: 0.9 - index / 10 }),
    ),
  );

  test('is in score order for an automatic phrase', () => {
    expect(summarizeDirections(people)).toBe(
      '1 orang di kanan, 2 orang di depan, 1 orang di kiri',
    );
  });

  test('runs from left to right for an explanation', () => {
    expect(summarizeLeftToRight(people)).toBe(
      '1 orang di kiri, 2 orang di depan, 1 orang di kanan',
    );
  });

  test('keeps the five labels with the highest scores', () => {
    const detections = locateDetections([
      createDetection('cat', { score: 0.5, centerX: 0.1 }),
      ...['person', 'chair', 'cup', 'book', 'bottle'].map(label =>
        createDetection(label),
      ),
    ]);

    expect(summarizeLeftToRight(detections)).toBe(
      '1 orang di depan, 1 kursi di depan, 1 gelas di depan, 1 buku di depan, 1 botol di depan',
    );
  });
});
