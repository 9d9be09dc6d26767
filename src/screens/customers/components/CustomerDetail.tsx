import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AfterFirstFrame} from '../../../components/AfterFirstFrame';
import {Button} from '../../../components/Button';
import {startCart} from '../../../features/cart/thunks';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppDispatch} from '../../../hooks/useStore';
import {useOpenTab} from '../../../navigation/useOpenTab';
import type {Customer} from '../../../services/api.generated';
import {CustomerJobsCard} from '../../calendar/components/CustomerJobsCard';
import {JobSitesCard} from '../../cart/components/JobSitesCard';
import {LeadFormSheet} from '../../pipeline/components/LeadFormSheet';
import {CustomerDocuments} from './CustomerDocuments';
import {CustomerHeaderCard} from './CustomerHeaderCard';
import {CustomerLogCard} from './CustomerLogCard';

export const CustomerDetail = memo(function CustomerDetail({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const {runAction} = useAction();
  const leadForm = useDisclosure();

  async function startCustomerCart(): Promise<void> {
    await dispatch(startCart(customer.id));
    openTab('Catalog');
  }

  return (
    <View className="flex-1 gap-3">
      <ScrollView contentContainerClassName="gap-3" keyboardShouldPersistTaps="handled">
        <CustomerHeaderCard customer={customer} />
        <CustomerLogCard customerId={customer.id} />
        <AfterFirstFrame>
          <CustomerDocuments customerId={customer.id} />
          <CustomerJobsCard customerId={customer.id} />
          <JobSitesCard customerId={customer.id} />
        </AfterFirstFrame>
      </ScrollView>
      <View className="flex-row gap-2">
        <Button
          isLarge
          variant="secondary"
          icon="view-column-outline"
          label={t('customers.createLead')}
          onPress={leadForm.open}
          className="flex-1"
        />
        <Button
          isLarge
          icon="cart-plus"
          label={t('customers.startCart')}
          onPress={() => runAction(startCustomerCart)}
          className="flex-1"
        />
      </View>
      {leadForm.isOpen && <LeadFormSheet customerId={customer.id} onClose={leadForm.close} />}
    </View>
  );
});
