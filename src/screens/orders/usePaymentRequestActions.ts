import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../context/DeviceContext';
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

/** Each action resolves to whether it succeeded, and shows its outcome as a toast. */
export function usePaymentRequestActions(order: Order) {
  const {t} = useTranslation();
  const {shareSheet} = useDevice();
  const {formatMoney} = useFormatters();
  const showToast = useToast();
  const {runAction, isRunning} = useAction();
  const [postRequest] = useCreatePaymentRequestMutation();
  const [postResend] = useResendPaymentRequestMutation();
  const [postWithdrawal] = useWithdrawPaymentRequestMutation();

  function shareLink({amount, link}: PaymentRequest): Promise<unknown> {
    const message = t('payments.request.shareMessage', {amount: formatMoney(amount), number: order.number, link});
    return shareSheet.shareText({message});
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
