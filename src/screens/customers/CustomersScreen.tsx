import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectCustomersByName} from '../../features/customers/selectors';
import {useRecord} from '../../features/records/hooks';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {Screen} from '../shared/Screen';
import {SplitView} from '../shared/SplitView';
import {useListSelection} from '../shared/useListSelection';
import {CustomerDetail} from './components/CustomerDetail';
import {CustomerFormSheet} from './components/CustomerFormSheet';
import {CustomerList} from './components/CustomerList';

export function CustomersScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasTwoPanes, isPhone} = useLayout();
  const form = useDisclosure();
  const firstCustomerId = useAppSelector(state => selectCustomersByName(state)[0]?.id);
  const {selectedId, selectId} = useListSelection(firstCustomerId, 'all');
  const customer = useRecord('customers', selectedId);

  const openCustomer = useCallback(
    (customerId: string) => {
      selectId(customerId);
      if (!hasTwoPanes) {
        navigation.navigate('Customer', {customerId});
      }
    },
    [selectId, hasTwoPanes, navigation],
  );

  return (
    <Screen title={t('customers.title')}>
      <SplitView
        list={
          <View className={`flex-1 ${isPhone ? 'pb-3' : ''}`}>
            <CustomerList
              selectedId={hasTwoPanes ? selectedId : undefined}
              onSelect={openCustomer}
              onCreate={form.open}
            />
          </View>
        }
        detail={customer && <CustomerDetail key={customer.id} customer={customer} />}
      />
      {form.isOpen && <CustomerFormSheet onSaved={openCustomer} onClose={form.close} />}
    </Screen>
  );
}
