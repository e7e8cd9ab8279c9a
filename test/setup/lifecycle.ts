import 'moment-timezone';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { appResources } from '@/translation/appResources';
import { initializeI18n } from '@/translation/initializeI18n';

beforeEach(async () => {
  initializeI18n('en', appResources);
  await AsyncStorage.clear();
});
