import NativePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {format, parse} from 'date-fns';
import {Platform, Pressable, StyleSheet, Text} from 'react-native';

import type {DateTimePickerProps} from './deviceServices';

const VALUE_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
const DISPLAY_FORMATS = {date: 'EEE, MMM d, yyyy', time: 'h:mm a'};

export function DateTimePicker(props: DateTimePickerProps) {
  const {mode, value, onChange, accessibilityLabel, placeholder, textColor, colorScheme} = props;
  const date = value ? parse(value, VALUE_FORMATS[mode], new Date()) : new Date();
  const text = value ? format(date, DISPLAY_FORMATS[mode]) : placeholder;

  function handleValueChange(_event: unknown, selectedDate: Date) {
    onChange(format(selectedDate, VALUE_FORMATS[mode]));
  }

  function handlePress() {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({mode, value: date, onValueChange: handleValueChange});
    } else {
      // The iOS control has no empty state, so the first tap sets the current date or time.
      onChange(format(date, VALUE_FORMATS[mode]));
    }
  }

  if (Platform.OS === 'ios' && value) {
    return (
      <NativePicker
        mode={mode}
        display="compact"
        value={date}
        onValueChange={handleValueChange}
        themeVariant={colorScheme}
        accessibilityLabel={accessibilityLabel}
        style={styles.iosPicker}
      />
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{text}}
      onPress={handlePress}
      style={styles.button}>
      <Text style={[styles.text, {color: textColor}]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  iosPicker: {alignSelf: 'flex-start'},
  button: {minHeight: 44, justifyContent: 'center'},
  text: {fontFamily: 'Inter-Medium', fontSize: 16},
});
