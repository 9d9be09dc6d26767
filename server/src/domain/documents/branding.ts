import {html, type SafeHtml} from '../html.ts';

const DARK_TEXT_COLOR = '#0F172A';
const MAX_LUMINANCE_UNDER_WHITE_TEXT = 0.183;

export interface Branding {
  name: string;
  /** `#RRGGBB`. */
  color: string;
  /** A URL that the renderer can load: a data URI in a PDF made offline. */
  logoUrl: string | null;
}

/** The relative luminance of WCAG 2. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The business's color as a fill, a text color for that fill, and a text color for a white background. */
export function getBrandColors(color: string): {fill: string; onFill: string; text: string} {
  return calculateLuminance(color) <= MAX_LUMINANCE_UNDER_WHITE_TEXT
    ? {fill: color, onFill: '#FFFFFF', text: color}
    : {fill: color, onFill: DARK_TEXT_COLOR, text: DARK_TEXT_COLOR};
}

/** The CSS custom properties that the style sheets read. */
export function getBrandVariables({color}: Branding): string {
  const {fill, onFill, text} = getBrandColors(color);
  return `--brand:${fill};--on-brand:${onFill};--brand-text:${text}`;
}

export function renderBrand(branding: Branding, detailLines: readonly string[] = []): SafeHtml {
  return html`<div class="brand">
    ${
      branding.logoUrl
        ? html`<img class="logo" src="${branding.logoUrl}" alt="" />`
        : html`<span class="monogram" aria-hidden="true">${[...branding.name][0]}</span>`
    }
    <div>
      <p class="brand-name">${branding.name}</p>
      ${detailLines.map(line => html`<p class="detail">${line}</p>`)}
    </div>
  </div>`;
}
