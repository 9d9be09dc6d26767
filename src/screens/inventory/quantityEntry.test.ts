import {createQuantityEntry, parseQuantityEntry} from './quantityEntry';

test('converts boxes to square feet exactly', () => {
  expect(parseQuantityEntry({text: '11', boxSize: 23.77})).toBe(261.47);
});

test('shows a whole number of boxes in boxes', () => {
  expect(createQuantityEntry(23.77, 261.47)).toEqual({text: '11', boxSize: 23.77});
});

test("shows any other quantity in the product's unit, so that saving does not change it", () => {
  expect(createQuantityEntry(23.77, 30)).toEqual({text: '30', boxSize: null});
});
