export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/** The WCAG 2 level AA ratio for body text. */
export const MIN_TEXT_CONTRAST = 4.5;

const MIX_STEP_COUNT = 100;

export function parseColorChannels(color: string): [red: number, green: number, blue: number] {
  const parseChannel = (offset: number) => parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** The relative luminance of WCAG 2. */
export function calculateLuminance(color: string): number {
  const [red, green, blue] = parseColorChannels(color);
  return 0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue);
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns `color` moved toward `targetColor` by `fraction`, from 0 to 1. */
export function mixColors(color: string, targetColor: string, fraction: number): string {
  const targetChannels = parseColorChannels(targetColor);
  const hexChannels = parseColorChannels(color).map((channel, index) =>
    Math.round(channel + ((targetChannels[index] ?? 0) - channel) * fraction)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('').toUpperCase()}`;
}

/** Returns the nearest shade of `color` that has `minRatio` against `otherColor`. */
export function makeColorReadable(color: string, otherColor = WHITE, minRatio = MIN_TEXT_CONTRAST): string {
  const targetColor = getContrastRatio(otherColor, BLACK) > getContrastRatio(otherColor, WHITE) ? BLACK : WHITE;
  for (let step = 0; step < MIX_STEP_COUNT; step++) {
    const shade = mixColors(color, targetColor, step / MIX_STEP_COUNT);
    if (getContrastRatio(shade, otherColor) >= minRatio) {
      return shade;
    }
  }
  return targetColor;
}
