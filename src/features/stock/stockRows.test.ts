import {getStockId} from '../../../server/src/domain/stock';
import type {Product, StockLevel} from '../../services/api.generated';
import {buildStockRows, sortStockRows} from './stockRows';

function buildProduct(id: string, fields: Partial<Product> = {}): Product {
  return {id, kind: 'goods', archived: false, coveragePerBox: null, ...fields} as Product;
}

function buildLevels(locationId: string, availableByProductId: Record<string, number>) {
  const entries = Object.entries(availableByProductId).map(([productId, available]) => [
    getStockId(productId, locationId),
    {onHand: available, reserved: 0, available, incoming: 0, outgoing: 0, reorderPoint: 0} as StockLevel,
  ]);
  return {[locationId]: Object.fromEntries(entries)};
}

test('sums all locations exactly', () => {
  const rows = buildStockRows([buildProduct('oak')], {
    ...buildLevels('a', {oak: 0.1}),
    ...buildLevels('b', {oak: 0.2}),
  });

  expect(rows).toMatchObject([{available: 0.3}]);
});

test('does not flag a product that was never stocked as low', () => {
  expect(buildStockRows([buildProduct('oak')], buildLevels('a', {}))).toMatchObject([{isLow: false}]);
});

test('lists an archived product only while it has stock', () => {
  const products = ['oak', 'ash'].map(id => buildProduct(id, {archived: true}));

  expect(buildStockRows(products, buildLevels('a', {oak: 5, ash: 0}))).toMatchObject([{id: 'oak'}]);
});

test('sorts boxed goods by their boxes', () => {
  const products = [buildProduct('trim'), buildProduct('oak', {coveragePerBox: 20})];

  const rows = sortStockRows(buildStockRows(products, buildLevels('a', {trim: 5, oak: 40})), 'available');

  expect(rows.map(row => row.id)).toEqual(['oak', 'trim']);
});
