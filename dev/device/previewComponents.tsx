/// <reference lib="dom" />
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {StyleSheet, Text, TextInput, View} from 'react-native';

import type {
  DateTimePickerProps,
  GlyphProps,
  GradientProps,
  PdfViewProps,
  ScannerProps,
} from '../../src/device/deviceServices';

export function PreviewGlyph({name, size, color}: GlyphProps) {
  return (
    <Text aria-hidden style={[styles.glyph, {fontSize: size, lineHeight: size, width: size, color}]}>
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

export function PreviewGradient(props: GradientProps) {
  const {colors, start = {x: 0.5, y: 0}, end = {x: 0.5, y: 1}, locations, style, children} = props;
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) => `${color} ${(locations?.[index] ?? index / (colors.length - 1)) * 100}%`);
  const background = `linear-gradient(${angleRadians}rad, ${stops.join(', ')})`;
  return (
    <View style={style}>
      <div style={{position: 'absolute', inset: 0, zIndex: -1, borderRadius: 'inherit', background}} />
      {children}
    </View>
  );
}

export function PreviewScanner({onScan}: ScannerProps) {
  return (
    <View style={styles.scanner}>
      <TextInput
        accessibilityLabel="Scanned code"
        placeholder="Type a code and press Enter"
        autoFocus
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.scannerInput}
      />
    </View>
  );
}

export function PreviewPdfView({uri, accessibilityLabel}: PdfViewProps) {
  return <iframe title={accessibilityLabel} src={uri} style={{flex: 1, border: 0, background: 'white'}} />;
}

export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const {mode, value, onChange, accessibilityLabel, textColor, colorScheme} = props;
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={{
        minHeight: 44,
        padding: 0,
        border: 0,
        background: 'none',
        font: '16px Inter-Medium',
        color: textColor,
        colorScheme,
      }}
    />
  );
}

const styles = StyleSheet.create({
  glyph: {fontFamily: 'MaterialDesignIcons', userSelect: 'none'},
  scanner: {flex: 1, justifyContent: 'center', padding: 24, backgroundColor: 'black'},
  scannerInput: {padding: 12, borderRadius: 8, fontFamily: 'Inter-Medium', fontSize: 16, backgroundColor: 'white'},
});
