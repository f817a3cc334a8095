import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';
import {AppError} from '../../services/AppError';
import {getNativeErrorCode} from '../nativeError';
import {runPicker} from './runPicker';

const COPY_FILE_NAME = 'photo';
const EMPTY_SOURCE_MESSAGE = 'No data was copied to the destination file';

/** Resolves to true if the system will leave the GPS tags of an opened file intact. */
const requestLocationAccess = async () => {
  if (Platform.OS === 'ios') {
    return true;
  }
  const status = await request(PERMISSIONS.ANDROID.ACCESS_MEDIA_LOCATION);
  // API 28 has neither this permission nor the redaction.
  return status === 'granted' || status === 'unavailable';
};

const pickDocumentUri = async () => {
  try {
    // On Android, `import` is ACTION_GET_CONTENT, which can open the photo
    // picker. On iOS, keepLocalCopy moves its source, so that must be a copy.
    const [document] = await (Platform.OS === 'android'
      ? pick({mode: 'open', type: types.images})
      : pick({mode: 'import', type: types.images}));
    return document.uri;
  } catch (error) {
    if (getNativeErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const copyDocument = async (uri: string) => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return copy.localUri;
  }
  if (copy.copyError === EMPTY_SOURCE_MESSAGE) {
    throw new AppError('emptyFile', `${uri} has 0 bytes`);
  }
  throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
};

export const pickOriginalFile = () =>
  runPicker(async () => {
    const hasLocationAccess = await requestLocationAccess();
    const documentUri = await pickDocumentUri();
    if (documentUri === null) {
      return null;
    }
    return {
      uri: await copyDocument(documentUri),
      mayHideLocation: !hasLocationAccess,
    };
  });
