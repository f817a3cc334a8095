import {AppError, getErrorCode} from '../../services/AppError';
import type {PickedPhoto} from '../../services/PhotoLibrary';
import type {Services} from '../../services/Services';
import {addImportFailure, selectIsPickerOpen, setPickerOpen} from '../imports';
import type {AppThunk} from '../types';

const pickFromLibrary = async ({permissions, photoLibrary}: Services) => {
  if ((await permissions.getStatus('photoLibrary')) === 'blocked') {
    throw new AppError('photosDenied', 'The photoLibrary status is blocked');
  }
  return photoLibrary.pickPhoto();
};

/** Resolves to null if the user cancels, the picker fails or one is already open. */
export const pickPhoto =
  (picker: 'library' | 'files'): AppThunk<Promise<PickedPhoto | null>> =>
  async (dispatch, getState, {recovery, services}) => {
    if (selectIsPickerOpen(getState())) {
      return null;
    }
    dispatch(setPickerOpen(true));
    try {
      // Recovery empties the directories that the pickers write to.
      await recovery;
      return picker === 'library'
        ? await pickFromLibrary(services)
        : await services.photoLibrary.pickOriginalFile();
    } catch (error) {
      const errorCode = getErrorCode(error, 'pickerFailed');
      dispatch(addImportFailure({errorCode}));
      return null;
    } finally {
      dispatch(setPickerOpen(false));
    }
  };
