import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {applyRequestExpiry, getBalanceDue, getRefundDue} from '../../../../server/src/domain/payments';
import {Button} from '../../../components/Button';
import {Card, SectionTitle} from '../../../components/Card';
import {FigureRow} from '../../../components/FigureRow';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {usePermission} from '../../../features/session/hooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../hooks/useLayout';
import {useNow} from '../../../hooks/useNow';
import type {Order} from '../../../services/api.generated';
import {DocumentTotals} from '../../shared/DocumentTotals';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {LedgerEntrySheet} from './LedgerEntrySheet';
import {PaymentBadge} from './OrderBadges';
import {PaymentRequestRow} from './PaymentRequestRow';
import {PaymentRow} from './PaymentRow';
import {RequestPaymentSheet} from './RequestPaymentSheet';

function BalanceSummary({order}: {order: Order}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const refundDue = getRefundDue(order);
  const openAmount = refundDue || getBalanceDue(order);
  const paidPercent = order.paid > 0 ? Math.min(100, (order.paid / order.amountOwed) * 100) : 0;
  const amounts = {paid: formatMoney(order.paid), owed: formatMoney(order.amountOwed)};
  const progressText = t(order.paymentStatus === 'partial' ? 'payments.partPaid' : 'payments.paidSoFar', amounts);
  return (
    <View className="gap-3">
      {openAmount > 0 ? (
        <Text color="secondary">
          <Text variant="title" color={refundDue > 0 ? 'danger' : 'foreground'} isTabular>
            {formatMoney(openAmount)}
          </Text>
          {` ${t(refundDue > 0 ? 'payments.refundDue' : 'payments.due')}`}
        </Text>
      ) : (
        <Text variant="title">{t(order.paid > 0 ? 'payments.paidInFull' : 'payments.nothingOwed')}</Text>
      )}
      <View aria-hidden className="h-2 overflow-hidden rounded-full bg-muted">
        <View className="h-full bg-primary" style={{width: `${paidPercent}%`}} />
      </View>
      <Text variant="caption">{order.payments.length > 0 ? progressText : t('payments.nothingPaid')}</Text>
    </View>
  );
}

export function PaymentCard({order}: {order: Order}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {isPhone} = useLayout();
  const now = useNow();
  const canRefund = usePermission('payments.refund') && order.paid > 0;
  const [sheetName, setSheetName] = useState<'request' | 'payment' | 'refund'>();
  const closeSheet = () => setSheetName(undefined);
  const hasBalance = getBalanceDue(order) > 0;
  // A paid request appears as its payment.
  const unpaidRequests = order.paymentRequests
    .map(request => applyRequestExpiry(request, now))
    .filter(({status}) => status !== 'paid');

  return (
    <Card>
      <View className={`gap-4 p-4 ${isPhone ? '' : 'flex-row'}`}>
        <View className={`-mt-2.5 gap-2 ${isPhone ? '' : 'flex-1'}`}>
          <SectionTitle title={t('payments.title')} action={<PaymentBadge order={order} now={now} />} />
          <BalanceSummary order={order} />
          {hasBalance && (
            <OnlineOnly reason={t('payments.request.needsConnection')} recordId={order.id} className="mt-2">
              {isDisabled => (
                <View className="flex-row gap-2">
                  <Button
                    variant="tinted"
                    label={t('payments.request.title')}
                    isDisabled={isDisabled}
                    onPress={() => setSheetName('request')}
                    className="flex-1"
                  />
                  <Button
                    variant="secondary"
                    label={t('payments.record.title')}
                    onPress={() => setSheetName('payment')}
                    className="flex-1"
                  />
                </View>
              )}
            </OnlineOnly>
          )}
          {!canRefund && getRefundDue(order) > 0 && <Notice message={t('payments.refund.needsAdmin')} />}
          {canRefund && !hasBalance && (
            <Button
              variant={getRefundDue(order) > 0 ? 'tinted' : 'secondary'}
              label={t('payments.refund.title')}
              onPress={() => setSheetName('refund')}
              className="mt-2"
            />
          )}
        </View>
        <View className={`justify-center gap-1 rounded-button bg-muted p-4 ${isPhone ? '' : 'min-w-[250px]'}`}>
          <DocumentTotals content={order} totalVariant="heading" />
          {order.returns.length > 0 && (
            <>
              <FigureRow
                label={t('payments.credits')}
                value={formatMoney(subtractDecimals(order.amountOwed, order.total))}
              />
              <FigureRow label={t('payments.amountOwed')} value={formatMoney(order.amountOwed)} variant="heading" />
            </>
          )}
        </View>
      </View>
      {unpaidRequests.reverse().map(request => (
        <PaymentRequestRow key={request.id} order={order} request={request} />
      ))}
      {[...order.payments].reverse().map(payment => (
        <PaymentRow
          key={payment.id}
          order={order}
          payment={payment}
          onRefund={canRefund ? () => setSheetName('refund') : undefined}
        />
      ))}
      {sheetName === 'request' && <RequestPaymentSheet order={order} onClose={closeSheet} />}
      {(sheetName === 'payment' || sheetName === 'refund') && (
        <LedgerEntrySheet order={order} isRefund={sheetName === 'refund'} onClose={closeSheet} />
      )}
    </Card>
  );
}
