import Big from 'big.js';
import {sumDecimals} from './decimal.ts';

export const SQUARE_FEET_PER_SQUARE_YARD = 9;
export const INCHES_PER_FOOT = 12;
const SQUARE_INCHES_PER_SQUARE_FOOT = 144;

/** Lengths are in inches: most inch values have no exact decimal form in feet. */
export interface Rectangle {
  lengthInches: number;
  widthInches: number;
  isSubtracted: boolean;
}

export interface Room {
  id: string;
  name: string;
  rectangles: Rectangle[];
}

/** The side of each rectangle along which the strips of a roll run. */
export type RollDirection = 'length' | 'width';

function convertToSquareFeet(squareInches: Big): number {
  return squareInches.div(SQUARE_INCHES_PER_SQUARE_FOOT).round(2, Big.roundHalfUp).toNumber();
}

export function calculateRoomArea(room: Pick<Room, 'rectangles'>): number {
  const squareInches = room.rectangles.reduce((sum, rectangle) => {
    const area = new Big(rectangle.lengthInches).times(rectangle.widthInches);
    return rectangle.isSubtracted ? sum.minus(area) : sum.plus(area);
  }, new Big(0));
  return convertToSquareFeet(squareInches);
}

export function calculateMeasuredArea(rooms: readonly Room[]): number {
  return sumDecimals(rooms.map(calculateRoomArea));
}

export function calculateStrips(
  rectangle: Rectangle,
  rollWidthFeet: number,
  direction: RollDirection,
): {stripCount: number; stripLengthInches: number} {
  const isAlongLength = direction === 'length';
  const spanInches = isAlongLength ? rectangle.widthInches : rectangle.lengthInches;
  const rollWidthInches = new Big(rollWidthFeet).times(INCHES_PER_FOOT);
  return {
    stripCount: new Big(spanInches).div(rollWidthInches).round(0, Big.roundUp).toNumber(),
    stripLengthInches: isAlongLength ? rectangle.lengthInches : rectangle.widthInches,
  };
}

/** Square feet cut from a roll at full width. A subtracted rectangle saves no material. */
export function calculateCutArea(rooms: readonly Room[], rollWidthFeet: number, direction: RollDirection): number {
  const cutLengthInches = rooms
    .flatMap(room => room.rectangles)
    .filter(rectangle => !rectangle.isSubtracted)
    .map(rectangle => calculateStrips(rectangle, rollWidthFeet, direction))
    .reduce((sum, strips) => sum.plus(new Big(strips.stripLengthInches).times(strips.stripCount)), new Big(0));
  return convertToSquareFeet(cutLengthInches.times(rollWidthFeet).times(INCHES_PER_FOOT));
}

export function chooseCheaperDirection(rooms: readonly Room[], rollWidthFeet: number): RollDirection {
  return calculateCutArea(rooms, rollWidthFeet, 'width') < calculateCutArea(rooms, rollWidthFeet, 'length')
    ? 'width'
    : 'length';
}
