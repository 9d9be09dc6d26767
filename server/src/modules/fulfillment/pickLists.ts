import {z} from 'zod';
import type {BusinessContext} from '../../context.ts';
import {isStockLine} from '../../domain/documentContent.ts';
import {recordChange} from '../../feed/changes.ts';
import {isAtUserLocation, type Collection} from '../../feed/collection.ts';
import {recordSchema, type Unversioned} from '../../http/schemas.ts';
import {getCustomer} from '../customers/service.ts';
import {lineWithoutCostSchema} from '../documents/schemas.ts';
import {findOrder} from '../orders/collection.ts';
import {listCustomerOrderIds, UNDELIVERED_ORDER_CONDITION} from '../orders/queries.ts';
import {fulfillmentSchema, lineProgressShape, orderEventSchema} from '../orders/schemas.ts';
import {deliverySchema} from './schemas.ts';

const pickListLineSchema = lineWithoutCostSchema
  .pick({id: true, productId: true, sku: true, name: true, kind: true, unit: true, coveragePerBox: true, qty: true})
  .extend(lineProgressShape)
  .meta({id: 'PickListLine'});

/** An order's goods without prices, under the order's id. */
export const pickListSchema = recordSchema
  .extend({
    number: z.string(),
    locationId: z.string(),
    createdAt: z.string(),
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    address: z.string().nullable(),
    fulfillment: fulfillmentSchema,
    timeline: z.array(orderEventSchema),
    deliveries: z.array(deliverySchema),
    lines: z.array(pickListLineSchema),
  })
  .meta({id: 'PickList'});
type PickList = Unversioned<typeof pickListSchema>;

function findPickList(context: BusinessContext, orderId: string): PickList | undefined {
  const order = findOrder(context, orderId);
  if (!order) {
    return undefined;
  }
  const customer = getCustomer(context, order.customerId);
  return {
    ...order,
    customerName: customer.name,
    customerPhone: customer.phone,
    address: order.jobSiteAddress ?? customer.address,
    lines: order.lines.filter(isStockLine),
  };
}

export const pickListCollection: Collection<PickList> = {
  name: 'pickLists',
  schema: pickListSchema,
  views: {admin: pickListSchema, inventory: pickListSchema},
  findRecord: findPickList,
  isVisible: isAtUserLocation,
  openCondition: UNDELIVERED_ORDER_CONDITION,
};

export function refreshPickList(context: BusinessContext, orderId: string): void {
  recordChange(context, 'pickLists', orderId);
}

export function refreshCustomerPickLists(context: BusinessContext, customerId: string): void {
  for (const orderId of listCustomerOrderIds(context, customerId)) {
    refreshPickList(context, orderId);
  }
}
