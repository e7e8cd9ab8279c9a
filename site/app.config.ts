import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseAppConfig } from '../config/baseAppConfig';

export default { ...baseAppConfig, platforms: ['web'] } satisfies ExpoConfig;
