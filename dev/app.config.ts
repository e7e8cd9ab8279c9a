import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseAppConfig } from '../config/baseAppConfig';

export default {
  ...baseAppConfig,
  platforms: ['ios', 'android', 'web'],
  extra: { apiPort: Number(process.env.API_PORT ?? 8000) },
} satisfies ExpoConfig;
