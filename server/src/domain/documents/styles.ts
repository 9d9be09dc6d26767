/** Shared by PDFs and customer pages. Sizes are in `em`, so that each sets its own base size. */
export const DOCUMENT_STYLES = `
* { box-sizing: border-box; margin: 0; }
body {
  color: #0F172A; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  line-height: 1.45; font-variant-numeric: tabular-nums; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%;
}
h1 { font-size: 1.9em; line-height: 1.2; font-weight: 800; }
.label, thead th { color: #5B6B82; font-size: .78em; font-weight: 700; letter-spacing: .06em; text-transform: uppercase; }
.detail { color: #5B6B82; font-size: .9em; white-space: pre-line; }
.strong { font-weight: 700; }
.multiline { white-space: pre-line; }
.document-header {
  display: flex; justify-content: space-between; align-items: flex-start; gap: 1em 2em;
  padding-bottom: 1.4em; border-bottom: 3px solid var(--brand);
}
.document-title { flex: none; text-align: right; }
.document-title h1 { color: var(--brand); }
.brand { display: flex; align-items: center; gap: .9em; }
.brand-name { font-size: 1.25em; line-height: 1.25; font-weight: 800; }
.logo { max-width: 9em; max-height: 4em; border-radius: .4em; }
.monogram {
  flex: none; width: 2.2em; height: 2.2em; border-radius: .6em; background: var(--brand); color: #FFFFFF;
  font-size: 1.5em; font-weight: 800; line-height: 2.2em; text-align: center;
}
.summary { display: flex; flex-wrap: wrap; gap: 1.2em 2em; padding: 1.5em 0; }
.party { flex: 1 1 10em; }
.party .label { margin-bottom: .3em; }
.facts { min-width: 16em; max-width: 22em; }
.pair { display: flex; justify-content: space-between; align-items: baseline; gap: 1.5em; }
.pair dt { color: #5B6B82; }
.pair dd { font-weight: 600; text-align: right; }
.facts dt { flex: none; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr, .totals, .signature { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: .7em 0 .7em 1.3em; border-bottom: 1px solid #E2E8F0; text-align: right; vertical-align: top; white-space: nowrap; }
th:first-child, td:first-child { width: 100%; padding-left: 0; text-align: left; white-space: normal; }
td:last-child { font-weight: 700; }
.item { display: flex; gap: .9em; }
.thumbnail { flex: none; width: 3.4em; height: 3.4em; border-radius: .7em; background: #F1F5F9; color: var(--brand); object-fit: cover; }
.totals { width: 21em; max-width: 100%; margin: 1.3em 0 0 auto; padding: .9em 1.2em; border-radius: 1em; background: #F1F5F9; }
.totals .pair { padding: .2em 0; }
.totals dd { white-space: nowrap; }
.totals .emphasized dt { color: inherit; font-weight: 700; }
.totals .emphasized dd { font-size: 1.55em; font-weight: 800; }
.note { margin-top: 1.4em; }
.note .label { margin-bottom: .3em; break-after: avoid; }
.signature { width: 22em; max-width: 100%; margin-top: 1.6em; }
.signature svg { display: block; width: 100%; margin-bottom: .4em; border-bottom: 1px solid #5B6B82; }
@media screen and (max-width: 560px) {
  .document-header { flex-direction: column; }
  .document-title { text-align: left; }
  .facts { flex-basis: 100%; min-width: 0; max-width: none; }
  table { border-top: 1px solid #E2E8F0; }
  thead { display: none; }
  tr { display: flex; align-items: baseline; flex-wrap: wrap; gap: .2em .4em; padding: .9em 0; border-bottom: 1px solid #E2E8F0; }
  td { padding: 0; border: 0; font-size: .9em; }
  td:first-child { font-size: 1em; }
  td:first-child:nth-last-child(2) { flex: 1; }
  .has-thumbnails td:nth-child(2) { margin-left: 4.78em; }
  .priced td:nth-child(3):not(:last-child)::before { content: '× '; }
  .unpriced td[data-column] { flex: 1; margin: 0; font-size: 1em; text-align: left; }
  .unpriced td[data-column]::before { content: attr(data-column); display: block; color: #5B6B82; font-size: .9em; font-weight: 400; }
  td:last-child { margin-left: auto; font-size: 1em; }
  .totals { width: 100%; }
}
`;

export const PRINT_STYLES = `
@page {
  size: letter; margin: 14mm;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); color: #5B6B82; font: 10px sans-serif; }
}
body { font-size: 12px; }
@media screen { body { padding: 5%; } }
`;
