import {useTranslation} from 'react-i18next';
import {getUndeliveredQty, getUnpickedQty} from '../../../../server/src/domain/fulfillment';
import {getUnreservedQty} from '../../../../server/src/domain/stock';
import {Badge} from '../../../components/Badge';
import type {GoodsLine} from '../../../features/orders/predictions';

/** The furthest step that the whole line has reached. */
export function LineProgressBadge({line}: {line: GoodsLine}) {
  const {t} = useTranslation();
  if (getUndeliveredQty(line) === 0) {
    return <Badge tone="success" label={t('orders.fulfillment.delivered')} />;
  }
  if (getUnreservedQty(line) > 0) {
    return <Badge tone="warning" label={t('orders.items.notReserved')} />;
  }
  return (
    <Badge
      tone="success"
      label={t(getUnpickedQty(line) === 0 ? 'orders.fulfillment.picked' : 'orders.fulfillment.reserved')}
    />
  );
}
