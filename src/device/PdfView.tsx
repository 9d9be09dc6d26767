import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';

import type {PdfViewProps} from './deviceServices';

const FIT_WIDTH = 0;

export function PdfView({uri, accessibilityLabel, onError}: PdfViewProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.fill}>
      <Pdf source={{uri}} fitPolicy={FIT_WIDTH} trustAllCerts={false} onError={onError} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, backgroundColor: 'transparent'}});
