import {View} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {useTheme} from '../theme/ThemeProvider';
import {Text} from './Text';

interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm` without a time zone, or empty. */
  value: string;
  onChange(value: string): void;
  placeholder?: string;
  error?: string;
  className?: string;
}

export function DateTimeField({label, error, className = '', ...pickerProps}: DateTimeFieldProps) {
  const {DateTimePicker} = useDevice();
  const {colors, isDark} = useTheme();
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="strong">{label}</Text>
      <View
        className={`min-h-11 justify-center rounded-field border bg-card px-3 ${error ? 'border-danger' : 'border-border'}`}>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          textColor={colors.foreground}
          colorScheme={isDark ? 'dark' : 'light'}
        />
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
