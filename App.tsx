import './global.css';
import './src/locales/i18n';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ToastProvider} from './src/components/Toast';
import {DeviceContext} from './src/context/DeviceContext';
import {SessionProvider} from './src/context/SessionContext';
import type {DeviceServices} from './src/device/deviceServices';
import {DeviceSessionBridge} from './src/navigation/DeviceSessionBridge';
import {RootNavigator} from './src/navigation/RootNavigator';
import {CrashScreen} from './src/screens/shared/CrashScreen';
import {ThemeProvider} from './src/theme/ThemeProvider';

const ROOT_STYLE = {flex: 1};

export function App({device}: {device: DeviceServices}) {
  return (
    <DeviceContext.Provider value={device}>
      <GestureHandlerRootView style={ROOT_STYLE}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ToastProvider>
                <SessionProvider>
                  <DeviceSessionBridge />
                  <ErrorBoundary onError={device.crashReporter.recordError} Fallback={CrashScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </SessionProvider>
              </ToastProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext.Provider>
  );
}
