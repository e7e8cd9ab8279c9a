import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { colors } from '../constants/tokens';

export function getImagePath(fileName: string): string {
  return path.join(__dirname, '../assets/images', fileName);
}

/** What the phone, development and site entry points have in common. */
export const baseAppConfig = {
  name: 'Calendula',
  slug: 'calendula',
  version: '1.0.0',
  scheme: 'calendula',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.background,
  primaryColor: colors['primary-strong'],
  web: { output: 'single', favicon: getImagePath('favicon.png'), themeColor: colors.background },
  plugins: [['expo-router', { sitemap: false }]],
} satisfies ExpoConfig;
