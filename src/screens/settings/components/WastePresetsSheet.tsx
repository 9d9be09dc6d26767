import {yupResolver} from '@hookform/resolvers/yup';
import {useFieldArray, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SETTINGS_LIMITS} from '../../../../server/src/domain/settings';
import {Button, IconButton} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {Business} from '../../../services/api.generated';
import {parseDecimal} from '../../../utils/validation';
import {wastePresetsSchema} from '../schemas';
import {useSaveBusiness} from '../useSaveBusiness';

export function WastePresetsSheet({business, onClose}: {business: Business; onClose(): void}) {
  const {t} = useTranslation();
  const saveBusiness = useSaveBusiness(business, onClose);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(wastePresetsSchema),
    defaultValues: {presets: business.wastePresets.map(({name, percent}) => ({name, percent: String(percent)}))},
  });
  const {fields, append, remove} = useFieldArray({control, name: 'presets'});
  const save = handleSubmit(({presets}) =>
    saveBusiness({wastePresets: presets.map(({name, percent}) => ({name, percent: parseDecimal(percent) ?? 0}))}),
  );
  return (
    <Sheet
      title={t('settings.waste.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('common.save')} onPress={save} className="flex-1" />}>
      <Text color="secondary">{t('settings.waste.hint')}</Text>
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row items-start gap-2">
          <FormTextField
            control={control}
            name={`presets.${index}.name`}
            label={t('settings.waste.name', {number: index + 1})}
            isLabelHidden
            placeholder={t('settings.waste.namePlaceholder')}
            className="flex-1"
          />
          <FormTextField
            control={control}
            name={`presets.${index}.percent`}
            label={t('settings.waste.percent', {number: index + 1})}
            isLabelHidden
            suffix="%"
            inputMode="decimal"
            className="w-24"
          />
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={t('settings.waste.remove', {number: index + 1})}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {fields.length < SETTINGS_LIMITS.maxWastePresetCount && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('settings.waste.add')}
          onPress={() => append({name: '', percent: ''})}
        />
      )}
    </Sheet>
  );
}
