import {listContactLinks} from './contactLinks';
import {findLikelyDuplicate, searchCustomers} from './search';

const INES = {name: 'Inès Carvalho', phone: '(512) 555-0124', email: 'ines@example.com', address: '1550 Alder Street'};
const JOON = {name: 'Joon Park', phone: '+1 737 555 0131', email: null, address: null};
const CUSTOMERS = [INES, JOON];

test.each(['5125550124', '512.555.0124', '+1 (512) 555-0124', '1-512-555-0124', '555 0124', '0124', '+1 512'])(
  'finds a phone number typed as %s',
  query => {
    expect(searchCustomers(CUSTOMERS, query)).toEqual([INES]);
  },
);

test('finds a number that was saved with a country code by its national form', () => {
  expect(searchCustomers(CUSTOMERS, '(737) 555-0131')).toEqual([JOON]);
});

test.each(['ines', 'carvalho ines', 'INES@EXAMPLE', '1550 alder'])('finds a customer by the text %s', query => {
  expect(searchCustomers(CUSTOMERS, query)).toEqual([INES]);
});

test.each([
  ['phone', {name: 'I. C.', phone: '+15125550124', email: ''}],
  ['email', {name: 'I. C.', phone: '', email: ' Ines@Example.com'}],
  ['name', {name: 'ines  carvalho', phone: '', email: ''}],
])('finds a likely duplicate by %s', (matchedField, contact) => {
  expect(findLikelyDuplicate(CUSTOMERS, contact)).toEqual({customer: INES, matchedField});
});

test('does not match two customers by their empty fields', () => {
  expect(findLikelyDuplicate(CUSTOMERS, {name: 'Zoe Marsh', phone: '', email: ''})).toBeUndefined();
});

test('omits formatting and an extension from the dialed number', () => {
  const links = listContactLinks({phone: '(512) 555-0124 ext. 12', email: null});

  expect(links.map(link => link.url)).toEqual(['tel:5125550124', 'sms:5125550124', undefined]);
});
