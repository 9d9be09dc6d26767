import {parseDecimal, parseTaxPercent} from './validation';

test.each([
  ['1,250.5', 1250.5],
  ['$8.49', 8.49],
  ['8,49', 8.49],
  [' 10 % ', 10],
  ['.5', 0.5],
  ['', undefined],
  ['1.2.3', undefined],
  ['1e3', undefined],
])('reads %j as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('converts a tax percentage to a rate without binary error', () => {
  expect(parseTaxPercent('8.875')).toBe(0.08875);
});
