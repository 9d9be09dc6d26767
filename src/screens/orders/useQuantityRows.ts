import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {GoodsLine} from '../../features/orders/predictions';
import {formatQuantityText, parseQuantityText} from './quantityText';

interface QuantitySource {
  key: string;
  line: GoodsLine;
  maxQty: number;
  defaultQty: number;
}

/** The state of a form with one quantity per row. */
export function useQuantityRows<Source extends QuantitySource>(sources: Source[]) {
  const {t} = useTranslation();
  const [textsByKey, setTextsByKey] = useState<Record<string, string>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rows = sources.map(source => {
    const text = textsByKey[source.key] ?? formatQuantityText(source.defaultQty, source.line);
    const setText = (nextText: string) => setTextsByKey(texts => ({...texts, [source.key]: nextText}));
    return {...source, ...parseQuantityText(text, source.line, source.maxQty), text, setText};
  });
  const filledRows = rows.filter(row => row.qty > 0);
  const hasRowError = rows.some(row => row.error);
  const isEmpty = rows.length > 0 && filledRows.length === 0 && !hasRowError;
  return {
    rows,
    filledRows,
    isDirty: Object.keys(textsByKey).length > 0,
    formError: isSubmitted && isEmpty ? t('orders.quantity.none') : undefined,
    hasRemainder: rows.some(row => !row.error && row.qty < row.maxQty),
    fillMaxQuantities: () =>
      setTextsByKey(Object.fromEntries(sources.map(({key, line, maxQty}) => [key, formatQuantityText(maxQty, line)]))),
    /** Shows the errors, and returns whether there are none. */
    validateForm(): boolean {
      setIsSubmitted(true);
      return !isEmpty && !hasRowError;
    },
  };
}
