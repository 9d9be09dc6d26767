import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createId} from 'uuid';
import {
  extractTerms,
  measureLine,
  priceContent,
  takeProductSnapshot,
  type DraftLine,
} from '../../../server/src/domain/documentContent';
import {LIMITS} from '../../../server/src/domain/limits';
import {useFormatters} from '../../hooks/useFormatters';
import type {Order, Product} from '../../services/api.generated';
import {parseDecimal, validateDecimal} from '../../utils/validation';
import {formatQuantityText, parseQuantityText} from './quantityText';

interface LineEdit {
  line: DraftLine;
  quantityText: string;
  priceText: string;
}

function createLineEdit(line: DraftLine): LineEdit {
  const decimalCount = Math.max(2, String(line.unitPrice).split('.')[1]?.length ?? 0);
  return {
    line,
    quantityText: formatQuantityText(measureLine(line).qty, line),
    priceText: line.unitPrice.toFixed(decimalCount),
  };
}

/** The editable lines of a change order. A line at quantity 0 is removed. */
export function useChangeOrderDraft(currentOrder: Order) {
  const {t} = useTranslation();
  const {formatStock} = useFormatters();
  // The draft stays based on the revision that the user opened, so that the server can detect a concurrent change.
  const [order] = useState(currentOrder);
  const [edits, setEdits] = useState(() => order.lines.map(createLineEdit));

  const rows = edits.map(edit => {
    const {line, quantityText, priceText} = edit;
    const orderLine = currentOrder.lines.find(({id}) => id === line.id);
    const deliveredQty = orderLine?.deliveredQty ?? 0;
    const {qty, error: quantityError} = parseQuantityText(quantityText, line, LIMITS.maxQty);
    const priceError = validateDecimal(priceText, {max: LIMITS.maxPrice, isZeroAllowed: true});
    const deliveredError =
      qty < deliveredQty ? t('orders.change.belowDelivered', {quantity: formatStock(deliveredQty, line)}) : undefined;
    const unitPrice = priceError ? line.unitPrice : (parseDecimal(priceText) ?? 0);
    const isQtyChanged = qty !== measureLine(line).qty;
    // A typed quantity is final: the rooms and the waste no longer explain it.
    const changedLine = {...line, unitPrice, ...(isQtyChanged && {requestedQty: qty, wastePercent: 0, rooms: []})};
    return {
      ...edit,
      orderLine,
      changedLine,
      qty,
      isChanged: orderLine ? isQtyChanged || unitPrice !== line.unitPrice : qty > 0,
      error: quantityError ?? deliveredError ?? priceError,
    };
  });
  const content = {...extractTerms(order), lines: rows.filter(row => row.qty > 0).map(row => row.changedLine)};
  const {subtotal, total} = priceContent(content);
  const isChanged = rows.some(row => row.isChanged);

  function findFormError(): string | undefined {
    if (content.lines.length === 0) {
      return t('orders.change.noLines');
    }
    if ((content.discountAmount ?? 0) > subtotal) {
      return t('orders.change.belowDiscount');
    }
    return isChanged ? undefined : t('orders.change.unchanged');
  }

  return {
    rows,
    content,
    total,
    previousTotal: order.total,
    baseChangeOrderCount: order.changeOrders.length,
    isChanged,
    formError: findFormError(),
    editLine: (lineId: string, fields: Partial<LineEdit>) =>
      setEdits(current => current.map(edit => (edit.line.id === lineId ? {...edit, ...fields} : edit))),
    addProduct(product: Product) {
      const measurement = {requestedQty: 1, wastePercent: 0, rooms: [], rollDirection: null};
      const edit = createLineEdit({...takeProductSnapshot(product), ...measurement, id: createId()});
      setEdits(current => [...current, edit]);
    },
  };
}
