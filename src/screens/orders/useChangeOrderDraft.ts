import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {sumDecimals} from '../../../server/src/domain/decimal';
import {
  extractDraftLine,
  extractTerms,
  measureLine,
  priceContent,
  type DraftLine,
} from '../../../server/src/domain/documentContent';
import {getJobSiteId} from '../../../server/src/domain/jobSites';
import {LIMITS} from '../../../server/src/domain/limits';
import {listMeasuredRooms, listUniqueRooms} from '../../features/cart/measurements';
import {applyTypedQty, findChangeOrderError, hasContentChanged} from '../../features/orders/changeOrderDraft';
import {useRecord} from '../../features/records/hooks';
import {useFormatters} from '../../hooks/useFormatters';
import type {Order} from '../../services/api.generated';
import type {DocumentEditor} from '../cart/documentEditor';
import {formatQuantityText, parseQuantityText} from './quantityText';

interface LineEdit {
  line: DraftLine;
  quantityText: string;
}

function createLineEdit(line: DraftLine): LineEdit {
  return {line: extractDraftLine(line), quantityText: formatQuantityText(measureLine(line).qty, line)};
}

/** Reservations belong to a line's product, so a swapped product becomes a new line and the old one drops to 0. */
function applyLine(edits: LineEdit[], line: DraftLine): LineEdit[] {
  if (!edits.some(edit => edit.line.id === line.id)) {
    return [...edits, createLineEdit(line)];
  }
  return edits.flatMap(edit => {
    if (edit.line.id !== line.id) {
      return edit;
    }
    return edit.line.productId === line.productId
      ? createLineEdit(line)
      : [{...edit, quantityText: '0'}, createLineEdit({...line, id: createId()})];
  });
}

/** The editable lines and terms of a change order. A line at quantity 0 is removed. */
export function useChangeOrderDraft(currentOrder: Order) {
  const {t} = useTranslation();
  const {formatStock} = useFormatters();
  // The draft stays based on the revision that the user opened, so that the server can detect a concurrent change.
  const [order] = useState(currentOrder);
  const [edits, setEdits] = useState(() => order.lines.map(createLineEdit));
  const [terms, setTerms] = useState(() => extractTerms(order));
  const customer = useRecord('customers', order.customerId);
  const jobSite = useRecord(
    'jobSites',
    getJobSiteId(order.customerId, terms.jobSiteAddress ?? customer?.address ?? ''),
  );
  const findOrderLine = (lineId: string) => currentOrder.lines.find(({id}) => id === lineId);

  const rows = edits.map(({line, quantityText}) => {
    const orderLine = findOrderLine(line.id);
    const deliveredQty = orderLine?.deliveredQty ?? 0;
    const {qty, error} = parseQuantityText(quantityText, line, LIMITS.maxQty);
    const deliveredError =
      qty < deliveredQty ? t('orders.change.belowDelivered', {quantity: formatStock(deliveredQty, line)}) : undefined;
    return {
      line: qty > 0 ? applyTypedQty(line, qty) : line,
      orderLine,
      quantityText,
      qty,
      error: error ?? deliveredError,
    };
  });
  const draftContent = {...terms, lines: rows.filter(row => row.qty > 0).map(row => row.line)};

  const editor: DocumentEditor = {
    kind: 'changeOrder',
    content: priceContent(draftContent),
    customerId: order.customerId,
    taxRate: terms.taxRate,
    defaultTaxRate: order.taxRate,
    reusableRooms: listUniqueRooms([...(jobSite?.rooms ?? []), ...listMeasuredRooms(draftContent.lines)]),
    getCoveredQty(lineId) {
      const line = findOrderLine(lineId);
      return line ? sumDecimals([line.reservedQty, line.deliveredQty]) : 0;
    },
    saveLine: async line => setEdits(current => applyLine(current, line)),
    saveTerms: async ({taxRate, ...otherTerms}) => setTerms({...otherTerms, taxRate: taxRate ?? order.taxRate}),
  };

  return {
    rows,
    draftContent,
    editor,
    previousTotal: order.total,
    baseChangeOrderCount: order.changeOrders.length,
    isChanged: hasContentChanged(order, draftContent),
    formError: findChangeOrderError(order, draftContent),
    setQuantityText: (lineId: string, quantityText: string) =>
      setEdits(current => current.map(edit => (edit.line.id === lineId ? {...edit, quantityText} : edit))),
  };
}

export type ChangeOrderDraft = ReturnType<typeof useChangeOrderDraft>;
