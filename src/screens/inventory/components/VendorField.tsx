import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {Text} from '../../../components/Text';
import {selectVendors} from '../../../features/supply/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import type {PurchaseOrderValues} from '../supplyForms';
import {VendorFormSheet} from './VendorFormSheet';

export function VendorField({control}: {control: Control<PurchaseOrderValues>}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'vendorId'});
  const vendors = useAppSelector(selectVendors);
  const menu = useDisclosure();
  const vendorForm = useDisclosure();
  const vendor = vendors.find(({id}) => id === field.value);
  return (
    <View className="gap-1.5">
      <Text variant="strong">{t('supply.purchaseOrder.vendor')}</Text>
      <Card>
        <ListRow
          isFirst
          hasChevron
          leading={<IconBox name="factory" size={36} />}
          title={vendor?.name ?? t('supply.purchaseOrder.chooseVendor')}
          subtitle={vendor?.email}
          onPress={menu.open}
        />
      </Card>
      {menu.isOpen && (
        <MenuSheet
          title={t('supply.purchaseOrder.chooseVendor')}
          onClose={menu.close}
          items={[
            {label: t('supply.vendor.new'), icon: 'plus', onPress: vendorForm.open},
            ...vendors.map(({id, name}) => ({
              label: name,
              isSelected: id === field.value,
              onPress: () => field.onChange(id),
            })),
          ]}
        />
      )}
      {vendorForm.isOpen && <VendorFormSheet onCreated={field.onChange} onClose={vendorForm.close} />}
    </View>
  );
}
