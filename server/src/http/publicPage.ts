import {createHash} from 'node:crypto';
import type {Branding} from '../domain/documents/branding.ts';
import {renderHtmlPage} from '../domain/documents/layout.ts';
import {html, SafeHtml} from '../domain/html.ts';
import {CustomResponse} from './route.ts';

const PAGE_STYLES = `
body { background: #F8FAFC; font-size: 16px; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 820px; margin: 0 auto; padding: 16px 16px 40px; }
h2 { font-size: 1.25em; font-weight: 800; }
.card { padding: clamp(20px, 5vw, 40px); border: 1px solid #E2E8F0; border-radius: 20px; background: #FFFFFF; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 14px; }
.amount { font-size: 2.4em; line-height: 1.1; font-weight: 800; }
.notice { padding: 16px 20px; border: 1px solid; border-radius: 20px; }
.notice.success { color: #047857; background: #ECFDF5; }
.notice.warning { color: #B45309; background: #FFFBEB; }
.notice.danger { color: #BE123C; background: #FFF1F2; }
.notice.info { color: #0369A1; background: #F0F9FF; }
label { display: grid; gap: 6px; font-weight: 700; }
input, textarea { width: 100%; padding: 12px 14px; border: 1px solid #5B6B82; border-radius: 12px; color: inherit; font: inherit; font-weight: 400; }
.error { color: #BE123C; font-weight: 600; }
.button {
  display: block; width: 100%; padding: 14px 20px; border: 1px solid transparent; border-radius: 14px; cursor: pointer;
  background: var(--brand); color: #FFFFFF; font: inherit; font-weight: 700; text-align: center; text-decoration: none;
}
.button.secondary { border-color: #E2E8F0; background: #FFFFFF; color: inherit; }
.button:active { opacity: .8; }
[hidden] { display: none !important; }
@media print {
  body { background: none; font-size: 12px; }
  .card { padding: 0; border: 0; }
  .screen-only { display: none; }
}
`;

const PRODUCT_BRANDING: Branding = {name: 'Floorwright', color: '#4F46E5', logoUrl: null};

export interface PublicPage {
  branding: Branding;
  title: string;
  /** The children of `<main>`. Classes: card, stack, amount, label, detail, button, button secondary, error. */
  body: SafeHtml;
  status?: number;
  /** Constant CSS and JavaScript. Neither is escaped; the policy allows this one script by its hash. */
  styles?: string;
  script?: string;
  /** Browsers apply `form-action` to the redirect that follows a submission, such as one to a checkout page. */
  allowsExternalRedirect?: boolean;
}

function buildContentSecurityPolicy({script, allowsExternalRedirect}: PublicPage): string {
  return [
    "default-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
    "connect-src 'self'",
    "img-src 'self' data:",
    "style-src 'unsafe-inline'",
    script && `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    !allowsExternalRedirect && "form-action 'self'",
  ]
    .filter(Boolean)
    .join('; ');
}

export function renderNotice(tone: 'success' | 'warning' | 'danger' | 'info', title: string, text: string): SafeHtml {
  return html`<div class="notice ${tone}" role="status">
    <p class="strong">${title}</p>
    <p>${text}</p>
  </div>`;
}

/** The response of a route that declares `response: 'text/html'`. */
export function createPublicPage(page: PublicPage): CustomResponse {
  const markup = renderHtmlPage({
    branding: page.branding,
    title: page.title,
    styles: PAGE_STYLES + (page.styles ?? ''),
    body: html`<main>${page.body}</main>
      ${page.script && new SafeHtml(`<script>${page.script}</script>`)}`,
  });
  const headers = {'content-security-policy': buildContentSecurityPolicy(page), 'x-robots-tag': 'noindex'};
  return new CustomResponse(markup, headers, page.status);
}

/** The page for a token that matches no record. It names no business. */
export function createLinkNotFoundPage(): CustomResponse {
  return createPublicPage({
    branding: PRODUCT_BRANDING,
    title: 'Link not found',
    status: 404,
    body: html`<div class="card stack">
      <h1>This link doesn’t work</h1>
      <p>Check that you copied the whole link, or ask the store to send it again.</p>
    </div>`,
  });
}

/** Redirects after a form submission, so that a reload does not submit it again. */
export function createRedirect(url: string): CustomResponse {
  return new CustomResponse('', {location: url}, 303);
}
