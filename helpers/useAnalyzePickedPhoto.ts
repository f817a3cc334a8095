import type {Route} from '../services/Navigator';
import {useAppDispatch} from '../store/hooks';
import {importPhoto} from '../store/thunks/importPhoto';
import {pickPhoto} from '../store/thunks/pickPhoto';

/** Returns a function that opens picker, imports the photo and navigates to Analyzing. */
export const useAnalyzePickedPhoto = (
  picker: 'library' | 'files',
  navigate: (route: Route) => Promise<void>,
): (() => Promise<void>) => {
  const dispatch = useAppDispatch();
  return async () => {
    const photo = await dispatch(pickPhoto(picker));
    if (photo) {
      const {analysisId} = dispatch(importPhoto(photo, 'library'));
      await navigate({name: 'Analyzing', props: {analysisId}});
    }
  };
};
