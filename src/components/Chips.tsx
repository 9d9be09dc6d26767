import {Pressable, ScrollView, View} from 'react-native';
import {Text} from './Text';

export function Chip({label, isSelected, onPress}: {label: string; isSelected: boolean; onPress(): void}) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70">
      <View
        className={`rounded-full border px-3.5 py-2 ${isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card'}`}>
        <Text variant="chip" color={isSelected ? 'background' : 'foreground'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Wraps onto further lines instead of scrolling sideways. */
  isWrapped?: boolean;
}

export function ChipGroup<Value>({options, value, onChange, isWrapped}: ChipGroupProps<Value>) {
  const group = (
    <View role="radiogroup" className={`flex-row gap-x-2 ${isWrapped ? 'flex-wrap' : ''}`}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isWrapped ? (
    group
  ) : (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {group}
      </ScrollView>
    </View>
  );
}
