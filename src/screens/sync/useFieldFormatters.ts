import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../../server/src/domain/formatting';
import {formatFieldName} from '../../features/sync/describeRefusal';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../hooks/useStore';
import {joinDetails} from '../../utils/formatters';

const MONEY_FIELDS = ['price', 'cost', 'amount', 'value', 'unitCost'];
const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/** Formats a field of any record for the side-by-side comparison. */
export function useFieldFormatters() {
  const {t} = useTranslation();
  const {formatDayAndTime, formatUnitPrice} = useFormatters();
  const cache = useAppSelector(state => state.cache);

  function formatText(text: string): string {
    const record = Object.values(cache).find(({records}) => Object.hasOwn(records, text))?.records[text];
    if (record) {
      const {name, number} = record as {name?: string; number?: string};
      return name ?? number ?? text;
    }
    return ISO_TIME.test(text) ? formatDayAndTime(text) : text;
  }

  /** A document line, a room or a checklist item by its name; any other object by its fields. */
  function formatObject(fields: Record<string, unknown>): string {
    const name = fields.name ?? fields.label ?? fields.productId;
    if (typeof name === 'string') {
      return joinDetails(formatText(name), typeof fields.qty === 'number' && formatNumber(fields.qty));
    }
    return Object.entries(fields)
      .map(([field, value]) => `${field}: ${formatFieldValue(field, value)}`)
      .join('\n');
  }

  function formatFieldValue(field: string, value: unknown): string {
    switch (typeof value) {
      case 'boolean':
        return t(value ? 'sync.values.yes' : 'sync.values.no');
      case 'number':
        return MONEY_FIELDS.includes(field) ? formatUnitPrice(value) : formatNumber(value);
      case 'string':
        return formatText(value) || t('sync.values.empty');
      default: {
        const text = Array.isArray(value)
          ? value.map(item => formatFieldValue(field, item)).join('\n')
          : formatObject({...(value as object | null)});
        return text || t('sync.values.empty');
      }
    }
  }

  return {
    formatFieldValue,
    formatFieldName: (field: string) => formatFieldName(field, t),
  };
}
