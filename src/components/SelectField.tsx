import {Pressable, View} from 'react-native';
import {useDisclosure} from '../hooks/useDisclosure';
import {Icon} from './Icon';
import {MenuSheet} from './MenuSheet';
import {Text} from './Text';

interface SelectFieldProps<Value> {
  label: string;
  /** Keeps the label for screen readers and the menu's title only. */
  isLabelHidden?: boolean;
  hint?: string;
  options: readonly {value: Value; label: string; hint?: string}[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

/** A form field that opens a menu of its options. */
export function SelectField<Value>({
  label,
  isLabelHidden,
  hint,
  options,
  value,
  onChange,
  className = '',
}: SelectFieldProps<Value>) {
  const menu = useDisclosure();
  const valueLabel = options.find(option => option.value === value)?.label ?? '';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text variant="strong">{label}</Text>}
      <Pressable
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        onPress={menu.open}
        className="min-h-11 flex-row items-center gap-2 rounded-field border border-border bg-card px-3 py-1 active:opacity-70">
        <Text color={value === null ? 'secondary' : 'foreground'} className="flex-1">
          {valueLabel}
        </Text>
        <Icon name="chevron-down" color="secondary" />
      </Pressable>
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {menu.isOpen && (
        <MenuSheet
          title={label}
          onClose={menu.close}
          items={options.map(option => ({
            label: option.label,
            hint: option.hint,
            isSelected: option.value === value,
            onPress: () => onChange(option.value),
          }))}
        />
      )}
    </View>
  );
}
