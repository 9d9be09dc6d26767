import {assignColumnField} from './columnFields';

test('moves a field from its previous column', () => {
  expect(assignColumnField(['sku', 'price', null], 2, 'price')).toEqual(['sku', null, 'price']);
});

test('keeps a repeatable field on both columns', () => {
  expect(assignColumnField(['sku', 'spec', null], 2, 'spec')).toEqual(['sku', 'spec', 'spec']);
});
