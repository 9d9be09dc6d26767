import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {findLikelyDuplicate} from '../../../features/customers/search';
import {useRecords} from '../../../features/records/hooks';
import type {CustomerFormValues} from '../customerForm';

interface DuplicateNoticeProps {
  control: Control<CustomerFormValues>;
  onSelect(customerId: string): void;
}

export function DuplicateNotice({control, onSelect}: DuplicateNoticeProps) {
  const {t} = useTranslation();
  const [name, phone, email] = useWatch({control, name: ['name', 'phone', 'email']});
  const duplicate = findLikelyDuplicate(useRecords('customers'), {name, phone, email});
  if (!duplicate) {
    return null;
  }
  const {customer, matchedField} = duplicate;
  return (
    <Notice
      tone="warning"
      icon="account-multiple-outline"
      message={t(`customers.duplicate.${matchedField}`, {name: customer.name})}
      action={<Button variant="link" label={t('customers.duplicate.use')} onPress={() => onSelect(customer.id)} />}
    />
  );
}
