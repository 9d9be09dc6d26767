import {calculateNextScrollX, findStageAt} from './boardGeometry';

test.each([
  [0, 'consultation'],
  [700, 'won'],
  [-40, undefined],
  [1600, undefined],
])('finds at contentX=%d the stage %s', (contentX, expectedStage) => {
  expect(findStageAt(contentX)).toBe(expectedStage);
});

test.each([
  ['stays with the pointer in the middle', 100, 500, 100],
  ['goes right at the right edge', 100, 1000, 118],
  ['goes left at half speed inside the left edge', 100, 32, 91],
  ['stops at the last column', 450, 1000, 458],
  ['stops at the first column', 5, 0, 0],
])('scrolling %s', (_description, scrollX, pointerX, expectedScrollX) => {
  expect(calculateNextScrollX(scrollX, pointerX, 1000)).toBe(expectedScrollX);
});
