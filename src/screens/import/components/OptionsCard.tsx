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
    {value: null, label: t('import.options.automatic')},
    {value: '.', label: t('import.options.decimalPoint')},
    {value: ',', label: t('import.options.decimalComma')},
  ];
  return (
    <SectionCard title={t('import.options.title')}>
      <View className="gap-3 px-4 pb-4">
        {hasStock && (
          <SelectField
            label={t('import.options.location')}
            options={locations.map(({id, name}) => ({value: id, label: name}))}
            value={locationField.value}
            onChange={locationField.onChange}
          />
        )}
        <FormSwitch
          control={control}
          name="hasMarkup"
          label={t(hasCost ? 'import.options.markUpCost' : 'import.options.priceIsCost')}
          hint={t('import.options.markupHint')}
        />
        {hasMarkup && (
          <FormTextField
            control={control}
            name="markupPercent"
            label={t('import.options.markup')}
            suffix="%"
            inputMode="decimal"
          />
        )}
        <FormSwitch
          control={control}
          name="repeatEmptyCells"
          label={t('import.options.repeat')}
          hint={t('import.options.repeatHint')}
        />
        <View className="flex-row gap-3">
          <FormTextField
            control={control}
            name="defaultManufacturer"
            label={t('import.fields.manufacturer')}
            hint={t('import.options.defaultHint')}
            autoCapitalize="words"
            className="flex-1"
          />
          <FormTextField
            control={control}
            name="defaultCategory"
            label={t('import.fields.category')}
            hint={t('import.options.defaultHint')}
            autoCapitalize="words"
            className="flex-1"
          />
        </View>
        <FormChips
          control={control}
          name="decimalSeparator"
          label={t('import.options.numberFormat')}
          options={numberFormats}
        />
      </View>
    </SectionCard>
  );
}
