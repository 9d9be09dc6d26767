import type {Transfer, TransferLine} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';
import {formatSupplyNumber, predictSupplyDraft, type NewSupplyDocument} from './supplyCommands';

declare module '../../sync/records' {
  interface RecordTypes {
    transfers: Transfer;
  }
}

export function buildTransferLine({
  id,
  productId,
  qty,
  lot,
}: Pick<TransferLine, 'id' | 'productId' | 'qty' | 'lot'>): TransferLine {
  return {id, productId, qty, lot, sentLots: [], qtyReceived: 0};
}

export const createTransfer = defineCommand<
  NewSupplyDocument & Pick<Transfer, 'fromLocationId' | 'toLocationId' | 'lines'>
>({
  type: 'transfer.create',
  buildRequest: (transfer, {occurredAt}) => ({method: 'POST', url: '/transfers', body: {...transfer, occurredAt}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, transfer, meta) =>
    view.insert('transfers', {
      ...transfer,
      ...predictSupplyDraft(transfer, meta),
      shortReason: null,
      receivedAt: null,
      receivedBy: null,
    }),
  describe: ({toLocationId}, records, t) => ({
    icon: 'truck-outline',
    title: t('supply.commands.createTransfer', {name: records.find('locations', toLocationId)?.name}),
  }),
});

export const updateTransfer = defineCommand<FieldUpdate<Pick<Transfer, 'lines' | 'expectedAt' | 'notes'>>>({
  type: 'transfer.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/transfers/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) => view.update('transfers', id, () => fields),
  describe: ({id}, records, t) => ({
    icon: 'pencil-outline',
    title: t('supply.commands.update', {number: formatSupplyNumber(id, records.find('transfers', id), t)}),
  }),
});

interface TransferReceipt {
  id: string;
  locationId: string;
  lines: {lineId: string; productId: string; qty: number}[];
  shortReason: string;
  allowChanged?: boolean;
  allowMixedLots?: boolean;
}

export const receiveTransfer = defineCommand<TransferReceipt>({
  type: 'transfer.receive',
  buildRequest: ({id, lines, shortReason, allowChanged, allowMixedLots}, {occurredAt}) => ({
    method: 'POST',
    url: `/transfers/${id}/receive`,
    body: {lines, shortReason, allowChanged, allowMixedLots, occurredAt},
  }),
  getWrittenIds: ({id}) => [id],
  apply(view, {id, lines, shortReason}, {occurredAt, userId}) {
    if (view.find('transfers', id)?.status === 'sent') {
      view.update('transfers', id, transfer => ({
        status: 'received' as const,
        lines: transfer.lines.map(line => ({
          ...line,
          qtyReceived: lines.find(({lineId}) => lineId === line.id)?.qty ?? line.qty,
        })),
        shortReason: shortReason || null,
        receivedAt: occurredAt,
        receivedBy: userId,
      }));
    }
  },
  getStockDeltas: ({lines, locationId}) => lines.map(({productId, qty}) => ({productId, locationId, delta: qty})),
  getConfirmation: (receipt, problemCode, t) =>
    problemCode === 'receipt_changed'
      ? {label: t('supply.receive.confirmChanged'), payload: {...receipt, allowChanged: true}}
      : undefined,
  describe: ({id}, records, t) => ({
    icon: 'truck-check-outline',
    title: t('supply.commands.receive', {number: formatSupplyNumber(id, records.find('transfers', id), t)}),
  }),
});

export const cancelTransfer = defineCommand<{id: string}>({
  type: 'transfer.cancel',
  buildRequest: ({id}, {occurredAt}) => ({method: 'POST', url: `/transfers/${id}/cancel`, body: {occurredAt}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id}) => view.update('transfers', id, () => ({status: 'cancelled' as const})),
  describe: ({id}, records, t) => ({
    icon: 'close-circle-outline',
    title: t('supply.commands.cancel', {number: formatSupplyNumber(id, records.find('transfers', id), t)}),
  }),
});
