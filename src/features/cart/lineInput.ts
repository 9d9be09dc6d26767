import i18next from 'i18next';
import {v4 as createId} from 'uuid';
import {multiplyDecimals} from '../../../server/src/domain/decimal';
import {measureLine, takeProductSnapshot, type DraftLine} from '../../../server/src/domain/documentContent';
import {LIMITS} from '../../../server/src/domain/limits';
import type {RollDirection} from '../../../server/src/domain/measurements';
import type {Product} from '../../services/api.generated';
import {parseDecimal, validateDecimal} from '../../utils/validation';
import {convertRoomToInput, createRoomInput, parseRoomInput, type RoomInput} from './roomInput';

export type EntryMode = 'rooms' | 'quantity' | 'boxes';

/** A line as the user types it. Each entry mode keeps its own text, so switching loses nothing. */
export interface LineInput {
  mode: EntryMode;
  quantity: string;
  boxes: string;
  rooms: RoomInput[];
  roomWaste: string;
  quantityWaste: string;
  rollDirection: RollDirection | null;
  name: string;
  price: string;
  taxable: boolean;
}

export type LineErrors = Partial<Record<'quantity' | 'rooms' | 'waste' | 'name' | 'price', string>>;

const UNMEASURED_FIELDS = {requestedQty: 1, wastePercent: 0, rooms: [], rollDirection: null};

export function createProductLine(product: Product): DraftLine {
  return {...takeProductSnapshot(product), ...UNMEASURED_FIELDS, id: createId()};
}

export function createOneOffLine(): DraftLine {
  const snapshot = {
    productId: null,
    sku: null,
    name: '',
    coveragePerBox: null,
    rollWidth: null,
    listPrice: 0,
    unitPrice: 0,
    taxable: true,
  };
  return {...snapshot, ...UNMEASURED_FIELDS, kind: 'service', unit: 'unit', id: createId()};
}

export function listEntryModes(line: DraftLine): EntryMode[] {
  const modes: EntryMode[] = line.unit === 'sqft' ? ['rooms', 'quantity'] : ['quantity'];
  return line.coveragePerBox === null ? modes : [...modes, 'boxes'];
}

/** Roll goods are cut at full width, and a service has no offcuts, so neither starts with waste. */
function getDefaultRoomWaste(line: DraftLine, presetWastePercent: number): string {
  return String(line.kind === 'goods' && line.rollWidth === null ? presetWastePercent : 0);
}

export function createSavedLineInput(line: DraftLine, presetWastePercent: number): LineInput {
  const hasRooms = line.rooms.length > 0;
  const {boxes, qty} = measureLine(line);
  return {
    mode: hasRooms
      ? 'rooms'
      : boxes !== null && line.wastePercent === 0 && qty === line.requestedQty
        ? 'boxes'
        : 'quantity',
    quantity: String(line.requestedQty),
    boxes: String(boxes ?? 1),
    rooms: hasRooms ? line.rooms.map(convertRoomToInput) : [createRoomInput()],
    roomWaste: hasRooms ? String(line.wastePercent) : getDefaultRoomWaste(line, presetWastePercent),
    quantityWaste: hasRooms ? '0' : String(line.wastePercent),
    rollDirection: line.rollDirection,
    name: line.name,
    price: line.name === '' ? '' : String(line.unitPrice),
    taxable: line.taxable,
  };
}

/** A floor starts by room, a service by area with `floorArea`, and anything else with one unit. */
export function createNewLineInput(line: DraftLine, presetWastePercent: number, floorArea: number): LineInput {
  const input = createSavedLineInput(line, presetWastePercent);
  if (line.unit === 'unit') {
    return {...input, mode: 'quantity'};
  }
  return line.kind === 'service'
    ? {...input, mode: 'quantity', quantity: floorArea > 0 ? String(floorArea) : ''}
    : {...input, mode: 'rooms', quantity: ''};
}

export function getWasteText(input: LineInput): string {
  return {rooms: input.roomWaste, quantity: input.quantityWaste, boxes: '0'}[input.mode].trim() || '0';
}

function validateLineInput(input: LineInput): LineErrors {
  const parsedRooms = input.rooms.map(parseRoomInput);
  const roomsError =
    parsedRooms.find(({error}) => error)?.error ??
    (parsedRooms.some(({room}) => room) ? undefined : i18next.t('cart.rooms.missing'));
  return {
    rooms: input.mode === 'rooms' ? roomsError : undefined,
    quantity: {
      rooms: undefined,
      quantity: validateDecimal(input.quantity, {max: LIMITS.maxQty}),
      boxes: validateDecimal(input.boxes, {max: LIMITS.maxQty, decimalCount: 0}),
    }[input.mode],
    waste: validateDecimal(getWasteText(input), {max: LIMITS.maxWastePercent, isZeroAllowed: true}),
    price: validateDecimal(input.price, {max: LIMITS.maxPrice, isZeroAllowed: true}),
    name: input.name.trim() ? undefined : i18next.t('common.validation.required'),
  };
}

/** Returns `baseLine` with the typed values, or the errors that prevent it. */
export function parseLineInput(baseLine: DraftLine, input: LineInput): {line?: DraftLine; errors: LineErrors} {
  const errors = validateLineInput(input);
  if (Object.values(errors).some(Boolean)) {
    return {errors};
  }
  const unitPrice = parseDecimal(input.price) ?? 0;
  const line: DraftLine = {
    ...baseLine,
    name: input.name.trim(),
    unitPrice,
    listPrice: baseLine.productId === null ? unitPrice : baseLine.listPrice,
    taxable: input.taxable,
    wastePercent: parseDecimal(getWasteText(input)) ?? 0,
    rooms: input.mode === 'rooms' ? input.rooms.flatMap((room, index) => parseRoomInput(room, index).room ?? []) : [],
    rollDirection: input.rollDirection,
    requestedQty:
      input.mode === 'boxes'
        ? multiplyDecimals(parseDecimal(input.boxes) ?? 0, baseLine.coveragePerBox ?? 1)
        : (parseDecimal(input.quantity) ?? 0),
  };
  const {requestedQty} = measureLine(line);
  if (requestedQty > LIMITS.maxQty) {
    return {
      errors: {
        [input.mode === 'rooms' ? 'rooms' : 'quantity']: validateDecimal(String(requestedQty), {max: LIMITS.maxQty}),
      },
    };
  }
  return {line: {...line, requestedQty}, errors};
}

export function getProductInput({name, price, taxable}: Product): Pick<LineInput, 'name' | 'price' | 'taxable'> {
  return {name, price: String(price), taxable};
}

/** Keeps the rooms or the area. A count of boxes becomes its area, because the new product's boxes differ. */
export function swapLineProduct(
  baseLine: DraftLine,
  input: LineInput,
  product: Product,
): {baseLine: DraftLine; input: LineInput} {
  const swappedLine = {...createProductLine(product), id: baseLine.id};
  const area = parseLineInput(baseLine, input).line?.requestedQty;
  const isModeKept = input.mode !== 'boxes' && listEntryModes(swappedLine).includes(input.mode);
  return {
    baseLine: swappedLine,
    input: {
      ...input,
      ...(isModeKept
        ? {}
        : {mode: 'quantity', quantityWaste: '0', quantity: product.unit === baseLine.unit ? String(area ?? '') : ''}),
      ...getProductInput(product),
      rollDirection: null,
    },
  };
}
