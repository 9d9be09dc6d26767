import {sumDecimals} from '../../../server/src/domain/decimal.ts';
import type {PurchaseOrder} from '../../../server/src/modules/purchaseOrders/schemas.ts';
import type {StockLevel} from '../../../server/src/modules/stock/schemas.ts';
import type {Transfer} from '../../../server/src/modules/transfers/schemas.ts';
import {convertPackages} from './20-stock.ts';
import type {DemoDealer, SeedStep} from './demoDealer.ts';

const END_OF_DAY_HOUR = 23.99;

const VENDORS = [
  {
    name: 'Aldermoor Mills',
    email: 'orders@aldermoor.example.com',
    phone: '(512) 555-0170',
    manufacturers: ['Aldermoor Mills'],
  },
  {
    name: 'Tarnwick Timber',
    email: 'sales@tarnwick.example.com',
    phone: '(512) 555-0171',
    manufacturers: ['Tarnwick Timber'],
  },
  {
    name: 'Pietravela Tile',
    email: 'trade@pietravela.example.com',
    phone: '(512) 555-0172',
    manufacturers: ['Pietravela Tile'],
  },
  {
    name: 'Hill Country Distributors',
    email: 'desk@hillcountry.example.com',
    phone: '(512) 555-0173',
    manufacturers: ['Corvale Surfaces', 'Kestwick Supply'],
  },
  {name: 'Fennimore Loom', phone: '(512) 555-0174', manufacturers: ['Fennimore Loom']},
];

/** The packages that a count leaves available at the showroom, all below the reorder point. */
const LOW_PACKAGE_COUNTS_BY_SKU = {'HW-1040': 4, 'TL-4040': 0, 'LM-3030': 7, 'LV-2060': 5, 'AC-6030': 3, 'AC-6040': 6};

type PackageCounts = Record<string, number>;

function buildLines({getProduct}: DemoDealer, packageCounts: PackageCounts) {
  return Object.entries(packageCounts).map(([sku, packageCount]) => {
    const product = getProduct(sku);
    return {productId: product.id, qty: convertPackages(product, packageCount)};
  });
}

async function seedLowStock(dealer: DemoDealer): Promise<void> {
  const {inventory} = dealer.clients;
  const locationId = dealer.locationIds.showroom;
  for (const {productId, qty} of buildLines(dealer, LOW_PACKAGE_COUNTS_BY_SKU)) {
    const {items} = await inventory.get<{items: StockLevel[]}>(
      `/stock?productId=${productId}&locationId=${locationId}`,
    );
    await inventory.post('/stock/counts', {
      productId,
      locationId,
      qty: sumDecimals([qty, items[0]?.reserved ?? 0]),
      note: 'Shelf count',
    });
  }
}

async function seedPurchaseOrders(dealer: DemoDealer): Promise<void> {
  const {clients, locationIds, setClock, getTime} = dealer;
  const vendorIds = new Map<string, string>();
  for (const vendor of VENDORS) {
    vendorIds.set(vendor.name, (await clients.inventory.post('/vendors', vendor)).id);
  }
  const createDraft = (
    vendorName: string,
    packageCounts: PackageCounts,
    expectedDayOffset: number,
    locationId = locationIds.showroom,
  ) =>
    clients.inventory.post<PurchaseOrder>('/purchase-orders', {
      vendorId: vendorIds.get(vendorName),
      locationId,
      expectedAt: getTime(expectedDayOffset, END_OF_DAY_HOUR),
      lines: buildLines(dealer, packageCounts).map(({productId, qty}) => ({productId, qtyOrdered: qty})),
    });
  const send = ({id}: PurchaseOrder) => clients.inventory.post<PurchaseOrder>(`/purchase-orders/${id}/send`);
  const receiveFirstLine = ({id, lines: [line]}: PurchaseOrder, lot: string) =>
    clients.inventory.post(`/purchase-orders/${id}/receive`, {lines: [{lineId: line?.id, qty: line?.qtyOrdered, lot}]});

  setClock(-21);
  const receivedOrder = await send(await createDraft('Aldermoor Mills', {'HW-1010': 12}, -14));
  setClock(-14, 14.5);
  await receiveFirstLine(receivedOrder, '2609-A');
  setClock(-12);
  const overdueOrder = await send(await createDraft('Hill Country Distributors', {'LV-2020': 48, 'AC-6010': 20}, -2));
  setClock(-4, 11.25);
  await receiveFirstLine(overdueOrder, '2702-A');
  await send(await createDraft('Tarnwick Timber', {'HW-1040': 40, 'HW-1050': 24}, 3));
  setClock(-2);
  await send(await createDraft('Pietravela Tile', {'TL-4040': 36}, 9));
  await send(await createDraft('Aldermoor Mills', {'HW-1010': 60}, 6, locationIds.warehouse));
  setClock(-1, 16);
  await createDraft('Fennimore Loom', {'CP-5010': 50}, 14);
}

async function seedTransfers(dealer: DemoDealer): Promise<void> {
  const {clients, locationIds, setClock, getTime} = dealer;
  const createDraft = (
    fromLocationId: string,
    toLocationId: string,
    packageCounts: PackageCounts,
    expectedDayOffset: number,
  ) =>
    clients.inventory.post<Transfer>('/transfers', {
      fromLocationId,
      toLocationId,
      expectedAt: getTime(expectedDayOffset, END_OF_DAY_HOUR),
      lines: buildLines(dealer, packageCounts),
    });

  setClock(-9);
  const shortTransfer = await createDraft(locationIds.warehouse, locationIds.showroom, {'TL-4070': 20}, -8);
  await clients.inventory.post(`/transfers/${shortTransfer.id}/send`);
  setClock(-8, 9.5);
  await clients.inventory.post(`/transfers/${shortTransfer.id}/receive`, {
    lines: [{lineId: shortTransfer.lines[0]?.id, qty: convertPackages(dealer.getProduct('TL-4070'), 19)}],
    shortReason: 'One box was crushed on the truck',
  });
  setClock(-1, 15);
  const sentTransfer = await createDraft(locationIds.warehouse, locationIds.showroom, {'HW-1080': 12, 'AC-6020': 8}, 1);
  await clients.inventory.post(`/transfers/${sentTransfer.id}/send`);
  await createDraft(locationIds.showroom, locationIds.outlet, {'LM-3020': 6}, 2);
}

export const seedSupply: SeedStep = async dealer => {
  await seedPurchaseOrders(dealer);
  await seedTransfers(dealer);
  dealer.server.setClockOffset(0);
  await seedLowStock(dealer);
};
