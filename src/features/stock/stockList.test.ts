import {getPartitionName} from '../../../server/src/domain/protocol';
import {getStockId} from '../../../server/src/domain/stock';
import type {Product, StockLevel} from '../../services/api.generated';
import type {RootState} from '../../store';
import {createStockListSelector, type StockFilter} from './stockList';
import {buildStockRow} from './stockRows';

const FILTER: StockFilter = {query: '', isLowOnly: false, sortOrder: 'name', locationIds: ['showroom']};

function buildProduct(id: string, fields: Partial<Product> = {}): Product {
  const defaults = {kind: 'goods', archived: false, coveragePerBox: null, manufacturer: 'Mill'};
  return {id, name: id, sku: id, ...defaults, ...fields} as Product;
}

function buildLevel(productId: string, available: number): StockLevel {
  const figures = {onHand: available, reserved: 0, available, incoming: 0, outgoing: 0, reorderPoint: 0};
  return {id: getStockId(productId, 'showroom'), productId, ...figures} as StockLevel;
}

function buildPartition(records: {id: string}[]) {
  return {isComplete: true, records: Object.fromEntries(records.map(record => [record.id, record]))};
}

function replaceStock(state: RootState, availableByProductId: Record<string, number>): RootState {
  const levels = Object.entries(availableByProductId).map(([id, available]) => buildLevel(id, available));
  const cache = {...state.cache, [getPartitionName('stock', 'showroom')]: buildPartition(levels)};
  return {...state, cache} as RootState;
}

function buildState(products: Product[], availableByProductId: Record<string, number>): RootState {
  const state = {cache: {products: buildPartition(products)}, outbox: []} as unknown as RootState;
  return replaceStock(state, availableByProductId);
}

function listIds(state: RootState, filter: Partial<StockFilter> = {}): string[] {
  return createStockListSelector({...FILTER, ...filter})(state).map(product => product.id);
}

test('sums the levels of several locations exactly', () => {
  const row = buildStockRow(buildProduct('oak'), [buildLevel('oak', 0.1), buildLevel('oak', 0.2)]);

  expect(row.available).toBe(0.3);
});

test('lists a sold-out product as low, but not one that was never stocked', () => {
  const state = buildState([buildProduct('oak'), buildProduct('ash')], {oak: 0});

  expect(listIds(state, {isLowOnly: true})).toEqual(['oak']);
});

test('lists an archived product only while it has stock', () => {
  const products = ['oak', 'ash'].map(id => buildProduct(id, {archived: true}));

  expect(listIds(buildState(products, {oak: 5, ash: 0}))).toEqual(['oak']);
});

test('sorts boxed goods by their boxes', () => {
  const state = buildState([buildProduct('ash'), buildProduct('oak', {coveragePerBox: 20})], {ash: 5, oak: 40});

  expect(listIds(state, {sortOrder: 'available'})).toEqual(['oak', 'ash']);
});

test.each<Partial<StockFilter>>([{}, {isLowOnly: true}, {sortOrder: 'onHand'}])(
  'returns the same array after a stock change that moves no row, with filter %j',
  filter => {
    const selectList = createStockListSelector({...FILTER, ...filter});
    const state = buildState([buildProduct('oak'), buildProduct('ash')], {oak: 5, ash: 0});
    const list = selectList(state);

    expect(selectList(replaceStock(state, {oak: 4, ash: 0}))).toBe(list);
  },
);
