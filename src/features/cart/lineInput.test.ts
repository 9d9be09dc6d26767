import '../../locales/i18n';
import {measureLine} from '../../../server/src/domain/documentContent';
import {
  createNewLineInput,
  createProductLine,
  createSavedLineInput,
  parseLineInput,
  swapLineProduct,
} from './lineInput';

const OAK = {
  id: 'oak',
  sku: 'OAK',
  name: 'Oak',
  kind: 'goods',
  unit: 'sqft',
  price: 8.49,
  coveragePerBox: 23.77,
  rollWidth: null,
  taxable: true,
};
const TILE = {...OAK, id: 'tile', name: 'Tile', price: 6.99, coveragePerBox: 15.5};
const line = createProductLine(OAK);
const createInput = fields => ({...createNewLineInput(line, 8, 0), ...fields});
const createRoom = (...rectangles) => ({
  id: 'room',
  name: 'Hall',
  rectangles: rectangles.map(([length, width, isSubtracted = false]) => ({length, width, isSubtracted})),
});

test('subtracts an area from a room', () => {
  const input = createInput({rooms: [createRoom([`12'6"`, '10'], ['3', '2', true])]});

  expect(parseLineInput(line, input).line.requestedQty).toBe(119);
});

test('rejects a room with only one side', () => {
  expect(parseLineInput(line, createInput({rooms: [createRoom(['12', ''])]})).errors.rooms).toMatch(/both sides/);
});

test('bills exactly the typed number of boxes', () => {
  const parsed = parseLineInput(line, createInput({mode: 'boxes', boxes: '11'}));

  expect(measureLine(parsed.line)).toMatchObject({boxes: 11, qty: 261.47});
});

test('rejects a fraction of a box', () => {
  expect(parseLineInput(line, createInput({mode: 'boxes', boxes: '1.5'})).errors.quantity).toBe(
    'Enter a whole number.',
  );
});

test('leaves a line unchanged when it is opened and saved again', () => {
  const saved = parseLineInput(line, createInput({rooms: [createRoom([`18' 6 1/2"`, '14'])]})).line;

  expect(parseLineInput(saved, createSavedLineInput(saved, 15)).line).toEqual(saved);
});

test('keeps the rooms when the product is swapped', () => {
  const swapped = swapLineProduct(line, createInput({rooms: [createRoom(['8', '8'])]}), TILE);

  expect(measureLine(parseLineInput(swapped.baseLine, swapped.input).line)).toMatchObject({
    name: 'Tile',
    unitPrice: 6.99,
    requestedQty: 64,
    boxes: 5,
  });
});
