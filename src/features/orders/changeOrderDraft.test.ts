import {priceContent} from '../../../server/src/domain/documentContent';
import {createNewOrderState} from '../../../server/src/domain/orders';
import {applyTypedQty, findChangeOrderError, listChangedRooms} from './changeOrderDraft';

const createRoom = (id, lengthInches) => ({
  id,
  name: id,
  rectangles: [{lengthInches, widthInches: 144, isSubtracted: false}],
});

/** 180 sq ft plus 8% waste, billed as 10 boxes. */
const LINE = {
  id: 'line',
  productId: 'oak',
  sku: 'OAK-1',
  name: 'Oak',
  kind: 'goods',
  unit: 'sqft',
  coveragePerBox: 20,
  rollWidth: null,
  rollDirection: null,
  listPrice: 5,
  unitPrice: 5,
  taxable: true,
  requestedQty: 180,
  wastePercent: 8,
  rooms: [createRoom('Den', 180)],
};
const CONTENT = {
  lines: [LINE],
  discountPercent: null,
  discountAmount: null,
  taxRate: 0.08,
  jobSiteAddress: null,
  notes: '',
};
const ORDER = {
  ...priceContent(CONTENT),
  ...createNewOrderState(priceContent(CONTENT), '2027-01-11T15:00:00.000Z', 'user'),
};

test('keeps the rooms of a line whose typed quantity is unchanged', () => {
  expect(applyTypedQty(LINE, 200).rooms).toEqual(LINE.rooms);
});

test('bills a typed quantity without adding waste', () => {
  expect(priceContent({...CONTENT, lines: [applyTypedQty(LINE, 220)]}).lines[0].boxes).toBe(11);
});

test.each([
  [{}, 'unchanged'],
  [{lines: []}, 'noLines'],
  [{discountAmount: 1000.01}, 'belowDiscount'],
  [{taxRate: 0}, undefined],
])('finds for the change %j the error %s', (change, expectedError) => {
  expect(findChangeOrderError(ORDER, {...CONTENT, ...change})).toBe(expectedError);
});

test('refuses a new discount after a return', () => {
  const order = {...ORDER, lines: [{...ORDER.lines[0], deliveredQty: 200, returnedQty: 20}]};

  expect(findChangeOrderError(order, {...CONTENT, discountPercent: 5})).toBe('credited');
});

test('lists only the rooms that differ from the ordered ones', () => {
  const hall = createRoom('Hall', 60);

  expect(listChangedRooms(ORDER, {...CONTENT, lines: [{...LINE, rooms: [...LINE.rooms, hall]}]})).toEqual([hall]);
});
