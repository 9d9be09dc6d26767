import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {selectParkedCarts, selectPricedCart} from '../../../features/cart/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';

/** Floats over the catalog when there is no room for the cart beside it. */
export function CartBar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const {lines, total} = useAppSelector(selectPricedCart);
  const parkedCount = useAppSelector(state => selectParkedCarts(state).length);
  if (lines.length === 0 && parkedCount === 0) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('cart.open')}
      onPress={() => navigation.navigate('Cart')}
      className="absolute bottom-3 left-0 right-0 min-h-14 flex-row items-center gap-2 rounded-2xl bg-primary px-4 shadow-lg active:opacity-90">
      <Icon name="cart-outline" color="on-primary" />
      <Text variant="heading" color="on-primary" className="flex-1">
        {lines.length > 0 ? t('cart.itemCount', {count: lines.length}) : t('cart.parked.count', {number: parkedCount})}
      </Text>
      {lines.length > 0 && (
        <Text variant="heading" color="on-primary">
          {formatMoney(total)}
        </Text>
      )}
      <Icon name="arrow-right" color="on-primary" />
    </Pressable>
  );
}
