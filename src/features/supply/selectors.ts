import {createSelector} from '@reduxjs/toolkit';
import {sumProductQty, type ProductQty} from '../../../server/src/domain/stock';
import {getUnreceivedQty, isAwaitingReceipt, isOpenSupply} from '../../../server/src/domain/supply';
import {calculateReorderQty} from '../../../server/src/domain/supplyPlanning';
import type {Product, PurchaseOrder, Transfer} from '../../services/api.generated';
import type {RootState} from '../../store';
import type {RecordsById} from '../../sync/records';
import {compareText} from '../../utils/compareText';
import {selectRecords} from '../records/selectors';
import {selectCurrentLocationId} from '../session/selectors';
import {selectLowStockLevels} from '../stock/stockList';

export type SupplyDocument = Transfer | PurchaseOrder;

export interface PurchaseItem {
  product: Product;
  qty: number;
}

export function isTransfer(document: SupplyDocument): document is Transfer {
  return 'fromLocationId' in document;
}

/** What an open document has yet to deliver. */
export function listOutstandingQtys(document: SupplyDocument): ProductQty[] {
  return isTransfer(document)
    ? document.lines
    : document.lines.map(line => ({productId: line.productId, qty: getUnreceivedQty(line)}));
}

const selectTransfers = (state: RootState) => selectRecords(state, 'transfers');
const selectPurchaseOrders = (state: RootState) => selectRecords(state, 'purchaseOrders');

function compareOpenThenNewest(left: SupplyDocument, right: SupplyDocument): number {
  return Number(isOpenSupply(right)) - Number(isOpenSupply(left)) || compareText(right.createdAt, left.createdAt);
}

/** Documents without a date come last. */
function compareExpectedTimes({expectedAt: left}: SupplyDocument, {expectedAt: right}: SupplyDocument): number {
  return left !== null && right !== null ? compareText(left, right) : Number(left === null) - Number(right === null);
}

export const selectLocationTransfers = createSelector(
  [selectTransfers, selectCurrentLocationId],
  (transfers, locationId) =>
    transfers
      .filter(transfer => transfer.fromLocationId === locationId || transfer.toLocationId === locationId)
      .sort(compareOpenThenNewest),
);

export const selectLocationPurchaseOrders = createSelector(
  [selectPurchaseOrders, selectCurrentLocationId],
  (purchaseOrders, locationId) =>
    purchaseOrders.filter(purchaseOrder => purchaseOrder.locationId === locationId).sort(compareOpenThenNewest),
);

/** The transfers and purchase orders that are due at the current location, earliest first. */
export const selectIncomingShipments = createSelector(
  [selectLocationTransfers, selectLocationPurchaseOrders, selectCurrentLocationId],
  (transfers, purchaseOrders, locationId): SupplyDocument[] =>
    [...transfers.filter(transfer => transfer.toLocationId === locationId), ...purchaseOrders]
      .filter(isAwaitingReceipt)
      .sort(compareExpectedTimes),
);

export const selectOpenOrderSupply = createSelector(
  [selectTransfers, selectPurchaseOrders, (_state: RootState, orderId: string) => orderId],
  (transfers, purchaseOrders, orderId): SupplyDocument[] =>
    [...transfers, ...purchaseOrders].filter(document => document.orderId === orderId && isOpenSupply(document)),
);

export const selectVendors = createSelector([(state: RootState) => selectRecords(state, 'vendors')], vendors =>
  [...vendors].sort((left, right) => left.name.localeCompare(right.name)),
);

/** The low stock at the current location that neither incoming goods nor a draft purchase order resolves. */
export const selectReorderItems = createSelector(
  [
    // A product that exists only in the outbox has no stock level.
    (state: RootState) => state.cache.products?.records as RecordsById<Product> | undefined,
    (state: RootState) => selectLowStockLevels(state, selectCurrentLocationId(state)),
    selectLocationPurchaseOrders,
  ],
  (productsById, lowLevels, purchaseOrders): PurchaseItem[] => {
    const draftedQtys = purchaseOrders
      .filter(({status, orderId}) => status === 'draft' && orderId === null)
      .flatMap(listOutstandingQtys);
    return lowLevels.flatMap(level => {
      const product = productsById?.[level.productId];
      if (!product || product.archived) {
        return [];
      }
      const qty = calculateReorderQty(level, sumProductQty(draftedQtys, product.id), product.coveragePerBox);
      return qty > 0 ? [{product, qty}] : [];
    });
  },
);
