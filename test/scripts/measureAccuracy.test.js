import { measureAccuracy } from '../../scripts/lib/measureAccuracy';

const PROMINENT = { total: 1, prominent: 1 };

function createFrame(labels, counts, score = 0.9) {
  return {
    detections: labels.map(label => ({ label, score })),
    countsByLabel: new Map(Object.entries(counts)),
  };
}

test('counts a label without an annotation as false once per frame', () => {
  const frames = [createFrame(['cat', 'cat'], {}), createFrame([], {})];

  expect(measureAccuracy(frames).falseLabelsPer100Frames).toBe(50);
});

test('ignores a detection that is not spoken', () => {
  const frames = [createFrame(['cat'], {}, 0.49)];

  expect(measureAccuracy(frames).falseLabelsPer100Frames).toBe(0);
});

test('counts a label that is not prominent as neither false nor recalled', () => {
  const frame = createFrame(['cup'], {
    cup: { total: 1, prominent: 0 },
    cat: PROMINENT,
  });

  expect(measureAccuracy([frame])).toMatchObject({
    falseLabelsPer100Frames: 0,
    recallPercent: 0,
  });
});

test('expects at most five labels of a frame', () => {
  const labels = ['cat', 'dog', 'cup', 'bed', 'tv', 'car'];
  const counts = Object.fromEntries(labels.map(label => [label, PROMINENT]));

  expect(measureAccuracy([createFrame(labels, counts)]).recallPercent).toBe(
    100,
  );
});

test.each([
  [1, 0],
  [2, 100],
  [3, 100],
  [4, 0],
])(
  'scores a count of %i for 2 prominent of 3 boxes as %i percent',
  (count, expected) => {
    const frame = createFrame(Array(count).fill('cup'), {
      cup: { total: 3, prominent: 2 },
    });

    expect(measureAccuracy([frame]).countAccuracyPercent).toBe(expected);
  },
);

test('reports no recall without a prominent class', () => {
  expect(measureAccuracy([createFrame([], {})]).recallPercent).toBeNull();
});
