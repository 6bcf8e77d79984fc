import { Pedometer } from 'expo-sensors';

import type { PermissionSource } from '../services/ports';
import { toPermissionStatus } from './permissionStatus';

export const motionPermission: PermissionSource = {
  getPermissionStatus: async () => {
    if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
    return toPermissionStatus(await Pedometer.getPermissionsAsync());
  },
  requestPermission: async () => {
    if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
    return toPermissionStatus(await Pedometer.requestPermissionsAsync());
  },
};
