import {getStockId} from '../../../server/src/domain/stock';
import {defineCommand} from '../../sync/command';

interface StockEdit {
  productId: string;
  locationId: string;
}

interface Adjustment extends StockEdit {
  delta: number;
  lot: string | null;
  note: string;
}

export const adjustStock = defineCommand<Adjustment & {id: string}>({
  type: 'stock.adjust',
  buildRequest: (adjustment, {occurredAt}) => ({
    method: 'POST',
    url: '/stock/movements',
    body: {...adjustment, occurredAt},
  }),
  getWrittenIds: ({productId, locationId}) => [getStockId(productId, locationId)],
  getStockDeltas: adjustment => [adjustment],
  describe: ({productId}, records, t) => ({
    icon: 'plus-minus-variant',
    title: t('stock.commands.adjust', {name: records.find('products', productId)?.name}),
  }),
});

/** `delta` is the difference that the device showed. The server computes its own from `qty`. */
export const countStock = defineCommand<Adjustment & {qty: number}>({
  type: 'stock.count',
  buildRequest: ({productId, locationId, qty, lot, note}, {occurredAt}) => ({
    method: 'POST',
    url: '/stock/counts',
    body: {productId, locationId, qty, lot, note, occurredAt},
  }),
  getWrittenIds: ({productId, locationId}) => [getStockId(productId, locationId)],
  getStockDeltas: count => [count],
  describe: ({productId}, records, t) => ({
    icon: 'clipboard-list-outline',
    title: t('stock.commands.count', {name: records.find('products', productId)?.name}),
  }),
});

export const setReorderPoint = defineCommand<StockEdit & {reorderPoint: number | null}>({
  type: 'stock.setReorderPoint',
  buildRequest: body => ({method: 'PUT', url: '/stock/reorder-point', body}),
  getWrittenIds: ({productId, locationId}) => [getStockId(productId, locationId)],
  describe: ({productId}, records, t) => ({
    icon: 'bell-alert-outline',
    title: t('stock.commands.setReorderPoint', {name: records.find('products', productId)?.name}),
  }),
});
