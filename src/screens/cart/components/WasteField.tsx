import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../../components/Chips';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {selectWastePresets} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';

const CUSTOM_VALUE = 'custom';

export function WasteField({value, onChange, error}: {value: string; onChange(value: string): void; error?: string}) {
  const {t} = useTranslation();
  const presets = useAppSelector(selectWastePresets);
  const labelsByPercent = new Map([
    ...presets.map(({name, percent}) => [String(percent), `${name} ${percent}%`] as const),
    ['0', t('cart.waste.none')],
  ]);
  const [isCustom, setIsCustom] = useState(!labelsByPercent.has(value));
  const options = [...labelsByPercent, [CUSTOM_VALUE, t('cart.waste.custom')] as const].map(([percent, label]) => ({
    value: percent,
    label,
  }));

  function chooseOption(option: string): void {
    setIsCustom(option === CUSTOM_VALUE);
    if (option !== CUSTOM_VALUE) {
      onChange(option);
    }
  }

  return (
    <View className="mt-1 gap-1">
      <Text variant="label">{t('cart.waste.title')}</Text>
      <ChipGroup isWrapped options={options} value={isCustom ? CUSTOM_VALUE : value} onChange={chooseOption} />
      {isCustom && (
        <TextField
          isLabelHidden
          label={t('cart.waste.percent')}
          suffix="%"
          value={value}
          onChangeText={onChange}
          error={error}
          inputMode="decimal"
          selectTextOnFocus
          className="w-36"
        />
      )}
    </View>
  );
}
