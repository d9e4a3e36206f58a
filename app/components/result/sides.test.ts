import { i18n } from '../../services/i18n';
import { aGarment, aTryOn } from '../../test/fixtures';
import { changedAreaOf, labelsOf, withChoice } from './sides';

const shirt = aGarment({ name: 'Shirt' });
const wearing = (garments, quality = 'fast') => aTryOn({ garments, quality });

test.each([
  [
    [null, wearing([shirt])],
    ['Before', 'After'],
  ],
  [
    [wearing([shirt]), null],
    ['After', 'Before'],
  ],
  [
    [wearing([shirt]), wearing([shirt], 'hd')],
    ['Fast', 'HD'],
  ],
  [
    [wearing([shirt]), wearing([shirt, aGarment({ category: 'bottoms' })], 'hd')],
    ['Shirt', 'Shirt + Bottoms'],
  ],
])('the labels tell the sides apart (%#)', (looks, labels) => expect(labelsOf(looks, i18n.t)).toEqual(labels));

test('choosing what the other side shows swaps the two', () => {
  expect(withChoice([null, 'shirt'], 0, 'coat')).toEqual(['coat', 'shirt']);
  expect(withChoice([null, 'shirt'], 1, null)).toEqual(['shirt', null]);
});

test('the changed area holds the changes of both sides', () => {
  const top = aTryOn({ changedArea: { x: 0.25, y: 0.25, width: 0.5, height: 0.25 } });
  const skirt = aTryOn({ changedArea: { x: 0.125, y: 0.5, width: 0.5, height: 0.25 } });
  expect(changedAreaOf([top, skirt])).toEqual({ x: 0.125, y: 0.25, width: 0.625, height: 0.5 });
  expect(changedAreaOf([null, aTryOn({ changedArea: null })])).toBeNull();
});
