import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionCard} from '../../../components/Card';
import {selectCustomerOrders, selectCustomerQuotes} from '../../../features/customers/selectors';
import {loadCustomerHistory} from '../../../features/customers/thunks';
import {selectIsOffline} from '../../../features/records/selectors';
import {useNow} from '../../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {OrderRow} from '../../orders/components/OrderRow';
import {QuoteRow} from '../../quotes/components/QuoteRow';
import {ExpandableRows} from './ExpandableRows';

export function CustomerDocuments({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const quotes = useAppSelector(state => selectCustomerQuotes(state, customerId));
  const orders = useAppSelector(state => selectCustomerOrders(state, customerId));

  useEffect(() => {
    if (isFocused && !isOffline) {
      void dispatch(loadCustomerHistory(customerId));
    }
  }, [dispatch, customerId, isFocused, isOffline]);

  return (
    <>
      <SectionCard title={t('customers.quotes.title')}>
        <ExpandableRows
          items={quotes}
          emptyText={t('customers.quotes.empty')}
          renderItem={quote => (
            <QuoteRow
              key={quote.id}
              isCustomerHidden
              quote={quote}
              now={now}
              onSelect={quoteId => navigation.navigate('Quote', {quoteId})}
            />
          )}
        />
      </SectionCard>
      <SectionCard title={t('customers.orders.title')}>
        <ExpandableRows
          items={orders}
          emptyText={t('customers.orders.empty')}
          renderItem={order => (
            <OrderRow
              key={order.id}
              isCustomerHidden
              order={order}
              now={now}
              onSelect={orderId => navigation.navigate('Order', {orderId})}
            />
          )}
        />
      </SectionCard>
    </>
  );
}
