import fc from 'fast-check';
import {
  getArea,
  intersectBoxes,
} from '../../../src/services/detection/boxOverlap';
import { fuseViews } from '../../../src/services/detection/fuseViews';
import {
  filterDetections,
  summarizeDetections,
} from '../../../src/services/scanner/summary';
import { createDetectionWithBox, matchBox } from './fixtures';

// The whole frame, then the center, top and bottom squares.
const REGIONS = [
  { x: 0, y: 0, w: 1, h: 1 },
  { x: 0, y: 0.125, w: 1, h: 0.75 },
  { x: 0, y: 0, w: 1, h: 0.75 },
  { x: 0, y: 0.25, w: 1, h: 0.75 },
];
const BOX = { x: 0.1, y: 0.3, w: 0.4, h: 0.4 };
const ADJACENT_BOX = { ...BOX, x: 0.45 };
const CHAIR = createDetectionWithBox('chair', 0.9, BOX);
const BENCH = createDetectionWithBox('bench', 0.8, BOX);

/** Fuses one list of detections per region, truncated at the region's edges. */
function fuseRegions(detectionLists, regions = REGIONS) {
  const views = regions.map((region, index) => ({
    region,
    detections: detectionLists[index]
      .map(detection => ({
        ...detection,
        box: intersectBoxes(detection.box, region),
      }))
      .filter(({ box }) => getArea(box) > 0),
  }));
  return fuseViews(views);
}

function getPhrase(detectionLists, regions) {
  return summarizeDetections(
    filterDetections(fuseRegions(detectionLists, regions)),
  );
}

function repeatInEachView(...detections) {
  return REGIONS.map(() => detections);
}

describe('agreement', () => {
  test('returns nothing for empty views', () => {
    expect(fuseRegions(repeatInEachView())).toEqual([]);
  });

  test('merges the views of an object into one Detection', () => {
    expect(fuseRegions(repeatInEachView(CHAIR))).toStrictEqual([
      {
        label: 'chair',
        labelId: 'kursi',
        score: expect.any(Number),
        box: matchBox(BOX),
      },
    ]);
  });

  test('drops an object that only half of the views report', () => {
    expect(getPhrase([[CHAIR], [CHAIR], [], []])).toBe('');
  });

  test('keeps a confident object that one view misses', () => {
    expect(getPhrase([[], [CHAIR], [CHAIR], [CHAIR]])).toBe('1 kursi');
  });

  test('drops a low score that every view agrees on', () => {
    expect(getPhrase(repeatInEachView({ ...CHAIR, score: 0.35 }))).toBe('');
  });

  test('takes no vote from a view whose region excludes the object', () => {
    const clock = createDetectionWithBox('clock', 0.6, {
      ...BOX,
      y: 0,
      h: 0.1,
    });

    expect(getPhrase([[clock], [], [clock], []])).toBe('1 jam dinding');
  });
});

describe('support', () => {
  const uncertainChair = { ...CHAIR, score: 0.45 };

  function createLowScoreBoxes(label) {
    return Array(4).fill(createDetectionWithBox(label, 0.1, ADJACENT_BOX));
  }

  test('leaves the score of an object with one box per view unchanged', () => {
    const [{ score }] = fuseRegions(repeatInEachView(uncertainChair));

    expect(score).toBeCloseTo(0.45);
  });

  test.each([
    ['chair', '1 kursi'],
    ['bench', ''],
  ])(
    'with low-score %s boxes, says "%s" of an uncertain chair',
    (label, phrase) => {
      const lists = repeatInEachView(
        uncertainChair,
        ...createLowScoreBoxes(label),
      );

      expect(getPhrase(lists)).toBe(phrase);
    },
  );
});

describe('truncated boxes', () => {
  const tallBox = { ...BOX, y: 0.05, h: 0.9 };
  const person = createDetectionWithBox('person', 0.7, tallBox);

  test('keeps the complete box when a truncated one scores higher', () => {
    const [{ box }] = fuseRegions([
      [person],
      [person],
      [{ ...person, score: 0.95 }],
      [person],
    ]);

    expect(box).toEqual(matchBox(tallBox));
  });

  test('counts an object once when two regions each contain a part', () => {
    const regions = [
      { x: 0, y: 0, w: 1, h: 0.6 },
      { x: 0, y: 0.4, w: 1, h: 0.6 },
    ];

    expect(getPhrase([[person], [person]], regions)).toBe('1 orang');
  });
});

describe('duplicates', () => {
  test('follows the majority when the views disagree on the class', () => {
    expect(getPhrase([[BENCH], [CHAIR], [CHAIR], [CHAIR]])).toBe('1 kursi');
  });

  test('keeps the better of two classes on the same box', () => {
    expect(getPhrase(repeatInEachView(BENCH, CHAIR))).toBe('1 kursi');
  });

  test.each([0.8, 0.95])(
    'does not count a part with a score of %d as another object',
    score => {
      const backrest = createDetectionWithBox('chair', score, {
        ...BOX,
        h: 0.12,
      });

      expect(getPhrase(repeatInEachView(CHAIR, backrest))).toBe('1 kursi');
    },
  );

  test('counts two chairs that overlap slightly', () => {
    expect(
      getPhrase(repeatInEachView(CHAIR, { ...CHAIR, box: ADJACENT_BOX })),
    ).toBe('2 kursi');
  });

  test('keeps a person on a chair', () => {
    const person = createDetectionWithBox('person', 0.95, {
      ...BOX,
      y: 0.15,
      h: 0.5,
    });

    expect(getPhrase(repeatInEachView(person, CHAIR))).toBe('1 orang, 1 kursi');
  });

  test('keeps a dog inside the box of a couch', () => {
    const couch = createDetectionWithBox('couch', 0.9, BOX);
    const dog = createDetectionWithBox('dog', 0.8, { ...BOX, w: 0.2 });

    expect(getPhrase(repeatInEachView(couch, dog))).toBe('1 sofa, 1 anjing');
  });
});

describe('repeated labels', () => {
  const lowScoreChair = createDetectionWithBox('chair', 0.4, ADJACENT_BOX);

  test('counts a low-score chair beside a confident one', () => {
    expect(getPhrase(repeatInEachView(CHAIR, lowScoreChair))).toBe('2 kursi');
  });

  test('does not let two low-score chairs confirm each other', () => {
    expect(
      getPhrase(
        repeatInEachView({ ...lowScoreChair, box: BOX }, lowScoreChair),
      ),
    ).toBe('');
  });

  test('does not let another label confirm a low-score chair', () => {
    expect(getPhrase(repeatInEachView(BENCH, lowScoreChair))).toBe(
      '1 bangku panjang',
    );
  });
});

test('returns scores from 0 to 1 for any detections', () => {
  const fraction = fc.integer({ min: 0, max: 20 }).map(value => value / 20);
  const detection = fc.record({
    label: fc.constantFrom('chair', 'person'),
    score: fraction,
    box: fc.record({ x: fraction, y: fraction, w: fraction, h: fraction }),
  });
  const detectionLists = fc.tuple(...REGIONS.map(() => fc.array(detection)));

  fc.assert(
    fc.property(detectionLists, lists => {
      for (const { score } of fuseRegions(lists)) {
        expect(score).toBeGreaterThanOrEqual(0);
        expect(score).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 1 },
  );
});
