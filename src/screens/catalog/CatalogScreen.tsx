import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {useCanShowInternal, usePermission} from '../../features/session/hooks';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLayout} from '../../hooks/useLayout';
import {CartBar} from '../cart/components/CartBar';
import {CartPane} from '../cart/components/CartPane';
import {Screen} from '../shared/Screen';
import {SecondPane} from '../shared/SecondPane';
import {CatalogBrowser} from './components/CatalogBrowser';
import {ProductFormSheet} from './components/ProductFormSheet';

export function CatalogScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasTwoPanes} = useLayout();
  const canSell = usePermission('sales.manage');
  const canEdit = useCanShowInternal('catalog.edit');
  const form = useDisclosure();
  return (
    <Screen
      title={t('catalog.title')}
      actions={canEdit && <IconButton variant="tinted" icon="plus" label={t('catalog.form.new')} onPress={form.open} />}
      sidePane={
        canSell && (
          <SecondPane className="w-[372px]">
            <CartPane />
          </SecondPane>
        )
      }>
      <CatalogBrowser onCreate={canEdit ? form.open : undefined}>
        {canSell && !hasTwoPanes && <CartBar />}
      </CatalogBrowser>
      {form.isOpen && (
        <ProductFormSheet onCreated={productId => navigation.navigate('Product', {productId})} onClose={form.close} />
      )}
    </Screen>
  );
}
