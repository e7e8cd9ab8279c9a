import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { toPermissionState } from './permissionState';
import type { PermissionAdapter } from './types';

export const deviceLocation: PermissionAdapter = {
  getPermission: async () => toPermissionState(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionState(await requestForegroundPermissionsAsync()),
};
