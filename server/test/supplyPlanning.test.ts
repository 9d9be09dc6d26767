import {describe, expect, test} from 'vitest';
import {assessCoverage, calculateReorderQty, groupByVendor, planBestTransfer} from '../src/domain/supplyPlanning.ts';

function buildLevel(qtyByLot: Record<string, number>, fields = {}) {
  const lots = Object.entries(qtyByLot).map(([lot, qty]) => ({lot, onHand: qty, available: qty}));
  return {lots, available: lots.reduce((sum, lot) => sum + lot.available, 0), reorderPoint: 0, arrivals: [], ...fields};
}

describe('assessCoverage', () => {
  const arrivals = [
    {qty: 100, orderId: 'another order', expectedAt: '2027-03-01'},
    {qty: 10, orderId: null, expectedAt: '2027-03-02'},
    {qty: 10, orderId: null, expectedAt: '2027-03-09'},
  ];

  test.each([
    [12, {kind: 'singleLot', lot: 'B'}],
    [31, {kind: 'mixedLots'}],
    [55, {kind: 'due', shortQty: 13, expectedAt: '2027-03-09'}],
    [63, {kind: 'short', shortQty: 21}],
  ])('assesses qty=%i as %o', (qty, expectedCoverage) => {
    expect(assessCoverage(buildLevel({A: 30, B: 12}, {arrivals}), qty)).toEqual(expectedCoverage);
  });
});

describe('calculateReorderQty', () => {
  test('orders whole boxes up to twice the reorder point, net of incoming stock', () => {
    const level = buildLevel({A: 47.54}, {reorderPoint: 237.7, arrivals: [{qty: 71.31, orderId: null}]});

    expect(calculateReorderQty(level, 0, 23.77)).toBe(356.55);
  });

  test('orders nothing once a draft lifts stock above the reorder point', () => {
    expect(calculateReorderQty(buildLevel({A: 2}, {reorderPoint: 10}), 18, null)).toBe(0);
  });

  test('orders one box for a sold-out product with reorderPoint=0', () => {
    expect(calculateReorderQty(buildLevel({}), 0, 20)).toBe(20);
  });
});

test('groups products by the vendor of their manufacturer', () => {
  const vendors = [{id: 'distributor', name: 'Distributor', manufacturers: ['Mill', 'Kiln']}];
  const items = ['Mill', 'kiln', 'Loom'].map(manufacturer => ({product: {manufacturer}}));

  expect(groupByVendor(items, vendors)).toEqual([
    {vendorId: 'distributor', name: 'Distributor', items: [items[0], items[1]]},
    {vendorId: null, name: 'Loom', items: [items[2]]},
  ]);
});

describe('planBestTransfer', () => {
  function planTransfer(levels) {
    const needs = [{productId: 'oak', qty: 60, coveragePerBox: 20, preferredLots: ['A']}];
    return planBestTransfer(needs, Object.keys(levels), (_productId, locationId) => levels[locationId]);
  }

  test('prefers the location that covers the need', () => {
    expect(planTransfer({outlet: buildLevel({A: 40}), warehouse: buildLevel({B: 60})})).toMatchObject({
      fromLocationId: 'warehouse',
      lines: [{qty: 60, lot: 'B', mixesLots: true}],
    });
  });

  test("prefers the location that has the order's lot", () => {
    expect(planTransfer({warehouse: buildLevel({B: 600}), outlet: buildLevel({A: 60})})?.fromLocationId).toBe('outlet');
  });

  test('finds no plan when no location has a whole box', () => {
    expect(planTransfer({outlet: buildLevel({A: 19})})).toBeUndefined();
  });
});
