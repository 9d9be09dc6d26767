import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sumDecimals} from '../../server/src/domain/decimal';
import {parseDecimal} from '../utils/validation';
import {IconButton} from './Button';
import {TextField} from './TextField';

interface StepperProps {
  label: string;
  suffix: string;
  value: string;
  onChange(value: string): void;
  error?: string;
}

/** A positive number that can be typed or changed by one. */
export function Stepper({label, suffix, value, onChange, error}: StepperProps) {
  const {t} = useTranslation();
  const number = parseDecimal(value) ?? 0;
  const addStep = (step: number) => onChange(String(sumDecimals([number, step])));
  return (
    <View className="flex-row gap-2">
      <IconButton icon="minus" label={t('common.decrease')} isDisabled={number <= 1} onPress={() => addStep(-1)} />
      <TextField
        isLabelHidden
        label={label}
        suffix={suffix}
        value={value}
        onChangeText={onChange}
        error={error}
        placeholder="0"
        inputMode="decimal"
        selectTextOnFocus
        onSubmit={() => undefined}
        className="flex-1"
      />
      <IconButton icon="plus" label={t('common.increase')} onPress={() => addStep(1)} />
    </View>
  );
}
