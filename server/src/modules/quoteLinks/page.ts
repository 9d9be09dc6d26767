import {renderDocumentBody, renderSignaturePath} from '../../domain/documents/layout.ts';
import {buildQuoteDocument, type QuoteDocumentSource} from '../../domain/documents/quoteDocument.ts';
import {formatDate, formatMoney} from '../../domain/formatting.ts';
import {html, type SafeHtml} from '../../domain/html.ts';
import {LIMITS} from '../../domain/limits.ts';
import {SIGNATURE_VIEW_BOX} from '../../domain/signature.ts';
import {createPublicPage, renderNotice} from '../../http/publicPage.ts';
import type {CustomResponse} from '../../http/route.ts';
import {PAGE_SCRIPT} from './pageScript.ts';
import {getDocumentSource, type LinkState, type QuoteLink} from './service.ts';

const STYLES = `
#signature-pad { display: block; width: 100%; border: 1px dashed #5B6B82; border-radius: 12px; background: #F8FAFC; touch-action: none; cursor: crosshair; }
.pad-header { display: flex; align-items: center; justify-content: space-between; }
.text-button, summary { padding: 10px 0 10px 16px; border: 0; background: none; color: var(--brand); font: inherit; font-weight: 700; cursor: pointer; }
details.card { padding-block: 10px; }
summary { padding-left: 0; list-style: none; }
details form { padding: 8px 0 14px; }
`;

export interface PageOptions {
  status?: number;
  /** Why the submitted form was refused. */
  errorText?: string;
}

function renderStateNotice(state: Exclude<LinkState, 'open'>, source: QuoteDocumentSource): SafeHtml {
  const storeName = source.business.name;
  const lastDay = formatDate(source.quote.expiresAt, source.location.timeZone);
  switch (state) {
    case 'accepted':
      return renderNotice(
        'success',
        'Quote accepted',
        `Thank you. ${storeName} will be in touch about the next steps.`,
      );
    case 'converted':
      return renderNotice('success', 'Your order is placed', `Thank you for choosing ${storeName}.`);
    case 'declined':
      return renderNotice('info', 'Quote declined', `If you change your mind, ask ${storeName} to send it again.`);
    case 'expired':
      return renderNotice(
        'warning',
        'This quote has expired',
        `It was valid through ${lastDay}. Ask ${storeName} for a new one.`,
      );
    case 'replaced':
      return renderNotice(
        'warning',
        'This quote was replaced',
        `Ask ${storeName} for the link to the current version.`,
      );
  }
}

/** Puts the total and the way to the form on the first screen of a phone. */
function renderSummary({quote, business, location}: QuoteDocumentSource): SafeHtml {
  return html`<div class="card stack screen-only">
    <div>
      <p class="label">Your quote from ${business.name}</p>
      <p class="amount">${formatMoney(quote.total, business.currency)}</p>
      <p class="detail">Valid through ${formatDate(quote.expiresAt, location.timeZone)}. The details are below.</p>
    </div>
    <a class="button secondary" href="#accept-form">Go to signature</a>
  </div>`;
}

function renderAcceptForm(path: string, {quote, business, customer}: QuoteDocumentSource): SafeHtml {
  const total = formatMoney(quote.total, business.currency);
  return html`<form
    id="accept-form"
    class="card stack screen-only"
    method="post"
    action="${path}/accept"
    data-view-path="${path}/view">
    <h2>Ready to go ahead?</h2>
    <label
      >Your name
      <input name="signerName" value="${customer.name}" maxlength="${LIMITS.nameLength}" autocomplete="name" required
    /></label>
    <div>
      <div class="pad-header">
        <span class="strong">Sign with your finger or mouse</span>
        <button id="clear-signature" class="text-button" type="button">Clear</button>
      </div>
      <svg id="signature-pad" viewBox="${SIGNATURE_VIEW_BOX}" role="img" aria-label="Signature pad">
        ${renderSignaturePath('')}
      </svg>
      <input type="hidden" name="path" />
    </div>
    <p id="signature-error" class="error" role="alert" hidden>Please sign in the box above.</p>
    <noscript><p class="error">Turn on JavaScript in your browser to sign.</p></noscript>
    <button class="button">Accept quote for ${total}</button>
    <p class="detail">By signing, you accept this quote and its terms.</p>
  </form>`;
}

function renderDeclineForm(path: string): SafeHtml {
  return html`<details class="card screen-only">
    <summary>Not going ahead?</summary>
    <form class="stack" method="post" action="${path}/decline">
      <label>Tell us why <textarea name="reason" rows="3" maxlength="${LIMITS.textLength}" required></textarea></label>
      <button class="button secondary">Decline quote</button>
    </form>
  </details>`;
}

export function createQuotePage(link: QuoteLink, {status, errorText}: PageOptions = {}): CustomResponse {
  const source = getDocumentSource(link);
  const document = buildQuoteDocument(source);
  const isOpen = link.state === 'open';
  // The form takes the place of the empty signature line.
  const signatureBlock = source.quote.acceptance ? document.signatureBlock : undefined;
  return createPublicPage({
    branding: source.business,
    title: `Quote ${document.number}`,
    status,
    styles: STYLES,
    script: isOpen ? PAGE_SCRIPT : undefined,
    body: html`${errorText && renderNotice('danger', 'That didn’t go through', errorText)}
      ${link.state === 'open' ? renderSummary(source) : renderStateNotice(link.state, source)}
      <div class="card">${renderDocumentBody({...document, signatureBlock})}</div>
      ${isOpen && [renderAcceptForm(link.path, source), renderDeclineForm(link.path)]}`,
  });
}
