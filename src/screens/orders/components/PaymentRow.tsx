import {useTranslation} from 'react-i18next';
import type {PaymentMethod} from '../../../../server/src/domain/payments';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import type {IconName} from '../../../device/deviceServices';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {useSendReceiptMutation, type Order, type Payment} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {useEventCaption} from '../useEventCaption';
import {OrderPdfSheet} from './PdfSheets';

const ICONS: Record<PaymentMethod, IconName> = {
  link: 'link-variant',
  cash: 'cash',
  check: 'checkbook',
  card_terminal: 'credit-card-outline',
  financing: 'bank-outline',
  refund: 'cash-refund',
};

/** `onRefund` is absent when the user may not refund. */
export function PaymentRow({order, payment, onRefund}: {order: Order; payment: Payment; onRefund?(): void}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const describeEvent = useEventCaption();
  const showToast = useToast();
  const {runAction} = useAction();
  const [postReceipt] = useSendReceiptMutation();
  const isOffline = useAppSelector(selectIsOffline);
  const menu = useDisclosure();
  const pdfSheet = useDisclosure();
  const title = t(`payments.methods.${payment.method}`);
  const isRefund = payment.method === 'refund';

  async function emailReceipt(): Promise<void> {
    await postReceipt({id: order.id, sendReceiptInput: {paymentId: payment.id}}).unwrap();
    showToast(t('payments.receipt.sent'));
  }

  return (
    <>
      <ListRow
        hasChevron
        title={title}
        subtitle={describeEvent(payment)}
        badges={
          payment.note ? (
            <Text variant="caption" numberOfLines={2} className="flex-1">
              {payment.note}
            </Text>
          ) : undefined
        }
        leading={<IconBox name={ICONS[payment.method]} tone={isRefund ? 'danger' : 'success'} size={36} />}
        trailing={
          <Text variant="strong" isTabular>
            {formatMoney(payment.amount)}
          </Text>
        }
        onPress={menu.open}
      />
      {menu.isOpen && (
        <MenuSheet
          title={joinDetails(title, formatMoney(payment.amount))}
          onClose={menu.close}
          items={[
            {label: t('payments.receipt.pdf'), icon: 'receipt-text-outline', onPress: pdfSheet.open},
            {
              label: t('payments.receipt.email'),
              hint: isOffline ? t('payments.receipt.needsConnection') : undefined,
              isDisabled: isOffline,
              icon: 'email-outline',
              onPress: () => runAction(emailReceipt),
            },
            !isRefund &&
              onRefund && {
                label: t('payments.refund.title'),
                icon: 'cash-refund',
                isDestructive: true,
                onPress: onRefund,
              },
          ]}
        />
      )}
      {pdfSheet.isOpen && <OrderPdfSheet order={order} payment={payment} onClose={pdfSheet.close} />}
    </>
  );
}
