import type {RequestContext} from '../../context.ts';
import {clampOccurredAt} from '../../domain/time.ts';
import {createFieldError} from '../../http/apiError.ts';
import {getAssignedLocation} from '../locations/service.ts';
import {getProduct} from '../products/service.ts';
import {postMovement} from './ledger.ts';
import type {AdjustStockInput} from './schemas.ts';

export function adjustStock(context: RequestContext, {occurredAt, ...input}: AdjustStockInput): string {
  getAssignedLocation(context, input.locationId);
  const product = getProduct(context, input.productId);
  if (product.kind === 'service') {
    throw createFieldError('productId', `sku=${product.sku} is a service and has no stock`);
  }
  return postMovement(context, {...input, reason: 'adjust', at: clampOccurredAt(occurredAt, context.now)});
}
