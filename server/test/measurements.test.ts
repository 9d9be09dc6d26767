import {expect, test} from 'vitest';
import {formatLength, parseLength} from '../src/domain/lengths.ts';
import {calculateCutArea, calculateRoomArea, chooseCheaperDirection} from '../src/domain/measurements.ts';

const createRectangle = (lengthFeet, widthFeet, isSubtracted = false) => ({
  lengthInches: lengthFeet * 12,
  widthInches: widthFeet * 12,
  isSubtracted,
});

test.each([
  `12'6"`,
  '12′ 6″',
  '12 ft 6 in',
  '12.5',
  '150"',
  '12’6”',
  `12' 6`,
  '12 6',
  `12'-6"`,
  '12,5',
  '12.5 feet',
  '150 in',
  `12'6''`,
])('reads %s as 150 inches', text => {
  expect(parseLength(text)).toBe(150);
});

test.each([
  [`12' 6 1/2"`, 150.5],
  [`12' 1/2"`, 144.5],
  [`12' 11/16"`, 144.6875],
  ['30 3/4"', 30.75],
])('reads the fraction in %s', (text, expected) => {
  expect(parseLength(text)).toBe(expected);
});

test.each(['', 'twelve', '-3', `12' 14"`, '12 1/2', '3 m', '1/0"', '12 x 10'])('rejects %j as a length', text => {
  expect(parseLength(text)).toBeUndefined();
});

test('reads a formatted length as the same length', () => {
  expect(parseLength(formatLength(150.5))).toBe(150.5);
});

test('rounds a room half up to 0.01 sq ft', () => {
  expect(calculateRoomArea({rectangles: [{lengthInches: 151, widthInches: 127, isSubtracted: false}]})).toBe(133.17);
});

test.each([
  ['length', 120],
  ['width', 96],
])('cuts a 10 by 8 room along its %s from a 12 ft roll as %d sq ft', (direction, expected) => {
  expect(calculateCutArea([{rectangles: [createRectangle(10, 8)]}], 12, direction)).toBe(expected);
});

test('chooses the direction that uses less of the roll', () => {
  expect(chooseCheaperDirection([{rectangles: [createRectangle(10, 8)]}], 12)).toBe('width');
});

test('cuts as much from the roll when an area is subtracted', () => {
  expect(calculateCutArea([{rectangles: [createRectangle(20, 14), createRectangle(4, 3, true)]}], 12, 'length')).toBe(
    480,
  );
});
