import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

// Android's photo picker needs no permission.
const SYSTEM_NAMES: Partial<Record<PermissionName, Permission>> =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, photos: PERMISSIONS.IOS.PHOTO_LIBRARY }
    : { camera: PERMISSIONS.ANDROID.CAMERA };

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'denied',
  unavailable: 'denied',
};

async function statusOf(name: PermissionName, ask: typeof check) {
  const permission = SYSTEM_NAMES[name];
  return permission ? STATUSES[await ask(permission)] : 'granted';
}

export const permissions: Permissions = {
  check: name => statusOf(name, check),
  request: async name =>
    (await statusOf(name, request)) === 'granted' ? 'granted' : 'denied',
  openSettings: () => openSettings('application'),
};
