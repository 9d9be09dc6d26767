import {createOrderFixture} from './business.ts';

/** An order at the showroom, a warehouse, a vendor and an Inventory user who works at both locations. */
export async function createSupplyFixture({warehouseOnHand = 0, ...options} = {}) {
  const fixture = await createOrderFixture(options);
  const {product, locationId} = fixture;
  const warehouse = await fixture.addLocation();
  const inventoryClient = await fixture.addUser('inventory', [locationId, warehouse.id]);
  const vendor = await inventoryClient.create('/vendors', {name: 'Mill Supply', email: 'orders@mill.example.com'});
  if (warehouseOnHand > 0) {
    await fixture.addStock(product.id, warehouseOnHand, {locationId: warehouse.id});
  }
  const buildTransferInput = (qty, fields = {}) => ({
    fromLocationId: warehouse.id,
    toLocationId: locationId,
    lines: [{productId: product.id, qty}],
    ...fields,
  });
  const buildPurchaseOrderInput = (qtyOrdered, fields = {}) => ({
    vendorId: vendor.id,
    locationId,
    lines: [{productId: product.id, qtyOrdered}],
    ...fields,
  });

  return {
    ...fixture,
    warehouse,
    inventoryClient,
    vendor,
    buildTransferInput,
    buildPurchaseOrderInput,
    getShowroomStock: () => fixture.getStock(product.id),
    getWarehouseStock: () => fixture.getStock(product.id, warehouse.id),
    listMovements: async () => (await inventoryClient.get(`/stock/movements?productId=${product.id}`)).body.items,
    async sendTransfer(qty, fields = {}) {
      const transfer = await inventoryClient.create('/transfers', buildTransferInput(qty, fields));
      return inventoryClient.create(`/transfers/${transfer.id}/send`);
    },
    async sendPurchaseOrder(qtyOrdered, fields = {}) {
      const purchaseOrder = await inventoryClient.create(
        '/purchase-orders',
        buildPurchaseOrderInput(qtyOrdered, fields),
      );
      return inventoryClient.create(`/purchase-orders/${purchaseOrder.id}/send`);
    },
    /** Posts a receipt for the purchase order's first line. */
    receiveFirstLine: (purchaseOrder, line, fields = {}) =>
      inventoryClient.post(`/purchase-orders/${purchaseOrder.id}/receive`, {
        lines: [{lineId: purchaseOrder.lines[0].id, ...line}],
        ...fields,
      }),
  };
}
