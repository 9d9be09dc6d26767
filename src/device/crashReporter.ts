import type * as Crashlytics from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';

import type {CrashReporter} from './deviceServices';

const DISABLED_REPORTER: CrashReporter = {recordError() {}, setUserId() {}};

/** Firebase is linked only into builds that have its credentials file: see react-native.config.js. */
export function createCrashReporter(): CrashReporter {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return DISABLED_REPORTER;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluating the package needs its native module.
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  return {
    recordError(error) {
      // A thrown value that is not an Error could hold customer data, so only its type is reported.
      firebase.recordError(crashlytics, error instanceof Error ? error : new Error(`Thrown ${typeof error} value`));
    },
    setUserId(userId) {
      void firebase.setUserId(crashlytics, userId ?? '');
    },
  };
}
