import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import type {PurchaseOrderValues} from '../supplyForms';
import {VendorPicker} from './VendorPicker';

export function VendorField({control}: {control: Control<PurchaseOrderValues>}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'vendorId'});
  const vendor = useRecord('vendors', field.value);
  return (
    <View className="gap-1.5">
      <Text variant="strong">{t('supply.purchaseOrder.vendor')}</Text>
      <VendorPicker vendorId={field.value} onChange={field.onChange}>
        {openPicker => (
          <Card>
            <ListRow
              isFirst
              hasChevron
              leading={<IconBox name="factory" size={36} />}
              title={vendor?.name ?? t('supply.purchaseOrder.chooseVendor')}
              subtitle={vendor?.email}
              onPress={openPicker}
            />
          </Card>
        )}
      </VendorPicker>
    </View>
  );
}
