import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getReturnableQty, getUnpickedQty, hasUndeliveredGoods} from '../../../../server/src/domain/fulfillment';
import {getBalanceDue} from '../../../../server/src/domain/payments';
import {IconButton} from '../../../components/Button';
import {MenuSheet, type MenuItem} from '../../../components/MenuSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Order} from '../../../services/api.generated';
import type {GoodsAction} from '../useFulfillment';
import {CancelOrderSheet} from './CancelOrderSheet';
import {CounterSaleSheet} from './CounterSaleSheet';
import {OrderPdfSheet, OrderPickListPdfSheet} from './PdfSheets';
import {ReturnSheet} from './ReturnSheet';

type SheetName = 'counterSale' | 'return' | 'invoice' | 'pickList' | 'cancel';

export function OrderMenu({
  order,
  onSelectGoodsAction,
}: {
  order: Order;
  onSelectGoodsAction(action: GoodsAction): void;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const [sheetName, setSheetName] = useState<SheetName>();
  const closeSheet = () => setSheetName(undefined);
  const {quoteId, customerId, lines} = order;
  const isActive = order.fulfillment !== 'cancelled';
  const isDeliverable = isActive && hasUndeliveredGoods(lines);

  function createSheetItem(name: SheetName, icon: MenuItem['icon']): MenuItem {
    return {label: t(`orders.actions.${name}`), icon, onPress: () => setSheetName(name)};
  }

  const items: (MenuItem | false)[] = [
    isActive &&
      lines.some(line => getUnpickedQty(line) > 0) && {
        label: t('orders.actions.pick'),
        icon: 'dolly',
        onPress: () => onSelectGoodsAction('pick'),
      },
    isDeliverable && {
      label: t('orders.actions.deliver'),
      icon: 'truck-delivery-outline',
      onPress: () => onSelectGoodsAction('deliver'),
    },
    isDeliverable &&
      getBalanceDue(order) > 0 && {
        ...createSheetItem('counterSale', 'cash-register'),
        hint: t('orders.actions.counterSaleHint'),
      },
    lines.some(line => getReturnableQty(line) > 0) && createSheetItem('return', 'keyboard-return'),
    createSheetItem('invoice', 'file-document-outline'),
    isDeliverable && createSheetItem('pickList', 'clipboard-list-outline'),
    {
      label: t('orders.actions.customer'),
      icon: 'account-outline',
      onPress: () => navigation.navigate('Customer', {customerId}),
    },
    quoteId !== null && {
      label: t('orders.actions.quote'),
      icon: 'file-eye-outline',
      onPress: () => navigation.navigate('Quote', {quoteId}),
    },
    isActive && {...createSheetItem('cancel', 'cancel'), isDestructive: true},
  ];
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.moreActions')} onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={t('common.moreActions')} items={items} onClose={menu.close} />}
      {sheetName === 'counterSale' && <CounterSaleSheet isOrderShown orderId={order.id} onClose={closeSheet} />}
      {sheetName === 'return' && <ReturnSheet order={order} onClose={closeSheet} />}
      {sheetName === 'invoice' && <OrderPdfSheet order={order} onClose={closeSheet} />}
      {sheetName === 'pickList' && <OrderPickListPdfSheet order={order} onClose={closeSheet} />}
      {sheetName === 'cancel' && <CancelOrderSheet order={order} onClose={closeSheet} />}
    </>
  );
}
