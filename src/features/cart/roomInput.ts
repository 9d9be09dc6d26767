import i18next from 'i18next';
import {v4 as createId} from 'uuid';
import {formatLength, parseLength} from '../../../server/src/domain/lengths';
import {LIMITS} from '../../../server/src/domain/limits';
import {calculateRoomArea, type Room} from '../../../server/src/domain/measurements';

export interface RectangleInput {
  length: string;
  width: string;
  isSubtracted: boolean;
}

/** A room as the user types it. */
export interface RoomInput {
  id: string;
  name: string;
  rectangles: RectangleInput[];
}

export function createRoomInput(): RoomInput {
  return {id: createId(), name: '', rectangles: [{length: '', width: '', isSubtracted: false}]};
}

export function convertRoomToInput({id, name, rectangles}: Room): RoomInput {
  return {
    id,
    name,
    rectangles: rectangles.map(({lengthInches, widthInches, isSubtracted}) => ({
      length: formatLength(lengthInches),
      width: formatLength(widthInches),
      isSubtracted,
    })),
  };
}

function isBlankRectangle({length, width}: RectangleInput): boolean {
  return (length + width).trim() === '';
}

export function isBlankRoom(input: RoomInput): boolean {
  return input.name.trim() === '' && input.rectangles.every(isBlankRectangle);
}

function parseRoomLength(text: string): number | undefined {
  const inches = parseLength(text);
  return inches && inches <= LIMITS.maxLengthInches ? inches : undefined;
}

/** A room without a name is called "Room 2" after its position. A blank room has neither `room` nor `error`. */
export function parseRoomInput(input: RoomInput, roomIndex: number): {room?: Room; error?: string} {
  if (isBlankRoom(input)) {
    return {};
  }
  const rectangles: Room['rectangles'] = [];
  for (const {length, width, isSubtracted} of input.rectangles.filter(rectangle => !isBlankRectangle(rectangle))) {
    const lengthInches = parseRoomLength(length);
    const widthInches = parseRoomLength(width);
    if (!lengthInches || !widthInches) {
      return {error: i18next.t('cart.rooms.invalidLength')};
    }
    rectangles.push({lengthInches, widthInches, isSubtracted});
  }
  const room = {
    id: input.id,
    name: input.name.trim() || i18next.t('cart.rooms.defaultName', {number: roomIndex + 1}),
    rectangles,
  };
  if (calculateRoomArea(room) <= 0) {
    return {error: i18next.t(rectangles.length === 0 ? 'cart.rooms.invalidLength' : 'cart.rooms.noArea')};
  }
  return {room};
}
