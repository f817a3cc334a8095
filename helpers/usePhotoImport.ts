import type {Route} from '../services/Navigator';
import {useAppStore} from '../store/hooks';
import {selectImportFailure} from '../store/imports';
import {importPhoto, type StartedImport} from '../store/thunks/importPhoto';
import {pickPhoto} from '../store/thunks/pickPhoto';
import {useNavigator} from './navigation';

const getAnalyzingRoute = ({analysisId}: StartedImport): Route => ({
  name: 'Analyzing',
  props: {analysisId},
});

/** Starts imports and shows Analyzing: above Home, or in place of any other screen. */
export const usePhotoImport = ({isHome = false} = {}) => {
  const {dispatch, getState} = useAppStore();
  const navigator = useNavigator();
  const showScreen = isHome ? navigator.openScreen : navigator.replaceScreen;

  const importFromPicker = async (picker: 'library' | 'files') => {
    const photo = await dispatch(pickPhoto(picker));
    if (photo) {
      // Android can deliver the photo before it reports the screen visible again.
      showScreen(getAnalyzingRoute(dispatch(importPhoto(photo, 'library'))));
    } else if (!isHome && selectImportFailure(getState())) {
      // Home explains the failure.
      navigator.closeScreen();
    }
  };

  const importCapture = (uri: string) => {
    const startedImport = dispatch(
      importPhoto({uri, mayHideLocation: false}, 'camera'),
    );
    // A capture can end after the screen has closed. Home then lists its analysis.
    if (navigator.isVisible()) {
      showScreen(getAnalyzingRoute(startedImport));
    }
  };

  return {
    importCapture,
    importFromLibrary: () => importFromPicker('library'),
    importFromFiles: () => importFromPicker('files'),
  };
};
