import {html, type SafeHtml} from '../html.ts';

export interface Branding {
  name: string;
  /** `#RRGGBB`, dark enough to carry white text. */
  color: string;
  /** A URL that the renderer can load: a data URI in a PDF made offline. */
  logoUrl: string | null;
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
