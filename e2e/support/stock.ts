import {expect} from './fixtures.ts';

export const PRODUCT_NAME = 'Harbor Test Oak';
const SKU = 'ZZ-100';
const COVERAGE_PER_BOX = 20;

/** A boxed product with the given boxes at the showroom and the warehouse, and helpers that count in boxes. */
export async function createStockFixture(api, {showroomBoxCount = 0, warehouseBoxCount = 0} = {}) {
  const showroom = await api.getLocation();
  const warehouse = await api.getLocation('North Warehouse');
  const product = await api.admin.post('/products', {
    sku: SKU,
    name: PRODUCT_NAME,
    manufacturer: 'Aldermoor Mills',
    category: 'Hardwood',
    unit: 'sqft',
    price: 5,
    cost: 3,
    coveragePerBox: COVERAGE_PER_BOX,
  });
  const addBoxes = (location, boxCount, lot) =>
    api.inventory.post('/stock/movements', {
      productId: product.id,
      locationId: location.id,
      delta: boxCount * COVERAGE_PER_BOX,
      lot,
      note: 'Opening stock',
    });
  for (const [location, boxCount] of [
    [showroom, showroomBoxCount],
    [warehouse, warehouseBoxCount],
  ]) {
    if (boxCount > 0) {
      await addBoxes(location, boxCount, 'A');
    }
  }

  return {
    showroom,
    addBoxes,
    async createOrder(boxCount) {
      const customer = await api.getCustomer('Joon Park');
      const lines = [{productId: product.id, requestedQty: boxCount * COVERAGE_PER_BOX}];
      return api.sales.post('/orders', {customerId: customer.id, locationId: showroom.id, lines});
    },
    /** Returns an order of 10 boxes that holds 4 boxes of `lot`. */
    async createPartlyReservedOrder(lot) {
      await addBoxes(showroom, 4, lot);
      const {id} = await this.createOrder(10);
      return api.sales.post(`/orders/${id}/reserve`, {allowPartial: true});
    },
    async sendTransfer(boxCount, orderId) {
      const lines = [{productId: product.id, qty: boxCount * COVERAGE_PER_BOX}];
      const {id} = await api.inventory.post('/transfers', {
        fromLocationId: warehouse.id,
        toLocationId: showroom.id,
        lines,
        orderId,
      });
      return api.inventory.post(`/transfers/${id}/send`);
    },
    async sendPurchaseOrder(boxCount, orderId) {
      const [vendor] = await api.listItems('/vendors');
      const lines = [{productId: product.id, qtyOrdered: boxCount * COVERAGE_PER_BOX}];
      const {id} = await api.inventory.post('/purchase-orders', {
        vendorId: vendor.id,
        locationId: showroom.id,
        lines,
        orderId,
      });
      return api.inventory.post(`/purchase-orders/${id}/send`);
    },
    /** Waits until the server's `figure` at the location equals `boxCount`. */
    async expectBoxes(locationName, figure, boxCount) {
      const locationId = {showroom, warehouse}[locationName].id;
      const getQty = async () =>
        (await api.listItems(`/stock?productId=${product.id}&locationId=${locationId}`))[0]?.[figure];
      await expect.poll(getQty).toBe(boxCount * COVERAGE_PER_BOX);
    },
  };
}

/** Opens Inventory, searches for the fixture's product and returns its row. */
export async function openStockRow(device) {
  await device.openTab('Inventory');
  await device.choose('Stock');
  await device.getByRole('searchbox', /manufacturer or SKU/).fill(SKU);
  await expect(device.page.getByTestId(/^stock-row-/)).toHaveCount(1);
  return device.page.getByTestId(`stock-row-${SKU}`);
}

export async function openSupplyDocument(device, sectionName, number) {
  await device.openTab('Inventory');
  await device.choose(new RegExp(`^${sectionName}`));
  await device.press(new RegExp(`${number} ·`));
}

export async function openOrder(device, order) {
  await device.openTab('Orders');
  await device.press(new RegExp(order.number));
}

export async function addProductLine(device, boxCount) {
  await device.press('Add product');
  await device.page.getByRole('dialog').last().getByRole('searchbox').fill(SKU);
  await device.press(new RegExp(PRODUCT_NAME));
  await device.fill('Quantity', String(boxCount));
}
