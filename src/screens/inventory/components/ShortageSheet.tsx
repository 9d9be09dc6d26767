import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {subtractDecimals} from '../../../../server/src/domain/decimal';
import {getUnreservedQty, type Shortage} from '../../../../server/src/domain/stock';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useRecord, useRecords} from '../../../features/records/hooks';
import {selectIsOffline} from '../../../features/records/selectors';
import {usePermission} from '../../../features/session/hooks';
import {buildPurchaseOrderDrafts, buildTransferDraft} from '../../../features/supply/drafts';
import {planShortage, type ShortItem} from '../../../features/supply/shortage';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector, useAppStore} from '../../../hooks/useStore';
import type {Order} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {ProductThumbnail} from '../../shared/Thumbnail';
import type {ReserveRequest} from '../useReserveFlow';
import {useStockFormatters} from '../useStockFormatters';

function ShortItemRow({item, isFirst}: {item: ShortItem; isFirst: boolean}) {
  const {t} = useTranslation();
  const {formatStock} = useStockFormatters();
  const formatQty = (qty: number) => formatStock(qty, item.product);
  return (
    <ListRow
      isFirst={isFirst}
      leading={<ProductThumbnail productId={item.productId} />}
      title={item.product.name}
      subtitle={joinDetails(
        t('stock.shortage.figures', {required: formatQty(item.requiredQty), available: formatQty(item.available)}),
        item.requestedQty > 0 && t('stock.shortage.alreadyRequested', {quantity: formatQty(item.requestedQty)}),
      )}
      trailing={
        <Badge
          tone="danger"
          label={t('stock.short', {quantity: formatQty(subtractDecimals(item.requiredQty, item.reservableQty))})}
        />
      }
    />
  );
}

interface ShortageSheetProps {
  order: Order;
  shortages: Shortage[];
  onSubmit(request: ReserveRequest): unknown;
  onClose(): void;
}

export function ShortageSheet({order, shortages, onSubmit, onClose}: ShortageSheetProps) {
  const {t} = useTranslation();
  const store = useAppStore();
  // Planned once, so that the choices do not move while the user reads them.
  const [{items, needs, transfer}] = useState(() => planShortage(store.getState(), order, shortages));
  const vendors = useRecords('vendors');
  const sourceName = useRecord('locations', transfer?.fromLocationId)?.name;
  const canOversell = usePermission('stock.oversell');
  const isOffline = useAppSelector(selectIsOffline);
  const oversellPrompt = useDisclosure();

  const hasReservableStock = order.lines.some(
    line => getUnreservedQty(line) > 0 && items.find(item => item.productId === line.productId)?.reservableQty !== 0,
  );
  const canReserve = hasReservableStock && !isOffline;
  const options = canReserve ? {allowPartial: true} : null;
  const destination = {locationId: order.locationId, orderId: order.id};
  const choices = [
    transfer && {
      leading: <IconBox name="truck-outline" />,
      title: t('stock.shortage.transfer', {name: sourceName}),
      subtitle: joinDetails(
        t(transfer.coveredShare === needs.length ? 'stock.shortage.coversAll' : 'stock.shortage.coversPart'),
        transfer.lines.some(line => line.mixesLots) && t('stock.shortage.differentLot'),
      ),
      onPress: () => onSubmit({options, drafts: [buildTransferDraft(transfer, destination)]}),
    },
    needs.length > 0 && {
      leading: <IconBox name="clipboard-text-outline" />,
      title: t('stock.shortage.purchase'),
      subtitle: t('stock.shortage.purchaseHint'),
      onPress: () => onSubmit({options, drafts: buildPurchaseOrderDrafts(needs, vendors, destination)}),
    },
    canReserve && {
      leading: <IconBox name="package-variant-closed-check" />,
      title: t('stock.shortage.partial'),
      subtitle: t('stock.shortage.partialHint'),
      onPress: () => onSubmit({options}),
    },
    canOversell &&
      !isOffline && {
        leading: <IconBox name="alert-outline" tone="danger" />,
        title: t('stock.shortage.oversell'),
        subtitle: t('stock.shortage.oversellHint'),
        onPress: oversellPrompt.open,
      },
  ].filter(choice => !!choice);

  return (
    <Sheet title={t('stock.shortage.title')} onClose={onClose}>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t(canOversell ? 'stock.shortage.warning' : 'stock.shortage.blocked')}
      />
      <Card>
        {items.map((item, index) => (
          <ShortItemRow key={item.productId} item={item} isFirst={index === 0} />
        ))}
      </Card>
      {needs.length === 0 ? (
        <Notice tone="info" icon="truck-outline" message={t('stock.shortage.allRequested')} />
      ) : (
        canReserve && <Text color="secondary">{t('stock.shortage.requestHint')}</Text>
      )}
      {isOffline && <Notice icon="cloud-off-outline" message={t('stock.shortage.offline')} />}
      {choices.length > 0 && (
        <Card>
          {choices.map((choice, index) => (
            <ListRow key={choice.title} {...choice} isFirst={index === 0} hasChevron />
          ))}
        </Card>
      )}
      {oversellPrompt.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('stock.oversell.title')}
          message={t('stock.oversell.message')}
          confirmLabel={t('stock.oversell.confirm')}
          onConfirm={() => onSubmit({options: {allowNegative: true}})}
          onClose={oversellPrompt.close}
        />
      )}
    </Sheet>
  );
}
