import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {listFacetValues} from '../../../features/catalog/search';
import {useRecords} from '../../../features/records/hooks';
import {createVendor, updateVendor} from '../../../features/supply/vendorCommands';
import {useSubmitCommand} from '../../../hooks/useAction';
import type {Vendor} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {vendorSchema} from '../supplyForms';

function ManufacturerSwitches({selectedNames, onChange}: {selectedNames: string[]; onChange(names: string[]): void}) {
  const {t} = useTranslation();
  const products = useRecords('products');
  const names = useMemo(
    () =>
      listFacetValues(
        products.filter(({kind}) => kind === 'goods'),
        'manufacturer',
      ).sort(),
    [products],
  );
  if (names.length === 0) {
    return null;
  }
  return (
    <View>
      <Text variant="label">{t('supply.vendor.manufacturers')}</Text>
      <Text variant="caption">{t('supply.vendor.manufacturersHint')}</Text>
      {names.map(name => (
        <SwitchRow
          key={name}
          label={name}
          value={selectedNames.includes(name)}
          onChange={isSelected =>
            onChange(isSelected ? [...selectedNames, name] : selectedNames.filter(other => other !== name))
          }
        />
      ))}
    </View>
  );
}

interface VendorFormSheetProps {
  /** The vendor to edit. */
  vendor?: Vendor;
  onCreated?(vendorId: string): void;
  onClose(): void;
}

export function VendorFormSheet({vendor, onCreated, onClose}: VendorFormSheetProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const [newId] = useState(() => createId());
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(vendorSchema),
    defaultValues: {
      name: vendor?.name ?? '',
      email: vendor?.email ?? '',
      phone: vendor?.phone ?? '',
      manufacturers: vendor?.manufacturers ?? [],
    },
  });
  const {field: manufacturersField} = useController({control, name: 'manufacturers'});

  const saveVendor = handleSubmit(async values => {
    const fields = {...values, email: values.email || null, phone: values.phone || null};
    const update = vendor && createFieldUpdate(vendor, fields);
    const command = vendor ? update && updateVendor(update) : createVendor({...fields, id: newId});
    if (!command || (await submitCommand(command, t('supply.vendor.saved')))) {
      onClose();
      if (!vendor) {
        onCreated?.(newId);
      }
    }
  });

  return (
    <Sheet
      title={t(vendor ? 'supply.vendor.edit' : 'supply.vendor.new')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('common.save')} onPress={saveVendor} className="flex-1" />}>
      <FormTextField control={control} name="name" label={t('supply.vendor.name')} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="email"
        label={t('supply.vendor.email')}
        hint={t('supply.vendor.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('supply.vendor.phone')}
        inputMode="tel"
        onSubmit={saveVendor}
      />
      <ManufacturerSwitches selectedNames={manufacturersField.value} onChange={manufacturersField.onChange} />
    </Sheet>
  );
}
