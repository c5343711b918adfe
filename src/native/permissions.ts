import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../services/permissions';

const { IOS, ANDROID } = PERMISSIONS;

/** Each iOS permission needs its handler in the Podfile's `setup_permissions`. */
const SYSTEM_PERMISSIONS: Record<PermissionName, Permission> =
  Platform.OS === 'ios'
    ? { microphone: IOS.MICROPHONE, camera: IOS.CAMERA }
    : { microphone: ANDROID.RECORD_AUDIO, camera: ANDROID.CAMERA };

export const permissions: Permissions = {
  hasPermission: async name =>
    (await check(SYSTEM_PERMISSIONS[name])) === RESULTS.GRANTED,
  requestPermission: async name =>
    (await request(SYSTEM_PERMISSIONS[name])) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
