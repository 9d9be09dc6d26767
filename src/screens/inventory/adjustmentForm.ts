import i18next from 'i18next';
import * as yup from 'yup';
import {subtractDecimals} from '../../../server/src/domain/decimal';
import {LIMITS} from '../../../server/src/domain/limits';
import type {StockLevel} from '../../services/api.generated';
import {createTextSchema} from '../../utils/validation';
import {createQuantitySchema, parseQuantityEntry} from './quantityEntry';

export const ADJUSTMENT_MODES = ['add', 'remove', 'count'] as const;

export const REASONS_BY_MODE = {
  add: ['opening', 'found'],
  remove: ['damaged', 'sample', 'missing'],
  count: ['count'],
} as const;

export const adjustmentSchema = yup.object({
  mode: yup.string().oneOf(ADJUSTMENT_MODES).defined(),
  quantity: createQuantitySchema().when('mode', {is: 'count', then: () => createQuantitySchema({isZeroAllowed: true})}),
  lot: createTextSchema(),
  note: createTextSchema(LIMITS.textLength).required(() => i18next.t('stock.adjust.reasonRequired')),
});
export type AdjustmentValues = yup.InferType<typeof adjustmentSchema>;

/** The change to on hand, or `undefined` while the quantity is not a number. `pendingDelta` is already queued. */
export function calculateAdjustmentDelta(
  {mode, quantity, lot}: Omit<AdjustmentValues, 'note'>,
  level: StockLevel | undefined,
  pendingDelta: number,
): number | undefined {
  const qty = parseQuantityEntry(quantity);
  if (qty === undefined || mode === 'add') {
    return qty;
  }
  if (mode === 'remove') {
    return -qty;
  }
  return lot === ''
    ? subtractDecimals(subtractDecimals(qty, level?.onHand ?? 0), pendingDelta)
    : subtractDecimals(qty, level?.lots.find(balance => balance.lot === lot)?.onHand ?? 0);
}
