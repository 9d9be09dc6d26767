import {yupResolver} from '@hookform/resolvers/yup';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {HEX_COLOR_PATTERN, makeColorReadable} from '../../../../server/src/domain/color';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormFields';
import {Icon} from '../../../components/Icon';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import type {Business} from '../../../services/api.generated';
import {BUSINESS_COLORS} from '../../../theme/businessPalette';
import {COLOR_NAMES, CURRENCIES} from '../choices';
import {brandingSchema, normalizeColor} from '../schemas';
import {useSaveBusiness} from '../useSaveBusiness';

function ColorSwatches({value, onChange}: {value: string; onChange(color: string): void}) {
  const {t} = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="strong">{t('settings.business.color')}</Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {COLOR_NAMES.map(colorName => (
          <Pressable
            key={colorName}
            role="radio"
            aria-label={t(`settings.colors.${colorName}`)}
            aria-checked={BUSINESS_COLORS[colorName] === value}
            onPress={() => onChange(BUSINESS_COLORS[colorName])}
            className="h-11 grow basis-1/6 items-center justify-center rounded-field active:opacity-70"
            style={{backgroundColor: BUSINESS_COLORS[colorName]}}>
            {BUSINESS_COLORS[colorName] === value && <Icon name="check" color="on-primary" />}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function BrandingSheet({business, onClose}: {business: Business; onClose(): void}) {
  const {t} = useTranslation();
  const saveBusiness = useSaveBusiness(business, onClose);
  const {control, handleSubmit, formState} = useForm({
    resolver: yupResolver(brandingSchema),
    defaultValues: {name: business.name, currency: business.currency, color: business.color},
  });
  const {field: colorField} = useController({control, name: 'color'});
  const {field: currencyField} = useController({control, name: 'currency'});
  const save = handleSubmit(values => saveBusiness({...values, color: makeColorReadable(values.color)}));
  const typedColor = normalizeColor(colorField.value);
  const readableColor = HEX_COLOR_PATTERN.test(typedColor) ? makeColorReadable(typedColor) : undefined;
  const isDarkened = readableColor !== undefined && readableColor !== typedColor;
  const currencyOptions = [...new Set([...CURRENCIES, business.currency])].map(value => ({
    value,
    label: t(`settings.currencies.${value}`, {defaultValue: value}),
  }));

  return (
    <Sheet
      title={t('settings.business.edit')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button isLarge label={t('common.save')} onPress={save} className="flex-1" />}>
      <FormTextField control={control} name="name" label={t('auth.businessName')} autoCapitalize="words" />
      <ColorSwatches value={typedColor} onChange={colorField.onChange} />
      <FormTextField
        control={control}
        name="color"
        label={t('settings.business.customColor')}
        hint={
          isDarkened ? t('settings.business.colorDarkened', {color: readableColor}) : t('settings.business.colorHint')
        }
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmit={save}
        trailing={
          <View className="mr-1.5 rounded-badge px-3 py-1.5" style={{backgroundColor: readableColor ?? business.color}}>
            <Text variant="chip" color="on-primary">
              {t('settings.business.colorSample')}
            </Text>
          </View>
        }
      />
      <SelectField
        label={t('settings.business.currency')}
        hint={t('settings.business.currencyHint')}
        options={currencyOptions}
        value={currencyField.value}
        onChange={currencyField.onChange}
      />
    </Sheet>
  );
}
