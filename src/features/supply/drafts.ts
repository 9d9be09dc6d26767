import {v4 as createId} from 'uuid';
import {LIMITS} from '../../../server/src/domain/limits';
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

function splitIntoDocuments(items: readonly PurchaseItem[]): PurchaseItem[][] {
  const {linesPerDocument} = LIMITS;
  return Array.from({length: Math.ceil(items.length / linesPerDocument)}, (_unused, index) =>
    items.slice(index * linesPerDocument, (index + 1) * linesPerDocument),
  );
}

/** One draft for each vendor, or several when one cannot hold the lines. A Sales device has no `cost`, so the server fills it in. */
export function buildPurchaseOrderDrafts(
  items: readonly PurchaseItem[],
  vendors: readonly Vendor[],
  destination: Destination,
): Command[] {
  return groupByVendor(items, vendors).flatMap(group =>
    splitIntoDocuments(group.items).map(documentItems =>
      createPurchaseOrder({
        ...destination,
        id: createId(),
        vendorId: group.vendorId,
        expectedAt: null,
        notes: '',
        lines: documentItems.map(({product, qty}) => ({
          id: createId(),
          productId: product.id,
          qtyOrdered: qty,
          qtyReceived: 0,
          unitCost: product.cost,
        })),
      }),
    ),
  );
}
