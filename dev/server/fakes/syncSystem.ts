import {randomUUID} from 'node:crypto';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {sendFault, sendJson, type Fault} from './faults.ts';

export type SyncedItem = {id: string; externalId?: string | null} & Record<string, unknown>;

interface RequestBody {
  items?: SyncedItem[];
  cursor?: string | null;
  limit?: number;
}

const RESOURCES = {
  pos: ['products', 'stock'],
  accounting: ['customers', 'invoices', 'credits', 'payments'],
};

const REFERENCED_RESOURCES = {productId: 'products', customerId: 'customers', invoiceId: 'invoices'};

/** An in-memory POS or accounting system that implements the contract in docs/connections.md. */
export class FakeSyncSystem {
  readonly kind: keyof typeof RESOURCES;
  readonly apiKey: string;
  /** The counter sales that a POS offers, oldest first. */
  readonly sales: SyncedItem[] = [];
  /** The error to answer for an item, by its id. */
  readonly errorsById = new Map<string, string>();
  /** The id of every item received, repeats included. */
  readonly receivedIds: string[] = [];
  /** Applies to every request until it is cleared. */
  fault: Fault | null = null;
  /** Stores the next batch, then closes the connection without a response. */
  dropsNextBatchResponse = false;
  readonly #itemsByResource: Map<string, Map<string, SyncedItem>>;

  constructor(kind: keyof typeof RESOURCES, apiKey: string) {
    this.kind = kind;
    this.apiKey = apiKey;
    this.#itemsByResource = new Map(RESOURCES[kind].map(resource => [resource, new Map()]));
  }

  get resources(): string[] {
    return RESOURCES[this.kind];
  }

  listItems(resource: string): SyncedItem[] {
    return [...(this.#itemsByResource.get(resource)?.values() ?? [])];
  }

  #findError(item: SyncedItem): string | undefined {
    const unknownReference = Object.entries(REFERENCED_RESOURCES).find(
      ([field, resource]) => field in item && !this.#itemsByResource.get(resource)?.has(String(item[field])),
    );
    return this.errorsById.get(item.id) ?? (unknownReference && `Unknown ${unknownReference[0]}`);
  }

  #upsertItem(items: Map<string, SyncedItem>, item: SyncedItem): object {
    this.receivedIds.push(item.id);
    const error = this.#findError(item);
    if (error) {
      return {id: item.id, error};
    }
    const externalId = items.get(item.id)?.externalId ?? item.externalId ?? `${this.kind}-${randomUUID().slice(0, 8)}`;
    items.set(item.id, {...item, externalId});
    return {id: item.id, externalId};
  }

  #readSalesPage({cursor, limit = 100}: RequestBody): object {
    const startIndex = Number(cursor ?? 0);
    const sales = this.sales.slice(startIndex, startIndex + limit);
    const endIndex = startIndex + sales.length;
    return {sales, cursor: String(endIndex), hasMore: endIndex < this.sales.length};
  }

  /** `request.url` is relative to the connection's address. */
  async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = (await json(request).catch(() => ({}))) as RequestBody;
    const items = this.#itemsByResource.get(request.url?.slice(1) ?? '');
    if (this.fault) {
      sendFault(response, this.fault);
    } else if (request.headers.authorization !== `Bearer ${this.apiKey}`) {
      sendJson(response, 401, {});
    } else if (request.url === '/ping') {
      sendJson(response, 200, {});
    } else if (request.url === '/sales/pull' && this.kind === 'pos') {
      sendJson(response, 200, this.#readSalesPage(body));
    } else if (items && body.items) {
      this.#sendResults(
        response,
        body.items.map(item => this.#upsertItem(items, item)),
      );
    } else {
      sendJson(response, 404, {});
    }
  }

  #sendResults(response: ServerResponse, results: object[]): void {
    if (this.dropsNextBatchResponse) {
      this.dropsNextBatchResponse = false;
      response.destroy();
    } else {
      sendJson(response, 200, {results});
    }
  }
}
