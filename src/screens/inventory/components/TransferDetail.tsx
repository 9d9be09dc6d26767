import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {usePermission} from '../../../features/session/hooks';
import {selectCurrentUser} from '../../../features/session/selectors';
import {cancelTransfer} from '../../../features/supply/transferCommands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import type {Transfer, TransferLine} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {RefreshableScrollView} from '../../shared/RefreshableScrollView';
import {useStockFormatters} from '../useStockFormatters';
import {ProductRow} from './ProductRow';
import {ReceiveTransferSheet} from './ReceiveTransferSheet';
import {SendTransferButton} from './SendTransferButton';
import {SupplyHeaderCard} from './SupplyHeaderCard';
import {TransferFormSheet} from './TransferFormSheet';

function TransferLineRow({line, isReceived}: {line: TransferLine; isReceived: boolean}) {
  const {t} = useTranslation();
  const {formatStock, formatQuantity, formatLot, formatLotQtys} = useStockFormatters();
  const missingQty = isReceived ? subtractDecimals(line.qty, line.qtyReceived) : 0;
  const singleLot = line.sentLots[0]?.lot ?? line.lot;
  return (
    <ProductRow
      productId={line.productId}
      getSubtitle={product =>
        joinDetails(
          product.sku,
          product.coveragePerBox !== null && formatQuantity(line.qty, product.unit),
          line.sentLots.length > 1 ? formatLotQtys(line.sentLots, product) : singleLot && formatLot(singleLot),
        )
      }
      renderTrailing={product => (
        <View className="items-end">
          <Text variant="strong">{formatStock(line.qty, product)}</Text>
          {missingQty > 0 && (
            <Text variant="captionStrong" color="warning">
              {t('supply.transfer.missingQuantity', {quantity: formatStock(missingQty, product)})}
            </Text>
          )}
        </View>
      )}
    />
  );
}

export function TransferDetail({transfer}: {transfer: Transfer}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const [openSheet, setOpenSheet] = useState<'edit' | 'receive' | 'cancel'>();
  const {locationIds} = useAppSelector(selectCurrentUser);
  const canManage = usePermission('stock.manage');
  const sourceName = useRecord('locations', transfer.fromLocationId)?.name;
  const targetName = useRecord('locations', transfer.toLocationId)?.name;
  const isDraft = transfer.status === 'draft';
  const isSent = transfer.status === 'sent';
  const canSend = canManage && locationIds.includes(transfer.fromLocationId);
  const canReceive = canManage && locationIds.includes(transfer.toLocationId);
  const closeSheet = () => setOpenSheet(undefined);

  async function confirmCancellation(): Promise<void> {
    if (await submitCommand(cancelTransfer({id: transfer.id}), t('supply.transfer.cancel.done'))) {
      closeSheet();
    }
  }

  return (
    <RefreshableScrollView>
      <SupplyHeaderCard
        document={transfer}
        title={t('supply.transfer.route', {from: sourceName, to: targetName})}
        action={
          <>
            {isDraft && canSend && <SendTransferButton transfer={transfer} />}
            {isSent && canReceive && (
              <Button label={t('supply.receive.action')} onPress={() => setOpenSheet('receive')} />
            )}
          </>
        }
        menuItems={[
          canManage &&
            (isDraft || isSent) && {
              label: t('supply.transfer.edit'),
              icon: 'pencil-outline',
              onPress: () => setOpenSheet('edit'),
            },
          (isDraft ? canManage : isSent && canSend) && {
            label: t('supply.transfer.cancel.action'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('cancel'),
          },
        ]}>
        {isDraft && !canSend && <Notice message={t('supply.transfer.awaitingSender', {name: sourceName})} />}
        {isSent && !canReceive && (
          <Notice icon="truck-outline" message={t('supply.transfer.awaitingReceiver', {name: targetName})} />
        )}
        {transfer.shortReason !== null && (
          <Notice
            tone="warning"
            icon="alert-outline"
            message={t('supply.transfer.shortNotice', {reason: transfer.shortReason})}
          />
        )}
      </SupplyHeaderCard>
      <SectionCard title={t('supply.items')}>
        {transfer.lines.map(line => (
          <TransferLineRow key={line.id} line={line} isReceived={transfer.status === 'received'} />
        ))}
      </SectionCard>
      {openSheet === 'edit' && <TransferFormSheet document={transfer} onClose={closeSheet} />}
      {openSheet === 'receive' && <ReceiveTransferSheet transfer={transfer} onClose={closeSheet} />}
      {openSheet === 'cancel' && (
        <ConfirmSheet
          isDestructive
          title={t('supply.transfer.cancel.title')}
          message={
            isSent
              ? t('supply.transfer.cancel.sentMessage', {name: sourceName})
              : t('supply.transfer.cancel.draftMessage')
          }
          confirmLabel={t('supply.transfer.cancel.action')}
          cancelLabel={t('supply.keep')}
          onConfirm={confirmCancellation}
          onClose={closeSheet}
        />
      )}
    </RefreshableScrollView>
  );
}
