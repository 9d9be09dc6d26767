import {v4 as createId} from 'uuid';
import {groupByVendor, type TransferPlan} from '../../../server/src/domain/supplyPlanning';
import type {Vendor} from '../../services/api.generated';
import type {Command} from '../../sync/command';
import {createPurchaseOrder} from './purchaseOrderCommands';
import type {PurchaseItem} from './selectors';
import {buildTransferLine, createTransfer} from './transferCommands';

interface Destination {
  locationId: string;
  orderId: string | null;
}

export function buildTransferDraft({fromLocationId, lines}: TransferPlan, {locationId, orderId}: Destination): Command {
  return createTransfer({
    id: createId(),
    fromLocationId,
    toLocationId: locationId,
    orderId,
    expectedAt: null,
    notes: '',
    lines: lines.map(line => buildTransferLine({...line, id: createId()})),
  });
}

/** One draft for each vendor. A Sales device has no `cost`, so the server fills it in. */
export function buildPurchaseOrderDrafts(
  items: readonly PurchaseItem[],
  vendors: readonly Vendor[],
  destination: Destination,
): Command[] {
  return groupByVendor(items, vendors).map(group =>
    createPurchaseOrder({
      ...destination,
      id: createId(),
      vendorId: group.vendorId,
      expectedAt: null,
      notes: '',
      lines: group.items.map(({product, qty}) => ({
        id: createId(),
        productId: product.id,
        qtyOrdered: qty,
        qtyReceived: 0,
        unitCost: product.cost,
      })),
    }),
  );
}
