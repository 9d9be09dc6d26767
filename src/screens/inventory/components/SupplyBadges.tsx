import {useTranslation} from 'react-i18next';
import {isClosedShort, isOpenSupply, isOverdue, type SupplyStatus} from '../../../../server/src/domain/supply';
import {Badge} from '../../../components/Badge';
import {isTransfer, type SupplyDocument} from '../../../features/supply/selectors';
import {useNow} from '../../../hooks/useNow';
import type {Tone} from '../../../theme/tones';
import {SyncBadge} from '../../shared/SyncBadge';

const TONES_BY_STATUS: Record<SupplyStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  partial: 'warning',
  received: 'success',
  cancelled: 'neutral',
};

export function SupplyBadges({document}: {document: SupplyDocument}) {
  const {t} = useTranslation();
  const now = useNow();
  const {status, orderNumber} = document;
  const shortLabel = isTransfer(document)
    ? document.shortReason !== null && t('supply.receivedShort')
    : isClosedShort(document) && t('supply.closedShort');
  return (
    <>
      {shortLabel ? (
        <Badge tone="warning" label={shortLabel} />
      ) : (
        <Badge tone={TONES_BY_STATUS[status]} label={t(`supply.statuses.${status}`)} />
      )}
      {isOverdue(document, now) && <Badge tone="danger" icon="clock-alert-outline" label={t('supply.overdue')} />}
      {document.isOrderCancelled && isOpenSupply(document) ? (
        <Badge tone="danger" label={t('supply.orderCancelled')} />
      ) : (
        orderNumber !== null && <Badge tone="primary" label={t('supply.forOrder', {number: orderNumber})} />
      )}
      <SyncBadge recordId={document.id} />
    </>
  );
}
