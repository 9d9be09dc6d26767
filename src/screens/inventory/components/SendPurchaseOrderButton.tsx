import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/Sheet';
import {useToast} from '../../../components/Toast';
import {useRunAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useSendPurchaseOrderMutation, type Vendor} from '../../../services/api.generated';
import {OnlineOnly} from '../../shared/OnlineOnly';

export function SendPurchaseOrderButton({purchaseOrderId, vendor}: {purchaseOrderId: string; vendor: Vendor}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();
  const [sendPurchaseOrder] = useSendPurchaseOrderMutation();
  const prompt = useDisclosure();

  async function submitPurchaseOrder(): Promise<void> {
    const {emailedTo} = await sendPurchaseOrder({id: purchaseOrderId, body: {}}).unwrap();
    showToast(emailedTo ? t('supply.purchaseOrder.emailed', {email: emailedTo}) : t('supply.purchaseOrder.markedSent'));
  }

  return (
    <>
      <OnlineOnly reason={t('supply.sendOffline')} recordId={purchaseOrderId}>
        {isDisabled => <Button label={t('supply.purchaseOrder.send')} isDisabled={isDisabled} onPress={prompt.open} />}
      </OnlineOnly>
      {prompt.isOpen && (
        <ConfirmSheet
          title={t('supply.purchaseOrder.sendTitle')}
          message={
            vendor.email
              ? t('supply.purchaseOrder.sendByEmail', {email: vendor.email})
              : t('supply.purchaseOrder.sendWithoutEmail', {name: vendor.name})
          }
          confirmLabel={t('supply.purchaseOrder.send')}
          onConfirm={() => runAction(submitPurchaseOrder)}
          onClose={prompt.close}
        />
      )}
    </>
  );
}
