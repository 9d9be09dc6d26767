import {useTranslation} from 'react-i18next';
import {Screen} from '../shared/Screen';
import {CatalogBrowser} from './components/CatalogBrowser';

export function CatalogScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('catalog.title')}>
      <CatalogBrowser />
    </Screen>
  );
}
