import {
  LABEL_MAP,
  LABELS_BY_CLASS_INDEX,
} from '../../../src/constants/labelMap';

test('gives each of the 80 classes its own Indonesian name', () => {
  const names = Object.values(LABELS_BY_CLASS_INDEX).map(
    label => LABEL_MAP[label],
  );

  expect(new Set(names).size).toBe(80);
});

test.each([
  [0, 'person', 'orang'],
  [61, 'chair', 'kursi'],
  [89, 'toothbrush', 'sikat gigi'],
])('maps class index %i to %s and %s', (classIndex, label, labelId) => {
  expect(LABELS_BY_CLASS_INDEX[classIndex]).toBe(label);
  expect(LABEL_MAP[label]).toBe(labelId);
});
