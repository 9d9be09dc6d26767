import {Pressable, View} from 'react-native';
import {Text} from './Text';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({label, hint, value, onChange}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70">
      <View className="shrink grow">
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? 'items-end bg-primary' : 'items-start border-2 border-secondary bg-muted'}`}>
        <View className={`rounded-full ${value ? 'h-6 w-6 bg-on-primary' : 'ml-0.5 h-4 w-4 bg-secondary'}`} />
      </View>
    </Pressable>
  );
}
