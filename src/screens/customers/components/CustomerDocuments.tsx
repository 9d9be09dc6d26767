import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {selectCustomerOrders, selectCustomerQuotes} from '../../../features/customers/selectors';
import {loadCustomerHistory} from '../../../features/customers/thunks';
import {formatDocumentNumber} from '../../../features/documents/documentNumber';
import {selectIsOffline} from '../../../features/records/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {Order, Quote} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {FulfillmentBadge, PaymentBadge} from '../../orders/components/OrderBadges';
import {QuoteBadges} from '../../quotes/components/QuoteBadges';
import {SyncBadge} from '../../shared/SyncBadge';
import {ExpandableRows} from './ExpandableRows';

function DocumentRow({document, badges, onPress}: {document: Quote | Order; badges: ReactNode; onPress(): void}) {
  const {t} = useTranslation();
  const {formatDay, formatMoney} = useFormatters();
  return (
    <ListRow
      title={formatDocumentNumber(document, t)}
      subtitle={joinDetails(formatDay(document.createdAt), document.lines[0]?.name)}
      badges={badges}
      trailing={
        <Text variant="strong" isTabular>
          {formatMoney(document.total)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function CustomerDocuments({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const isOffline = useAppSelector(selectIsOffline);
  const quotes = useAppSelector(state => selectCustomerQuotes(state, customerId));
  const orders = useAppSelector(state => selectCustomerOrders(state, customerId));

  useEffect(() => {
    if (!isOffline) {
      void dispatch(loadCustomerHistory(customerId));
    }
  }, [dispatch, customerId, isOffline]);

  return (
    <>
      <SectionCard title={t('customers.quotes.title')}>
        <ExpandableRows
          items={quotes}
          emptyText={t('customers.quotes.empty')}
          renderItem={quote => (
            <DocumentRow
              key={quote.id}
              document={quote}
              badges={<QuoteBadges quote={quote} now={now} />}
              onPress={() => navigation.navigate('Quote', {quoteId: quote.id})}
            />
          )}
        />
      </SectionCard>
      <SectionCard title={t('customers.orders.title')}>
        <ExpandableRows
          items={orders}
          emptyText={t('customers.orders.empty')}
          renderItem={order => (
            <DocumentRow
              key={order.id}
              document={order}
              badges={
                <>
                  <FulfillmentBadge fulfillment={order.fulfillment} />
                  <PaymentBadge order={order} />
                  <SyncBadge recordId={order.id} />
                </>
              }
              onPress={() => navigation.navigate('Order', {orderId: order.id})}
            />
          )}
        />
      </SectionCard>
    </>
  );
}
