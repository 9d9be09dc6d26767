import {formatQuantityText, parseQuantityText} from './quantityText';

const BOXED = {unit: 'sqft', coveragePerBox: 23.77} as const;

test('reads a box count as an exact area', () => {
  expect(parseQuantityText('11', BOXED, 1000).qty).toBe(261.47);
});

test('reads the text of a remainder that is part of a box as that remainder', () => {
  expect(parseQuantityText(formatQuantityText(10, BOXED), BOXED, 10).qty).toBe(10);
});

test('reads an empty field as 0', () => {
  expect(parseQuantityText('', BOXED, 1000)).toEqual({qty: 0, error: undefined});
});
