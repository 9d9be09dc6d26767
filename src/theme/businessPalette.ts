import {makeColorReadable, mixColors, WHITE} from '../../server/src/domain/color';
import {PALETTES, type Palette} from './palette';

/** The colors that Settings offers. White text is readable on each. */
export const BUSINESS_COLORS = {
  indigo: PALETTES.light.primary,
  blue: '#1D4ED8',
  teal: '#0F766E',
  green: '#15803D',
  olive: '#4D7C0F',
  copper: '#B45309',
  walnut: '#78350F',
  red: '#B91C1C',
  plum: '#86198F',
  slate: '#334155',
};

/** Keeps a near-black fill distinct from a dark card. */
const MIN_DARK_FILL_CONTRAST = 2.2;

function buildLightPalette(color: string): Palette {
  const tint = mixColors(color, WHITE, 0.92);
  return {
    ...PALETTES.light,
    primary: makeColorReadable(color),
    'primary-tint': tint,
    'primary-text': makeColorReadable(makeColorReadable(color, tint), PALETTES.light.muted),
  };
}

function buildDarkPalette(color: string): Palette {
  const fill = makeColorReadable(makeColorReadable(color), PALETTES.dark.card, MIN_DARK_FILL_CONTRAST);
  const tint = mixColors(fill, PALETTES.dark.card, 0.75);
  const text = makeColorReadable(mixColors(fill, WHITE, 0.55), tint);
  return {...PALETTES.dark, primary: fill, 'primary-tint': tint, 'primary-text': text};
}

/** Replaces the accent of the default palette with shades of `color` that keep text readable. */
export function buildBusinessPalette(color: string | undefined, isDark: boolean): Palette {
  if (color === undefined || color === BUSINESS_COLORS.indigo) {
    return isDark ? PALETTES.dark : PALETTES.light;
  }
  return isDark ? buildDarkPalette(color) : buildLightPalette(color);
}
