import {getContrastRatio, makeColorReadable} from '../../server/src/domain/color';
import {buildBusinessPalette, BUSINESS_COLORS} from './businessPalette';
import type {ColorToken} from './palette';

const CHANNELS = ['00', '33', '66', '99', 'CC', 'FF'];
const COLORS = CHANNELS.flatMap(red => CHANNELS.flatMap(green => CHANNELS.map(blue => `#${red}${green}${blue}`)));
const TEXT_AND_SURFACE_TOKENS: [ColorToken, ColorToken][] = [
  ['on-primary', 'primary'],
  ['primary-text', 'primary-tint'],
  ['primary-text', 'card'],
  ['primary-text', 'background'],
  ['primary-text', 'muted'],
  ['foreground', 'primary-tint'],
  ['secondary', 'primary-tint'],
];

describe.each([false, true])('with isDark=%s', isDark => {
  test.each(TEXT_AND_SURFACE_TOKENS)('keeps %s readable on %s for every color', (textToken, surfaceToken) => {
    const unreadableColors = COLORS.filter(color => {
      const palette = buildBusinessPalette(color, isDark);
      return getContrastRatio(palette[textToken], palette[surfaceToken]) < 4.5;
    });

    expect(unreadableColors).toEqual([]);
  });
});

test('offers only colors that need no darkening', () => {
  const colors = Object.values(BUSINESS_COLORS);

  expect(colors.map(color => makeColorReadable(color))).toEqual(colors);
});
