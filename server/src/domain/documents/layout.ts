import {html, SafeHtml} from '../html.ts';
import {SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX, type Signature} from '../signature.ts';
import {renderBrand, type Branding} from './branding.ts';
import {DOCUMENT_STYLES, PRINT_STYLES} from './styles.ts';

/** Stands in for the image of a service or a one-off line. */
const TAG_ICON = html`<svg class="thumbnail" viewBox="-12 -12 48 48" aria-hidden="true">
  <path
    d="M3 3h8l10 10-8 8L3 11zM7.5 7.5h.01"
    fill="none"
    stroke="currentColor"
    stroke-width="2"
    stroke-linecap="round"
    stroke-linejoin="round" />
</svg>`;

export interface LabeledValue {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export interface DocumentParty {
  label: string;
  name: string;
  /** Empty values are omitted. */
  details: (string | null)[];
}

export interface DocumentRow {
  name: string;
  details: string[];
  imageUrl?: string | null;
  /** One value for each of the document's `columns`. */
  cells: string[];
}

export interface SignatureBlock {
  /** `null` prints an empty line to sign on. */
  signature: Signature | null;
  caption: string;
}

/** A quote, invoice, receipt, pick list or purchase order. Every value is formatted text; the layout escapes it. */
export interface PrintedDocument {
  branding: Branding;
  /** Printed under the business's name: the location and its address. */
  issuerDetails: string[];
  title: string;
  number: string;
  parties: DocumentParty[];
  facts: LabeledValue[];
  /** The headings of the columns after "Item". */
  columns: string[];
  rows: DocumentRow[];
  totals: LabeledValue[];
  /** A note with empty text is omitted. */
  notes: {title: string; text: string}[];
  signatureBlock?: SignatureBlock;
}

export function renderLabeledValues(className: 'facts' | 'totals', values: readonly LabeledValue[]): SafeHtml {
  const pairs = values.map(
    ({label, value, isEmphasized}) =>
      html`<div class="pair ${isEmphasized && 'emphasized'}">
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`${values.length > 0 && html`<dl class="${className}">${pairs}</dl>`}`;
}

function renderParty({label, name, details}: DocumentParty): SafeHtml {
  return html`<div class="party">
    <p class="label">${label}</p>
    <p class="strong multiline">${name}</p>
    ${details.filter(Boolean).map(detail => html`<p class="detail">${detail}</p>`)}
  </div>`;
}

function renderThumbnail({imageUrl}: DocumentRow): SafeHtml {
  return imageUrl ? html`<img class="thumbnail" src="${imageUrl}" alt="" />` : TAG_ICON;
}

function renderTable({columns, rows, totals}: PrintedDocument): SafeHtml {
  const hasThumbnails = rows.some(row => row.imageUrl);
  const renderRow = (row: DocumentRow) =>
    html`<tr>
      <td>
        <div class="item">
          ${hasThumbnails && renderThumbnail(row)}
          <div>
            <p class="strong">${row.name}</p>
            ${row.details.map(detail => html`<p class="detail">${detail}</p>`)}
          </div>
        </div>
      </td>
      ${row.cells.map((cell, index) => html`<td data-column="${columns[index]}">${cell}</td>`)}
    </tr>`;
  return html`<table class="${hasThumbnails && 'has-thumbnails'} ${totals.length > 0 ? 'priced' : 'unpriced'}">
    <thead>
      <tr>
        ${['Item', ...columns].map(column => html`<th scope="col">${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function renderSignaturePath(path: string): SafeHtml {
  return html`<path
    d="${path}"
    fill="none"
    stroke="currentColor"
    stroke-width="${SIGNATURE_STROKE_WIDTH}"
    stroke-linecap="round"
    stroke-linejoin="round" />`;
}

function renderSignatureBlock({signature, caption}: SignatureBlock): SafeHtml {
  return html`<section class="signature">
    <svg viewBox="${SIGNATURE_VIEW_BOX}" role="img" aria-label="Signature">
      ${signature && renderSignaturePath(signature.path)}
    </svg>
    ${signature && html`<p class="strong">${signature.signerName}</p>`}
    <p class="detail">${caption}</p>
  </section>`;
}

function renderNote({title, text}: PrintedDocument['notes'][number]): SafeHtml {
  return html`<section class="note">
    <h2 class="label">${title}</h2>
    <p class="multiline">${text}</p>
  </section>`;
}

/** The document without its page, for a PDF or a customer page. */
export function renderDocumentBody(document: PrintedDocument): SafeHtml {
  return html`<article>
    <header class="document-header">
      ${renderBrand(document.branding, document.issuerDetails.filter(Boolean))}
      <div class="document-title">
        <h1>${document.title}</h1>
        <p class="strong">${document.number}</p>
      </div>
    </header>
    <div class="summary">${document.parties.map(renderParty)} ${renderLabeledValues('facts', document.facts)}</div>
    ${document.rows.length > 0 && renderTable(document)} ${renderLabeledValues('totals', document.totals)}
    ${document.notes.filter(note => note.text).map(renderNote)}
    ${document.signatureBlock && renderSignatureBlock(document.signatureBlock)}
  </article>`;
}

export interface HtmlPage {
  branding: Branding;
  title: string;
  /** CSS added to `DOCUMENT_STYLES`. It is not escaped. */
  styles: string;
  body: SafeHtml;
}

export function renderHtmlPage({branding, title, styles, body}: HtmlPage): string {
  return html`<!doctype html>
    <html lang="en" style="--brand: ${branding.color}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${branding.name}</title>
        ${new SafeHtml(`<style>${DOCUMENT_STYLES}${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

/** The complete HTML from which a device makes a PDF. */
export function renderPrintedDocument(document: PrintedDocument): string {
  return renderHtmlPage({
    branding: document.branding,
    title: `${document.title} ${document.number}`,
    styles: PRINT_STYLES,
    body: renderDocumentBody(document),
  });
}
