import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';
import {AppError} from '../../services/AppError';
import {runWrite} from '../files/diskSpace';
import {getNativeErrorCode} from '../nativeError';

// From this API level, MediaStore accepts a new photo without any permission.
const SCOPED_STORAGE_API_LEVEL = 29;
// On iOS, saveAsset requests add-only access itself.
const IOS_REFUSAL_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];
// saveAsset reads the new photo's MediaStore row. Both are granted by one prompt.
const LEGACY_STORAGE_PERMISSIONS = [
  PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
];

const requestLegacyStorageAccess = async () => {
  for (const permission of LEGACY_STORAGE_PERMISSIONS) {
    const status = await request(permission);
    if (status !== 'granted') {
      throw new AppError(
        'photosDenied',
        `${permission} must be granted, got ${status}`,
      );
    }
  }
};

const saveAsset = async (uri: string) => {
  try {
    // The album option would need read access to the whole library on iOS.
    await CameraRoll.saveAsset(uri, {type: 'photo'});
  } catch (error) {
    const code = getNativeErrorCode(error);
    if (IOS_REFUSAL_CODES.includes(code)) {
      throw new AppError('photosDenied', `saveAsset failed with code ${code}`);
    }
    throw error;
  }
};

export const savePhoto = (uri: string) =>
  runWrite(async () => {
    if (
      Platform.OS === 'android' &&
      Platform.Version < SCOPED_STORAGE_API_LEVEL
    ) {
      await requestLegacyStorageAccess();
    }
    await saveAsset(uri);
  }, 'saveToPhotosFailed');
