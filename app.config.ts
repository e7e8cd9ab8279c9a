import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import {
  withAsyncStorageSize,
  withoutRecentsScreenshot,
  withPrimaryAccentColor,
} from './config/androidPlugins';
import { baseAppConfig, getImagePath } from './config/baseAppConfig';
import permissionTexts from './config/permissionTexts.json';
import { parseReleaseApiUrl } from './config/releaseApiUrl';
import { BOOKINGS_CHANNEL_ID } from './constants/notifications';
import { colors } from './constants/tokens';

const APPLICATION_ID = 'app.calendula';

// NativeWind also loads this file for the other entry points, so metro.config.js requires API_URL.
const API_URL = process.env.API_URL;

const config: ExpoConfig = {
  ...baseAppConfig,
  platforms: ['ios', 'android'],
  icon: getImagePath('icon.png'),
  locales: permissionTexts,
  extra: { apiUrl: API_URL && parseReleaseApiUrl(API_URL) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getImagePath('adaptive-icon.png'),
      monochromeImage: getImagePath('monochrome-icon.png'),
      backgroundColor: colors.background,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ...baseAppConfig.plugins,
    'expo-secure-store',
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-splash-screen',
      {
        image: getImagePath('splash-icon.png'),
        imageWidth: 140,
        backgroundColor: colors.background,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: permissionTexts.en.ios.NSFaceIDUsageDescription },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: getImagePath('notification-icon.png'),
        color: colors['primary-strong'],
        defaultChannel: BOOKINGS_CHANNEL_ID,
      },
    ],
  ],
};

export default withPrimaryAccentColor(withoutRecentsScreenshot(withAsyncStorageSize(config)));
