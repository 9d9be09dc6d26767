import {applyReceipt} from '../../../server/src/domain/supply';
import type {PurchaseOrder} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';
import {formatSupplyNumber, predictSupplyDraft, type NewSupplyDocument} from './supplyCommands';

declare module '../../sync/records' {
  interface RecordTypes {
    purchaseOrders: PurchaseOrder;
  }
}

export const createPurchaseOrder = defineCommand<
  NewSupplyDocument & Pick<PurchaseOrder, 'vendorId' | 'locationId' | 'lines'>
>({
  type: 'purchaseOrder.create',
  buildRequest: (purchaseOrder, {occurredAt}) => ({
    method: 'POST',
    url: '/purchase-orders',
    body: {...purchaseOrder, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply: (view, purchaseOrder, meta) =>
    view.insert('purchaseOrders', {...purchaseOrder, ...predictSupplyDraft(purchaseOrder, meta), receipts: []}),
  describe: ({locationId}, records, t) => ({
    icon: 'clipboard-text-outline',
    title: t('supply.commands.createPurchaseOrder', {name: records.find('locations', locationId)?.name}),
  }),
});

export const updatePurchaseOrder = defineCommand<
  FieldUpdate<Pick<PurchaseOrder, 'vendorId' | 'lines' | 'expectedAt' | 'notes'>>
>({
  type: 'purchaseOrder.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/purchase-orders/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) => view.update('purchaseOrders', id, () => fields),
  describe: ({id}, records, t) => ({
    icon: 'pencil-outline',
    title: t('supply.commands.update', {number: formatSupplyNumber(id, records.find('purchaseOrders', id), t)}),
  }),
});

export interface PurchaseOrderReceipt {
  id: string;
  locationId: string;
  lines: {lineId: string; productId: string; qty: number; lot: string | null; baseQtyReceived: number}[];
  allowOverReceipt: boolean;
  allowChanged?: boolean;
  allowMixedLots?: boolean;
}

function isBaseCurrent(purchaseOrder: PurchaseOrder, receipt: PurchaseOrderReceipt): boolean {
  return receipt.lines.every(({lineId, baseQtyReceived}) =>
    purchaseOrder.lines.some(line => line.id === lineId && line.qtyReceived === baseQtyReceived),
  );
}

export const receivePurchaseOrder = defineCommand<PurchaseOrderReceipt>({
  type: 'purchaseOrder.receive',
  buildRequest: ({id, lines, allowOverReceipt, allowChanged, allowMixedLots}, {occurredAt}) => ({
    method: 'POST',
    url: `/purchase-orders/${id}/receive`,
    body: {lines, allowOverReceipt, allowChanged, allowMixedLots, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply: (view, receipt, {occurredAt: at, userId: by}) =>
    view.update('purchaseOrders', receipt.id, purchaseOrder => {
      const newReceipts = receipt.lines.map(({productId, qty, lot}) => ({productId, qty, lot, at, by}));
      return isBaseCurrent(purchaseOrder, receipt)
        ? {...applyReceipt(purchaseOrder, receipt.lines), receipts: [...purchaseOrder.receipts, ...newReceipts]}
        : {};
    }),
  getStockDeltas: ({lines, locationId}) => lines.map(({productId, qty}) => ({productId, locationId, delta: qty})),
  getConfirmation(receipt, problemCode, t) {
    if (problemCode === 'receipt_changed') {
      return {label: t('supply.receive.confirmChanged'), payload: {...receipt, allowChanged: true}};
    }
    return problemCode === 'over_receipt'
      ? {label: t('supply.receive.over.confirm'), payload: {...receipt, allowOverReceipt: true}}
      : undefined;
  },
  describe: ({id}, records, t) => ({
    icon: 'truck-check-outline',
    title: t('supply.commands.receive', {number: formatSupplyNumber(id, records.find('purchaseOrders', id), t)}),
  }),
});

export const cancelPurchaseOrder = defineCommand<{id: string}>({
  type: 'purchaseOrder.cancel',
  buildRequest: ({id}) => ({method: 'POST', url: `/purchase-orders/${id}/cancel`, body: {}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id}) => view.update('purchaseOrders', id, () => ({status: 'cancelled' as const})),
  describe: ({id}, records, t) => ({
    icon: 'close-circle-outline',
    title: t('supply.commands.cancel', {number: formatSupplyNumber(id, records.find('purchaseOrders', id), t)}),
  }),
});

export const closePurchaseOrder = defineCommand<{id: string}>({
  type: 'purchaseOrder.close',
  buildRequest: ({id}) => ({method: 'POST', url: `/purchase-orders/${id}/close`, body: {}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id}) => view.update('purchaseOrders', id, () => ({status: 'received' as const})),
  describe: ({id}, records, t) => ({
    icon: 'check-circle-outline',
    title: t('supply.commands.close', {number: formatSupplyNumber(id, records.find('purchaseOrders', id), t)}),
  }),
});
