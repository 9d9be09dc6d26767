import {memo} from 'react';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import type {Customer} from '../../../services/api.generated';
import {SyncBadge} from '../../shared/SyncBadge';

interface CustomerRowProps {
  customer: Customer;
  isFirst: boolean;
  isSelected: boolean;
  onSelect(customerId: string): void;
}

export const CustomerRow = memo(function CustomerRow({customer, onSelect, ...rowProps}: CustomerRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={customer.name}
      subtitle={customer.phone ?? customer.email ?? customer.address}
      leading={<Avatar name={customer.name} size={40} />}
      trailing={<SyncBadge recordId={customer.id} />}
      onPress={() => onSelect(customer.id)}
    />
  );
});
