import fc from 'fast-check';
import {expect, test} from 'vitest';
import {sumDecimals} from '../src/domain/decimal.ts';
import {convertToQty, COVERAGE_PER_BOX, OPERATIONS, stepArbitrary, StockModel} from './support/stockModel.ts';
import {createSupplyFixture} from './support/supply.ts';

const EMPTY_LEVEL = {onHand: 0, reserved: 0, incoming: 0, lots: []};
const MATCHES_KEY = 'product_id = @productId AND location_id = @locationId';

const SUM_SOURCE_ROWS = `SELECT
  (SELECT total(delta) FROM stock_movements WHERE ${MATCHES_KEY}) / 1e4 AS onHand,
  (SELECT total(qty) FROM reservations WHERE ${MATCHES_KEY}) / 1e4 AS reserved,
  ((SELECT total(max(0, qty_ordered - qty_received))
    FROM purchase_order_lines JOIN purchase_orders ON purchase_orders.id = purchase_order_id
    WHERE ${MATCHES_KEY} AND status IN ('sent', 'partial'))
   + (SELECT total(qty) FROM transfer_lines JOIN transfers ON transfers.id = transfer_id
      WHERE product_id = @productId AND to_location_id = @locationId AND status = 'sent')) / 1e4 AS incoming`;

async function expectConsistentStock(model, {client, database, productId, locationIds}) {
  const {items: levels} = (await client.get(`/stock?productId=${productId}`)).body;
  locationIds.forEach((locationId, locationIndex) => {
    const {onHand, reserved, incoming, lots} = levels.find(level => level.locationId === locationId) ?? EMPTY_LEVEL;

    expect({onHand, reserved, incoming}, 'model').toEqual({
      onHand: convertToQty(model.onHand[locationIndex]),
      reserved: convertToQty(model.getReserved(locationIndex)),
      incoming: convertToQty(model.getIncoming(locationIndex)),
    });
    expect({onHand, reserved, incoming}, 'source rows').toEqual(
      database.getRow(SUM_SOURCE_ROWS, {productId, locationId}),
    );
    expect({onHand, reserved}, 'lots').toEqual({
      onHand: sumDecimals(lots.map(lot => lot.onHand)),
      reserved: sumDecimals(lots.map(lot => lot.reserved)),
    });
  });
}

test('keeps stock equal to its movements, reservations, open documents and lots after every random step', async () => {
  const {server, adminClient, addProduct, locationId, warehouse, vendor, customer} = await createSupplyFixture();
  await adminClient.patch(`/vendors/${vendor.id}`, {email: null});

  const property = fc.asyncProperty(fc.array(stepArbitrary, {maxLength: 80, size: 'max'}), async steps => {
    const model = new StockModel();
    const system = {
      client: adminClient,
      database: server.database,
      productId: (await addProduct({coveragePerBox: COVERAGE_PER_BOX})).id,
      locationIds: [locationId, warehouse.id],
      vendorId: vendor.id,
      customerId: customer.id,
    };
    for (const step of steps) {
      await OPERATIONS[step.operation](model, system, step);
      await expectConsistentStock(model, system);
    }
  });

  await fc.assert(property, {numRuns: 25});
}, 180_000);
