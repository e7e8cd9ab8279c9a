import { Linking, Platform } from 'react-native';

import { deviceBiometrics } from './biometrics';
import { deviceCipher } from './cipher';
import { deviceFiles } from './files';
import { deviceLocation } from './location';
import { deviceNotifications } from './notifications';
import { AndroidDateTimePicker } from './picker/AndroidDateTimePicker';
import { IosDateTimePicker } from './picker/IosDateTimePicker';
import { devicePrint } from './print';
import { deviceSecureStorage } from './secureStorage';
import { deviceShare } from './share';
import type { Adapters } from './types';

export const deviceAdapters: Adapters = {
  secureStorage: deviceSecureStorage,
  cipher: deviceCipher,
  biometrics: deviceBiometrics,
  notifications: deviceNotifications,
  location: deviceLocation,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  print: devicePrint,
  share: deviceShare,
  files: deviceFiles,
  openSystemSettings: () => Linking.openSettings(),
};
