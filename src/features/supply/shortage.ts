import {subtractDecimals, sumDecimals} from '../../../server/src/domain/decimal';
import {roundDownToBoxes, sumProductQty, type Shortage} from '../../../server/src/domain/stock';
import {planBestTransfer, type SupplyNeed, type TransferPlan} from '../../../server/src/domain/supplyPlanning';
import type {Order, Product} from '../../services/api.generated';
import type {RootState} from '../../store';
import {selectRecord} from '../records/selectors';
import {selectLocations} from '../session/selectors';
import {selectStockLevel} from '../stock/selectors';
import {listOutstandingQtys, selectOpenOrderSupply} from './selectors';

export interface ShortItem extends Shortage, SupplyNeed {
  product: Product;
  /** The part of `requiredQty` that the order's location can reserve now. */
  reservableQty: number;
  /** The quantity on the order's open transfers and purchase orders. `qty` is what remains to be requested. */
  requestedQty: number;
}

export interface ShortagePlan {
  items: ShortItem[];
  /** The items with a quantity that remains to be requested. */
  needs: ShortItem[];
  transfer: TransferPlan | undefined;
}

function buildShortItem(state: RootState, order: Order, shortage: Shortage, product: Product): ShortItem {
  const {productId, requiredQty, available} = shortage;
  const lines = order.lines.filter(line => line.productId === productId);
  const coveragePerBox = lines[0]?.coveragePerBox ?? null;
  const reservableQty = roundDownToBoxes(Math.max(0, available), coveragePerBox);
  const requestedQty = sumProductQty(selectOpenOrderSupply(state, order.id).flatMap(listOutstandingQtys), productId);
  const localLots = selectStockLevel(state, productId, order.locationId)?.lots.filter(lot => lot.available > 0) ?? [];
  return {
    ...shortage,
    product,
    coveragePerBox,
    reservableQty,
    requestedQty,
    qty: Math.max(0, subtractDecimals(requiredQty, sumDecimals([reservableQty, requestedQty]))),
    preferredLots: [...lines.flatMap(line => line.reservations), ...localLots].map(({lot}) => lot),
  };
}

/** Works out what to request for the `shortages` of a refused reservation, and from where. */
export function planShortage(state: RootState, order: Order, shortages: readonly Shortage[]): ShortagePlan {
  const items = shortages.flatMap(shortage => {
    const product = selectRecord(state, 'products', shortage.productId);
    return product ? [buildShortItem(state, order, shortage, product)] : [];
  });
  const needs = items.filter(item => item.qty > 0);
  const otherLocationIds = selectLocations(state)
    .map(location => location.id)
    .filter(id => id !== order.locationId);
  const transfer = planBestTransfer(needs, otherLocationIds, (productId, locationId) =>
    selectStockLevel(state, productId, locationId),
  );
  return {items, needs, transfer};
}
