import { LABEL_MAP } from '../../../src/constants/labelMap';
import { OBJECT_CATEGORIES } from '../../../src/constants/objectCategories';

test('every model class is in exactly one category', () => {
  const labels = Object.values(OBJECT_CATEGORIES).flatMap(
    category => category.labels,
  );

  expect(labels.sort()).toEqual(Object.keys(LABEL_MAP).sort());
});
