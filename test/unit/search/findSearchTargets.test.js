import { LABEL_MAP } from '../../../src/constants/labelMap';
import { findSearchTargets } from '../../../src/services/search/findSearchTargets';

function findLabels(query) {
  const { everydayLabels, otherLabels } = findSearchTargets(query);
  return [...everydayLabels, ...otherLabels];
}

test('an empty query lists each class once', () => {
  expect(findLabels('').sort()).toEqual(Object.keys(LABEL_MAP).sort());
});

test.each([
  ['the start of a name', 'kuc', 'cat'],
  ['a later word of a name', 'motor', 'motorcycle'],
  ['dictated text', ' Kursi. ', 'chair'],
  ['a synonym', 'hp', 'cell phone'],
  ['an English loanword', 'keyboard', 'keyboard'],
  ['a name without its hyphen', 'layang layang', 'kite'],
])('matches %s', (_, query, expectedLabel) => {
  expect(findLabels(query)).toEqual([expectedLabel]);
});

test('an object that the model does not know matches nothing', () => {
  expect(findLabels('pintu')).toEqual([]);
});
