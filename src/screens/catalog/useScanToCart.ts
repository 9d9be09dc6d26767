import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/Toast';
import {addScannedProduct, isCountable} from '../../features/cart/scan';
import {usePermission} from '../../features/session/hooks';
import {useRunAction} from '../../hooks/useAction';
import {useAppDispatch} from '../../hooks/useStore';
import type {Product} from '../../services/api.generated';

/** Returns a function that adds a scanned box or unit to the cart, or opens a product that must be measured. */
export function useScanToCart(): (product: Product) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runAction = useRunAction();
  const canSell = usePermission('sales.manage');
  return product => {
    if (canSell && isCountable(product)) {
      void runAction(() =>
        dispatch(addScannedProduct(product)).then(() => showToast(t('cart.line.added', {name: product.name}))),
      );
    } else {
      navigation.navigate('Product', {productId: product.id});
    }
  };
}
