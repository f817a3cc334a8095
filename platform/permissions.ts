import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/Permissions';

const getSystemPermissions = (): Partial<Record<PermissionName, Permission>> =>
  Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        photoLibrary: PERMISSIONS.IOS.PHOTO_LIBRARY,
        tracking: PERMISSIONS.IOS.APP_TRACKING_TRANSPARENCY,
      }
    : {camera: PERMISSIONS.ANDROID.CAMERA};

const queryStatus = async (
  name: PermissionName,
  queryLibrary: (permission: Permission) => Promise<LibraryStatus>,
): Promise<PermissionStatus> => {
  const permission = getSystemPermissions()[name];
  if (!permission) {
    return 'unavailable';
  }
  const status = await queryLibrary(permission);
  if (status === 'denied') {
    return 'requestable';
  }
  // The library reports a restriction, such as Screen Time, as unavailable. A
  // restricted photo library is not blocked, because the picker needs no access.
  if (status === 'unavailable' && name !== 'photoLibrary') {
    return 'blocked';
  }
  return status;
};

export const permissions: Permissions = {
  getStatus: name => queryStatus(name, check),
  requestAccess: name => queryStatus(name, request),
  openSettings: () => openSettings('application'),
};
