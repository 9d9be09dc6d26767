import {useTranslation} from 'react-i18next';
import {useOpenTab} from '../../navigation/useOpenTab';
import {Screen} from '../shared/Screen';
import {CartActions} from './components/CartActions';
import {CartContent} from './components/CartContent';

export function CartScreen() {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen title={t('cart.title')} actions={<CartActions />}>
      <CartContent onBrowse={() => openTab('Catalog')} />
    </Screen>
  );
}
