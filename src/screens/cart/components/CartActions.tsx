import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {MenuSheet} from '../../../components/MenuSheet';
import {useToast} from '../../../components/Toast';
import {selectActiveCart, selectParkedCarts} from '../../../features/cart/selectors';
import {customerViewToggled, type Cart} from '../../../features/cart/slice';
import {activateCart, removeCart, saveCart} from '../../../features/cart/storage';
import {useRunAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLayout} from '../../../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {ParkedCartsSheet} from './ParkedCartsSheet';

/** The buttons in the cart's header. */
export function CartActions() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runAction = useRunAction();
  const {isPhone} = useLayout();
  const cart = useAppSelector(selectActiveCart);
  const parkedCount = useAppSelector(state => selectParkedCarts(state).length);
  const isShowingCustomer = useAppSelector(state => state.cart.isShowingCustomer);
  const menu = useDisclosure();
  const parkedSheet = useDisclosure();
  const parkedLabel = t('cart.parked.count', {number: parkedCount});
  const hasLines = Boolean(cart?.lines.length);

  async function parkCart(): Promise<void> {
    await dispatch(activateCart(null));
    showToast(t('cart.parked.done'));
  }

  async function clearCart(clearedCart: Cart): Promise<void> {
    await dispatch(removeCart(clearedCart.id));
    showToast(t('cart.cleared'), {
      action: {label: t('common.undo'), onPress: () => runAction(() => dispatch(saveCart(clearedCart)))},
    });
  }

  if (isShowingCustomer) {
    return (
      <Button
        variant="tinted"
        icon="eye-outline"
        label={t('cart.customerView.exit')}
        onPress={() => dispatch(customerViewToggled())}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      {parkedCount > 0 && !isPhone && (
        <Button variant="secondary" icon="cart-outline" label={parkedLabel} onPress={parkedSheet.open} />
      )}
      {hasLines && (
        <IconButton variant="tinted" icon="plus" label={t('cart.parked.park')} onPress={() => runAction(parkCart)} />
      )}
      <IconButton icon="dots-horizontal" label={t('cart.options')} onPress={menu.open} />
      {parkedSheet.isOpen && <ParkedCartsSheet onClose={parkedSheet.close} />}
      {menu.isOpen && (
        <MenuSheet
          title={t('cart.options')}
          onClose={menu.close}
          items={[
            {
              icon: 'eye-outline',
              label: t('cart.customerView.enter'),
              hint: t('cart.customerView.hint'),
              onPress: () => dispatch(customerViewToggled()),
            },
            parkedCount > 0 && {
              icon: 'cart-outline',
              label: t('cart.parked.title'),
              hint: parkedLabel,
              onPress: parkedSheet.open,
            },
            cart && {
              icon: 'trash-can-outline',
              label: t('cart.clear'),
              isDestructive: true,
              onPress: () => runAction(() => clearCart(cart)),
            },
          ]}
        />
      )}
    </View>
  );
}
