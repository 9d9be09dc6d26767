import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isAwaitingReceipt, isOpenSupply} from '../../../../server/src/domain/supply';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet} from '../../../components/Sheet';
import {useRecord} from '../../../features/records/hooks';
import {usePermission} from '../../../features/session/hooks';
import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  updatePurchaseOrder,
} from '../../../features/supply/purchaseOrderCommands';
import {useSubmitCommand} from '../../../hooks/useAction';
import type {PurchaseOrder} from '../../../services/api.generated';
import {RefreshableScrollView} from '../../shared/RefreshableScrollView';
import {PurchaseOrderCards} from './PurchaseOrderCards';
import {PurchaseOrderFormSheet} from './PurchaseOrderFormSheet';
import {PurchaseOrderPdfSheet} from './PurchaseOrderPdfSheet';
import {ReceivePurchaseOrderSheet} from './ReceivePurchaseOrderSheet';
import {SendPurchaseOrderButton} from './SendPurchaseOrderButton';
import {SupplyHeaderCard} from './SupplyHeaderCard';
import {VendorPicker} from './VendorPicker';

const ENDING_COMMANDS = {cancel: cancelPurchaseOrder, close: closePurchaseOrder};
type Ending = keyof typeof ENDING_COMMANDS;

function EndingSheet({id, ending, onClose}: {id: string; ending: Ending; onClose(): void}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();

  async function confirmEnding(): Promise<void> {
    if (await submitCommand(ENDING_COMMANDS[ending]({id}), t(`supply.purchaseOrder.${ending}.done`))) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t(`supply.purchaseOrder.${ending}.title`)}
      message={t(`supply.purchaseOrder.${ending}.message`)}
      confirmLabel={t(`supply.purchaseOrder.${ending}.action`)}
      cancelLabel={t('supply.keep')}
      onConfirm={confirmEnding}
      onClose={onClose}
    />
  );
}

export function PurchaseOrderDetail({purchaseOrder}: {purchaseOrder: PurchaseOrder}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const [openSheet, setOpenSheet] = useState<'edit' | 'receive' | 'pdf' | Ending>();
  const canManage = usePermission('stock.manage');
  const vendor = useRecord('vendors', purchaseOrder.vendorId);
  const {id, status, emailedTo} = purchaseOrder;
  const canChange = canManage && isOpenSupply(purchaseOrder);
  const ending = status === 'partial' ? 'close' : 'cancel';
  const closeSheet = () => setOpenSheet(undefined);

  function saveVendorChoice(vendorId: string): void {
    void submitCommand(updatePurchaseOrder({id, fields: {vendorId}, base: {vendorId: purchaseOrder.vendorId}}));
  }

  function renderNextStep() {
    if (isAwaitingReceipt(purchaseOrder)) {
      return <Button label={t('supply.receive.action')} onPress={() => setOpenSheet('receive')} />;
    }
    return vendor ? (
      <SendPurchaseOrderButton purchaseOrderId={id} vendor={vendor} />
    ) : (
      <VendorPicker vendorId={null} onChange={saveVendorChoice}>
        {openPicker => <Button label={t('supply.purchaseOrder.chooseVendor')} onPress={openPicker} />}
      </VendorPicker>
    );
  }

  return (
    <RefreshableScrollView>
      <SupplyHeaderCard
        document={purchaseOrder}
        title={vendor?.name ?? t('supply.purchaseOrder.noVendor')}
        action={canChange && renderNextStep()}
        menuItems={[
          canManage && {label: t('supply.purchaseOrder.pdf'), icon: 'file-pdf-box', onPress: () => setOpenSheet('pdf')},
          canChange && {
            label: t('supply.purchaseOrder.edit'),
            icon: 'pencil-outline',
            onPress: () => setOpenSheet('edit'),
          },
          canChange && {
            label: t(`supply.purchaseOrder.${ending}.action`),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => setOpenSheet(ending),
          },
        ]}>
        {canManage && status === 'sent' && (
          <Notice
            icon="email-outline"
            message={
              emailedTo ? t('supply.purchaseOrder.emailed', {email: emailedTo}) : t('supply.purchaseOrder.notEmailed')
            }
            action={<Button variant="link" label={t('supply.purchaseOrder.pdf')} onPress={() => setOpenSheet('pdf')} />}
          />
        )}
      </SupplyHeaderCard>
      <PurchaseOrderCards purchaseOrder={purchaseOrder} />
      {openSheet === 'edit' && <PurchaseOrderFormSheet document={purchaseOrder} onClose={closeSheet} />}
      {openSheet === 'receive' && <ReceivePurchaseOrderSheet purchaseOrder={purchaseOrder} onClose={closeSheet} />}
      {openSheet === 'pdf' && <PurchaseOrderPdfSheet purchaseOrder={purchaseOrder} onClose={closeSheet} />}
      {(openSheet === 'cancel' || openSheet === 'close') && (
        <EndingSheet id={id} ending={openSheet} onClose={closeSheet} />
      )}
    </RefreshableScrollView>
  );
}
