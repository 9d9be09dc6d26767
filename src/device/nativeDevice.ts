import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import BootSplash from 'react-native-bootsplash';
import LinearGradient from 'react-native-linear-gradient';

import {getDefaultServerUrl} from './buildConfig';
import {calendar} from './calendar';
import {connectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {DateTimePicker} from './DateTimePicker';
import {getDeviceName} from './deviceName';
import type {DeviceServices} from './deviceServices';
import {documentPicker} from './documentPicker';
import {fileStorage} from './fileStorage';
import {imagePicker} from './imagePicker';
import {keyValueStorage} from './keyValueStorage';
import {pdfRenderer} from './pdfRenderer';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {createPushService} from './pushService';
import {Scanner} from './Scanner';
import {secureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';

export const nativeDevice: DeviceServices = {
  defaultServerUrl: getDefaultServerUrl(),
  deviceName: getDeviceName(),
  secureStorage,
  keyValueStorage,
  fileStorage,
  connectivity,
  permissions,
  imagePicker,
  documentPicker,
  pdfRenderer,
  shareSheet,
  calendar,
  pushService: createPushService(),
  crashReporter: createCrashReporter(),
  splashScreen: {hide: () => BootSplash.hide({fade: true})},
  Glyph: MaterialDesignIcons,
  Gradient: LinearGradient,
  Scanner,
  PdfView,
  DateTimePicker,
};
