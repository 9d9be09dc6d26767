import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionCard} from '../../../components/Card';
import {FormChips, FormSwitch, FormTextField} from '../../../components/FormFields';
import {SelectField} from '../../../components/SelectField';
import type {ColumnFields} from '../../../features/imports/columnFields';
import {selectAssignedLocations} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {OptionValues} from '../optionsForm';

export function OptionsCard({control, columnFields}: {control: Control<OptionValues>; columnFields: ColumnFields}) {
  const {t} = useTranslation();
  const locations = useAppSelector(selectAssignedLocations);
  const hasMarkup = useWatch({control, name: 'hasMarkup'});
  const {field: locationField} = useController({control, name: 'locationId'});
  const hasStock = columnFields.includes('openingStock') || columnFields.includes('openingBoxes');
  const hasCost = columnFields.some(field => field?.startsWith('cost'));
  const numberFormats = [
    {value: null, label: t('imports.options.automatic')},
    {value: '.', label: t('imports.options.decimalPoint')},
    {value: ',', label: t('imports.options.decimalComma')},
  ];
  return (
    <SectionCard title={t('imports.options.title')}>
      <View className="gap-3 px-4 pb-4">
        {hasStock && (
          <SelectField
            label={t('imports.options.location')}
            options={locations.map(({id, name}) => ({value: id, label: name}))}
            value={locationField.value}
            onChange={locationField.onChange}
          />
        )}
        <FormSwitch
          control={control}
          name="hasMarkup"
          label={t(hasCost ? 'imports.options.markUpCost' : 'imports.options.priceIsCost')}
          hint={t('imports.options.markupHint')}
        />
        {hasMarkup && (
          <FormTextField
            control={control}
            name="markupPercent"
            label={t('imports.options.markup')}
            suffix="%"
            inputMode="decimal"
          />
        )}
        <FormSwitch
          control={control}
          name="repeatEmptyCells"
          label={t('imports.options.repeat')}
          hint={t('imports.options.repeatHint')}
        />
        <View className="flex-row gap-3">
          <FormTextField
            control={control}
            name="defaultManufacturer"
            label={t('imports.fields.manufacturer')}
            hint={t('imports.options.defaultHint')}
            autoCapitalize="words"
            className="flex-1"
          />
          <FormTextField
            control={control}
            name="defaultCategory"
            label={t('imports.fields.category')}
            hint={t('imports.options.defaultHint')}
            autoCapitalize="words"
            className="flex-1"
          />
        </View>
        <FormChips
          control={control}
          name="decimalSeparator"
          label={t('imports.options.numberFormat')}
          options={numberFormats}
        />
      </View>
    </SectionCard>
  );
}
