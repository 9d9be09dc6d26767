import {html, type SafeHtml} from '../../../server/src/domain/html.ts';
import {renderFaultForm} from './faults.ts';
import type {FakeSyncSystem} from './syncSystem.ts';

const TITLES = {pos: 'Fake POS', accounting: 'Fake accounting system'};

function renderSaleForm(system: FakeSyncSystem, url: string): SafeHtml {
  const skusById = new Map(system.listItems('products').map(product => [product.id, String(product.sku)]));
  const options = system.listItems('stock').map(({id, productId, locationName}) => {
    return html`<option value="${id}">${skusById.get(String(productId))} at ${String(locationName)}</option>`;
  });
  return html`<form method="post" action="${url}/controls/sale">
    <label
      >Item
      <select name="stockId">
        ${options}
      </select></label
    >
    <label>Quantity <input name="qty" value="1" size="6" /></label>
    <button>Ring up a counter sale</button> (${system.sales.length} so far)
  </form>`;
}

export function renderSyncSystemPage(system: FakeSyncSystem, url: string): string {
  const sections = system.resources.map(resource => {
    const items = system.listItems(resource);
    return html`<details>
      <summary>${resource} (${items.length})</summary>
      <pre>${JSON.stringify(items, null, 2)}</pre>
    </details>`;
  });
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>${TITLES[system.kind]}</title>
    <body style="font: 15px/2 system-ui; max-width: 720px; margin: 32px auto">
      <h1>${TITLES[system.kind]}</h1>
      <p>Address <code>${url}</code>, API key <code>${system.apiKey}</code></p>
      ${renderFaultForm(system.fault, url)} ${system.kind === 'pos' && renderSaleForm(system, url)} ${sections}
    </body>`.markup;
}
