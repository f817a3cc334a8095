import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../../services/AppError';
import {isStorageLow} from '../files/diskSpace';
import {getFileSize} from '../files/fileOperations';
import {convertUriToPath} from '../files/fileUri';
import {runPicker} from './runPicker';

const IOS_DISMISSAL_DURATION_MS = 600;

/**
 * The library ignores write errors. On iOS the copy is then missing. Android
 * writes the photo twice, so a full disk leaves copies that are empty or differ
 * in size.
 */
const assertCopyIsComplete = async (uri: string, copyPaths: string[]) => {
  const size = await getFileSize(convertUriToPath(uri));
  const copySizes = await Promise.all(copyPaths.map(getFileSize));
  const isTruncated = copySizes.some(copySize => copySize !== size);
  if (isTruncated || (size === 0 && (await isStorageLow()))) {
    throw new AppError(
      'lowStorage',
      `copies of ${uri} are incomplete, with sizes ${copySizes.join(', ')}`,
    );
  }
};

const openPhotoPicker = () =>
  runPicker(async listCreatedPaths => {
    // Any other mode or quality, or a size limit, re-encodes and drops metadata.
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      assetRepresentationMode: 'current',
      quality: 1,
    });
    if (response.didCancel) {
      return null;
    }
    const uri = response.assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `launchImageLibrary failed with errorCode ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    await assertCopyIsComplete(uri, await listCreatedPaths());
    return {uri, mayHideLocation: Platform.OS === 'android'};
  });

export const pickPhoto = async () => {
  try {
    return await openPhotoPicker();
  } catch (error) {
    // On iOS the library responds while its picker is still closing, and UIKit
    // would refuse to present the sheet that explains the failure.
    if (Platform.OS === 'ios') {
      await new Promise<void>(resolve =>
        setTimeout(resolve, IOS_DISMISSAL_DURATION_MS),
      );
    }
    throw error;
  }
};
