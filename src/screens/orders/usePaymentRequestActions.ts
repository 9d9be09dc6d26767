import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useAction} from '../../hooks/useAction';
import {useFormatters} from '../../hooks/useFormatters';
import {
  useCreatePaymentRequestMutation,
  useResendPaymentRequestMutation,
  useWithdrawPaymentRequestMutation,
  type CreatePaymentRequestInput,
  type Order,
  type PaymentRequest,
} from '../../services/api.generated';
import {useShareWithCustomer} from '../customers/useShareWithCustomer';

/** Each action resolves to whether it succeeded, and shows its outcome as a toast. */
export function usePaymentRequestActions(order: Order) {
  const {t} = useTranslation();
  const shareWithCustomer = useShareWithCustomer(order.customerId);
  const {formatMoney} = useFormatters();
  const showToast = useToast();
  const {runAction, isRunning} = useAction();
  const [postRequest] = useCreatePaymentRequestMutation();
  const [postResend] = useResendPaymentRequestMutation();
  const [postWithdrawal] = useWithdrawPaymentRequestMutation();

  function shareLink({amount, link, channel}: PaymentRequest): Promise<boolean> {
    const values = {amount: formatMoney(amount), number: order.number, link};
    return shareWithCustomer({
      channel,
      subject: t('payments.request.shareSubject', values),
      message: t('payments.request.shareMessage', values),
    });
  }

  /** The server sends nothing on a channel that is not connected, so the user shares the link. */
  async function completeSending(request: PaymentRequest): Promise<void> {
    if (request.deliveryStatus === 'shared') {
      await shareLink(request);
    } else {
      showToast(t('payments.request.sent'));
    }
  }

  return {
    isRunning,
    createRequest: (createPaymentRequestInput: CreatePaymentRequestInput) =>
      runAction(async () => completeSending(await postRequest({id: order.id, createPaymentRequestInput}).unwrap())),
    resendRequest: ({id}: PaymentRequest) =>
      runAction(async () => completeSending(await postResend({id, resendPaymentRequestInput: {}}).unwrap())),
    shareRequest: (request: PaymentRequest) => runAction(() => shareLink(request)),
    withdrawRequest: ({id}: PaymentRequest) =>
      runAction(async () => {
        await postWithdrawal({id, body: {}}).unwrap();
        showToast(t('payments.request.withdrawn'));
      }),
  };
}
