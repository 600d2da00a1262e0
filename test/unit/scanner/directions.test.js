import {
  locateDetections,
  summarizeDirections,
} from '../../../src/services/scanner/directions';
import { createDetection } from '../../fakes/detections';

const UPRIGHT_BACK_LENS = { facing: 'back', deviceRotation: 0 };

function trackDirections(centerXs) {
  let located = [];
  return centerXs.map(centerX => {
    const chair = createDetection('chair', { centerX });
    located = locateDetections([chair], UPRIGHT_BACK_LENS, located);
    return located[0].direction;
  });
}

function summarizeFrame(detections) {
  return summarizeDirections(locateDetections(detections, UPRIGHT_BACK_LENS));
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

test('an object that jitters on a boundary keeps its direction', () => {
  expect(trackDirections([0.32, 0.35, 0.31, 0.37])).toEqual(
    Array(4).fill('left'),
  );
});

test('an object that clearly crosses a boundary changes direction', () => {
  expect(trackDirections([0.32, 0.42])).toEqual(['left', 'center']);
});

test('an object does not inherit the direction of another class', () => {
  const previous = locateDetections(
    [createDetection('cat', { centerX: 0.32 })],
    UPRIGHT_BACK_LENS,
  );

  const [chair] = locateDetections(
    [createDetection('chair', { centerX: 0.35 })],
    UPRIGHT_BACK_LENS,
    previous,
  );

  expect(chair.direction).toBe('center');
});

test('counts one label separately in each direction, from left to right', () => {
  const people = [0.9, 0.5, 0.1, 0.55].map(centerX =>
    createDetection('person', { centerX }),
  );

  expect(summarizeFrame(people)).toBe(
    '1 orang di kiri, 2 orang di depan, 1 orang di kanan',
  );
});

test('keeps the five labels with the highest scores', () => {
  const detections = [
    createDetection('cat', { score: 0.5, centerX: 0.1 }),
    ...['person', 'chair', 'cup', 'book', 'bottle'].map(label =>
      createDetection(label),
    ),
  ];

  expect(summarizeFrame(detections)).not.toContain('kucing');
});
