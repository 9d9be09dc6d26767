import {StyleSheet} from 'react-native';
import {Camera, CameraType} from 'react-native-camera-kit';

import type {ScannerProps} from './deviceServices';

const SCAN_INTERVAL_MS = 1500;

export function Scanner({onScan}: ScannerProps) {
  return (
    <Camera
      cameraType={CameraType.Back}
      scanBarcode
      scanThrottleDelay={SCAN_INTERVAL_MS}
      resizeMode="cover"
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({camera: {flex: 1}});
