import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isOpenSupply} from '../../../server/src/domain/supply';
import {getNextFulfillmentAction} from '../../../server/src/domain/fulfillment';
import {ChipGroup} from '../../components/Chips';
import {selectOpenPickLists} from '../../features/orders/selectors';
import {selectCurrentLocationId} from '../../features/session/selectors';
import {
  selectIncomingShipments,
  selectLocationPurchaseOrders,
  selectLocationTransfers,
} from '../../features/supply/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {joinDetails} from '../../utils/formatters';
import {PickListPane} from '../orders/components/PickListPane';
import {Screen} from '../shared/Screen';
import {StockPane} from './components/StockPane';
import {SupplyPane} from './components/SupplyPane';
import {VendorsPane} from './components/VendorsPane';

const SECTIONS = ['stock', 'pick', 'incoming', 'transfers', 'purchaseOrders', 'vendors'] as const;
export type InventorySection = (typeof SECTIONS)[number];

export function InventoryScreen({route}: ScreenProps<'Inventory'>) {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Inventory'>>();
  const {section = 'stock', isLowOnly = false} = route.params ?? {};
  const {isPhone} = useLayout();
  const locationId = useAppSelector(selectCurrentLocationId);
  const documents = {
    incoming: useAppSelector(selectIncomingShipments),
    transfers: useAppSelector(selectLocationTransfers),
    purchaseOrders: useAppSelector(selectLocationPurchaseOrders),
  };
  const openCounts: Partial<Record<InventorySection, number>> = {
    pick: useAppSelector(selectOpenPickLists).filter(list => getNextFulfillmentAction(list) === 'pick').length,
    incoming: documents.incoming.length,
    transfers: documents.transfers.filter(isOpenSupply).length,
    purchaseOrders: documents.purchaseOrders.filter(isOpenSupply).length,
  };
  const sectionOptions = SECTIONS.map(value => ({
    value,
    label: joinDetails(t(`stock.sections.${value}`), openCounts[value] ? String(openCounts[value]) : null),
  }));

  function renderSection() {
    switch (section) {
      case 'stock':
        return (
          <StockPane
            isLowOnly={isLowOnly}
            onLowOnlyChange={value => navigation.setParams({isLowOnly: value})}
            onReordered={() => navigation.setParams({section: 'purchaseOrders'})}
          />
        );
      case 'pick':
        return <PickListPane />;
      case 'vendors':
        return <VendorsPane />;
      default:
        return <SupplyPane key={section + locationId} section={section} documents={documents[section]} />;
    }
  }

  return (
    <Screen title={t('stock.title')}>
      <View className={`flex-1 gap-2 ${isPhone ? 'pb-3' : ''}`}>
        <ChipGroup
          options={sectionOptions}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
        {renderSection()}
      </View>
    </Screen>
  );
}
