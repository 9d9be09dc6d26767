import {useTranslation} from 'react-i18next';
import {getNextFulfillmentAction} from '../../../../server/src/domain/fulfillment';
import {isOverdue} from '../../../../server/src/domain/supply';
import {selectExpectedPurchaseOrders, selectTransferSummary} from '../../../features/home/selectors';
import {selectOpenPickLists} from '../../../features/orders/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {LowStockTile} from './LowStockTile';
import {SummaryTile} from './SummaryTile';

export function WarehouseTiles({now}: {now: string}) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const pickLists = useAppSelector(selectOpenPickLists);
  const purchaseOrders = useAppSelector(selectExpectedPurchaseOrders);
  const {toReceive, toSend} = useAppSelector(selectTransferSummary);
  const overdueCount = purchaseOrders.filter(purchaseOrder => isOverdue(purchaseOrder, now)).length;
  const nextActions = pickLists.map(getNextFulfillmentAction);
  const pickedCount = nextActions.filter(action => action === 'deliver').length;

  return (
    <>
      <LowStockTile />
      <SummaryTile
        label={t('home.picking.label')}
        icon="clipboard-list-outline"
        tone="primary"
        count={nextActions.filter(action => action === 'pick').length}
        footer={t('home.picking.picked', {count: pickedCount})}
        partitionNames={['pickLists']}
        onPress={() => openTab('Inventory', {section: 'pick'})}
      />
      <SummaryTile
        label={t('home.purchaseOrders.label')}
        icon="truck-outline"
        tone="info"
        count={purchaseOrders.length}
        footer={t('home.purchaseOrders.overdue', {count: overdueCount})}
        partitionNames={['purchaseOrders']}
        onPress={() => openTab('Inventory', {section: 'purchaseOrders'})}
      />
      <SummaryTile
        label={t('home.transfers.label')}
        icon="swap-horizontal"
        tone="success"
        count={toReceive.length + toSend.length}
        footer={t('home.transfers.summary', {receiveCount: toReceive.length, sendCount: toSend.length})}
        partitionNames={['transfers']}
        onPress={() => openTab('Inventory', {section: 'transfers'})}
      />
    </>
  );
}
