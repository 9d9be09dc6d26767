import {memo} from 'react';
import {View} from 'react-native';
import {Text, type TextProps} from './Text';

/** A label on the left and a figure on the right. */
export const FigureRow = memo(function FigureRow({
  label,
  value,
  variant = 'body',
}: {
  label: string;
  value: string;
  variant?: TextProps['variant'];
}) {
  const isEmphasized = variant !== 'body';
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text
        variant={isEmphasized ? 'heading' : 'body'}
        color={isEmphasized ? 'foreground' : 'secondary'}
        className="shrink">
        {label}
      </Text>
      <Text variant={variant} isTabular>
        {value}
      </Text>
    </View>
  );
});
