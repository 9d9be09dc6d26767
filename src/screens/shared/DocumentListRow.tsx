import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {formatDocumentNumber} from '../../features/documents/documentNumber';
import {useRecord} from '../../features/records/hooks';
import {useFormatters} from '../../hooks/useFormatters';
import type {Order, Quote} from '../../services/api.generated';
import {joinDetails} from '../../utils/formatters';

export interface DocumentRowProps {
  now: string;
  isFirst?: boolean;
  isSelected?: boolean;
  /** For a list within one customer: the number is the title, in place of the customer's name. */
  isCustomerHidden?: boolean;
  onSelect(documentId: string): void;
}

interface DocumentListRowProps extends Omit<DocumentRowProps, 'now'> {
  document: Quote | Order;
  badges: ReactNode;
}

/** A quote or an order in a list. */
export function DocumentListRow({document, isCustomerHidden, onSelect, ...rowProps}: DocumentListRowProps) {
  const {t} = useTranslation();
  const {formatDay, formatMoney} = useFormatters();
  const customer = useRecord('customers', document.customerId);
  const number = formatDocumentNumber(document, t);
  const day = formatDay(document.createdAt);
  return (
    <ListRow
      {...rowProps}
      title={isCustomerHidden ? number : (customer?.name ?? '')}
      subtitle={isCustomerHidden ? joinDetails(day, document.lines[0]?.name) : joinDetails(number, day)}
      trailing={
        <Text variant="strong" isTabular>
          {formatMoney(document.total)}
        </Text>
      }
      onPress={() => onSelect(document.id)}
    />
  );
}
