import type {Role} from '../../../server/src/domain/permissions.ts';
import type {Product} from '../../../server/src/modules/products/schemas.ts';
import type {ApiClient} from '../apiClient.ts';
import type {DevServer} from '../devServer.ts';

export const DEMO_TIME_ZONE = 'America/Chicago';

export interface DemoDealer {
  server: DevServer;
  clients: Record<Role, ApiClient>;
  userIds: Record<Role, string>;
  locationIds: Record<'showroom' | 'warehouse' | 'outlet', string>;
  products: Product[];
  customers: {id: string; name: string; address: string}[];
  getProduct(sku: string): Product;
  getCustomerId(name: string): string;
  /** The body of `POST /quotes` or `POST /orders` at the showroom, from the requested quantity of each SKU. */
  buildDocument(customerName: string, quantitiesBySku: Record<string, number>): object;
  /** The ISO time of `hour` (9.5 is 9:30) in the dealer's time zone, `dayOffset` days from today. */
  getTime(dayOffset: number, hour: number): string;
  /** Moves the server's clock to `getTime(dayOffset, hour)`, or to the present if that is in the future. */
  setClock(dayOffset: number, hour?: number): void;
}

/** Adds demo data through the API. Steps run in the order of their file names. */
export type SeedStep = (dealer: DemoDealer) => Promise<void>;
