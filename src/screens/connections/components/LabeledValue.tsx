import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';

export function LabeledValue({label, value, action}: {label: string; value: string; action?: ReactNode}) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        <Text selectable>{value}</Text>
      </View>
      {action}
    </View>
  );
}
