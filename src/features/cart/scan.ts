import {sumDecimals} from '../../../server/src/domain/decimal';
import type {Product} from '../../services/api.generated';
import type {AppThunk} from '../../store';
import {createProductLine} from './lineInput';
import {selectActiveCart} from './selectors';
import {saveCartLine} from './thunks';

/** Carpet and services by area have no package to count. */
export function isCountable(product: Product): boolean {
  return product.unit === 'unit' || product.coveragePerBox !== null;
}

/** Adds one box or unit, to the product's unmeasured line when the cart has one. */
export function addScannedProduct(product: Product): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const line = selectActiveCart(getState())?.lines.find(
      ({productId, rooms, wastePercent}) => productId === product.id && rooms.length === 0 && wastePercent === 0,
    ) ?? {
      ...createProductLine(product),
      requestedQty: 0,
    };
    return dispatch(saveCartLine({...line, requestedQty: sumDecimals([line.requestedQty, line.coveragePerBox ?? 1])}));
  };
}
