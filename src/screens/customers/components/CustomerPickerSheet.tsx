import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {CustomerFormSheet} from './CustomerFormSheet';
import {CustomerList} from './CustomerList';

const NAME_QUERY = /^[^\d@]+$/;

interface CustomerPickerSheetProps {
  onSelect(customerId: string): void;
  /** Also called when a customer is selected, before `onSelect`. */
  onClose(): void;
}

export function CustomerPickerSheet({onSelect, onClose}: CustomerPickerSheetProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const form = useDisclosure();

  function selectCustomer(customerId: string): void {
    onClose();
    onSelect(customerId);
  }

  return (
    <Sheet
      isFilled
      title={t('customers.choose')}
      onClose={onClose}
      footer={
        <Button
          isLarge
          variant="tinted"
          icon="account-plus-outline"
          label={t('customers.new')}
          onPress={form.open}
          className="flex-1"
        />
      }>
      <CustomerList onSelect={selectCustomer} onQueryChange={setQuery} />
      {form.isOpen && (
        <CustomerFormSheet
          initialName={NAME_QUERY.test(query) ? query.trim() : ''}
          onSaved={selectCustomer}
          onClose={form.close}
        />
      )}
    </Sheet>
  );
}
