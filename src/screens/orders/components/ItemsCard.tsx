import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isStockLine} from '../../../../server/src/domain/documentContent';
import {getNextFulfillmentAction} from '../../../../server/src/domain/fulfillment';
import {getUnreservedQty} from '../../../../server/src/domain/stock';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Order} from '../../../services/api.generated';
import {LineSupplyBadge} from '../../inventory/components/LineSupplyBadge';
import {ReserveButton} from '../../inventory/components/ReserveButton';
import {ChangeOrderSheet} from './ChangeOrderSheet';
import {GoodsRow} from './GoodsRow';
import {LineProgressBadge} from './LineProgressBadge';

function DetailRow({label, text}: {label: string; text: string}) {
  return (
    <View className="gap-0.5 border-t border-border px-4 py-3">
      <Text variant="label">{label}</Text>
      <Text>{text}</Text>
    </View>
  );
}

export function ItemsCard({order}: {order: Order}) {
  const {t} = useTranslation();
  const changeSheet = useDisclosure();
  const isActive = order.fulfillment !== 'cancelled';
  // The header offers Reserve only when it is the next step.
  const offersReserve =
    isActive && order.lines.some(line => getUnreservedQty(line) > 0) && getNextFulfillmentAction(order) !== 'reserve';

  function renderBadge(line: Order['lines'][number]) {
    if (!isActive || !isStockLine(line)) {
      return null;
    }
    return getUnreservedQty(line) > 0 ? (
      <LineSupplyBadge order={order} line={line} />
    ) : (
      <LineProgressBadge line={line} />
    );
  }

  return (
    <SectionCard
      title={t('orders.items.title')}
      action={isActive && <Button variant="link" label={t('orders.actions.change')} onPress={changeSheet.open} />}>
      {order.lines.map(line => (
        <GoodsRow key={line.id} line={line} deliveries={order.deliveries} badge={renderBadge(line)} pricing={line} />
      ))}
      {offersReserve && (
        <View className="items-end border-t border-border px-4 py-3">
          <ReserveButton order={order} variant="tinted" />
        </View>
      )}
      {order.jobSiteAddress ? <DetailRow label={t('orders.items.jobSite')} text={order.jobSiteAddress} /> : null}
      {order.notes ? <DetailRow label={t('orders.items.notes')} text={order.notes} /> : null}
      {changeSheet.isOpen && <ChangeOrderSheet order={order} onClose={changeSheet.close} />}
    </SectionCard>
  );
}
