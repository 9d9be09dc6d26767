import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {groupByVendor} from '../../../../server/src/domain/supplyPlanning';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {selectCurrentLocationId} from '../../../features/session/selectors';
import {buildPurchaseOrderDrafts} from '../../../features/supply/drafts';
import {selectReorderItems, selectVendors} from '../../../features/supply/selectors';
import {useAction} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector, useAppStore} from '../../../hooks/useStore';
import type {Command} from '../../../sync/command';
import {EmptyRow} from '../../shared/EmptyRow';
import {ProductRow} from './ProductRow';

const MAX_ROWS_PER_VENDOR = 10;

export function ReorderSheet({onDrafted, onClose}: {onDrafted(): void; onClose(): void}) {
  const {t} = useTranslation();
  const {formatStock} = useFormatters();
  const {engine} = useWorkspace();
  const showToast = useToast();
  const {runAction, isRunning} = useAction();
  const store = useAppStore();
  const locationId = useAppSelector(selectCurrentLocationId);
  const vendors = useAppSelector(selectVendors);
  // Read once, because each queued draft removes its products from the selector's result.
  const [{groups, draftCount}] = useState(() => ({
    groups: groupByVendor(selectReorderItems(store.getState()), vendors),
    draftCount: buildDrafts().length,
  }));

  function buildDrafts(): Command[] {
    return buildPurchaseOrderDrafts(selectReorderItems(store.getState()), vendors, {locationId, orderId: null});
  }

  async function submitDrafts(): Promise<void> {
    const drafts = buildDrafts();
    for (const draft of drafts) {
      await engine.submitCommand(draft);
    }
    showToast(t('supply.reorder.done', {count: drafts.length}));
    onClose();
    onDrafted();
  }

  return (
    <Sheet
      title={t('supply.reorder.title')}
      onClose={onClose}
      footer={
        <Button
          isLarge
          label={t('supply.reorder.submit', {count: draftCount})}
          isBusy={isRunning}
          onPress={() => runAction(submitDrafts)}
          className="flex-1"
        />
      }>
      <Text color="secondary">{t('supply.reorder.hint')}</Text>
      {groups.map(({vendorId, name, items: vendorItems}) => (
        <SectionCard key={vendorId ?? name} title={vendorId === null ? t('supply.reorder.noVendor', {name}) : name}>
          {vendorItems.slice(0, MAX_ROWS_PER_VENDOR).map(({product, qty}) => (
            <ProductRow
              key={product.id}
              productId={product.id}
              getSubtitle={({sku}) => sku}
              renderTrailing={() => <Text variant="strong">{formatStock(qty, product)}</Text>}
            />
          ))}
          {vendorItems.length > MAX_ROWS_PER_VENDOR && (
            <EmptyRow message={t('supply.reorder.more', {count: vendorItems.length - MAX_ROWS_PER_VENDOR})} />
          )}
        </SectionCard>
      ))}
    </Sheet>
  );
}
