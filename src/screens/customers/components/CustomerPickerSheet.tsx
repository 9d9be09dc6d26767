import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {ensureWalkInCustomer} from '../../../features/customers/walkIn';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppDispatch} from '../../../hooks/useStore';
import {CustomerFormSheet} from './CustomerFormSheet';
import {CustomerList} from './CustomerList';

const NAME_QUERY = /^[^\d@]+$/;

interface CustomerPickerSheetProps {
  /** Adds a button for a buyer who gives no name. */
  offersWalkIn?: boolean;
  onSelect(customerId: string): void;
  /** Also called when a customer is selected, before `onSelect`. */
  onClose(): void;
}

export function CustomerPickerSheet({offersWalkIn, onSelect, onClose}: CustomerPickerSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const [query, setQuery] = useState('');
  const form = useDisclosure();

  function selectCustomer(customerId: string): void {
    onClose();
    onSelect(customerId);
  }

  async function selectWalkIn(): Promise<void> {
    selectCustomer(await dispatch(ensureWalkInCustomer(t('customers.walkIn'))));
  }

  return (
    <Sheet
      isFilled
      title={t('customers.choose')}
      onClose={onClose}
      footer={
        <>
          <Button
            isLarge
            variant="tinted"
            icon="account-plus-outline"
            label={t('customers.new')}
            onPress={form.open}
            className="flex-1"
          />
          {offersWalkIn && (
            <Button isLarge label={t('customers.walkIn')} onPress={() => runAction(selectWalkIn)} className="flex-1" />
          )}
        </>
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
