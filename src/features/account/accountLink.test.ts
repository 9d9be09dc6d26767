import {parseAccountLink} from './accountLink';

test.each([
  ['floorwright://invite/a-B_1?server=https%3A%2F%2Ffloors.example.com', 'invite'],
  [' https://floors.example.com/invite/a-B_1 ', 'invite'],
  ['https://floors.example.com/reset-password/a-B_1?utm_source=mail', 'reset-password'],
])('reads %s', (url, kind) => {
  expect(parseAccountLink(url)).toEqual({kind, token: 'a-B_1', serverUrl: 'https://floors.example.com'});
});

test.each([
  'floorwright://orders/a-B_1',
  'floorwright://invite/a-B_1',
  'floorwright://invite/a-B_1?server=%E0',
  'floorwright://invite/a-B_1?server=https://floors.example.com@other.example.com',
])('ignores %s', url => {
  expect(parseAccountLink(url)).toBeUndefined();
});
