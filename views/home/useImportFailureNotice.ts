import noop from 'lodash/noop';
import type {SheetProps} from '../../components/Sheet';
import {commonStrings} from '../../components/strings';
import {useNavigator} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectImportFailure} from '../../store/imports';
import {dismissImportFailure} from '../../store/thunks/dismissImportFailure';
import {retryImport} from '../../store/thunks/retryImport';
import {strings} from './strings';

export const useImportFailureNotice = (): SheetProps | null => {
  const dispatch = useAppDispatch();
  const {permissions} = useServices();
  const {openScreen} = useNavigator();
  const failure = useAppSelector(selectImportFailure);
  if (!failure) {
    return null;
  }

  const {title, message} = strings.getImportError(failure.errorCode);
  const dismissNotice = () => dispatch(dismissImportFailure());
  const openSystemSettings = () => {
    dismissNotice();
    permissions.openSettings();
  };
  const restartImport = () => {
    const analysisId = dispatch(retryImport())?.analysisId;
    if (analysisId) {
      openScreen({name: 'Analyzing', props: {analysisId}});
    }
  };

  if (failure.canRetry) {
    return {
      title,
      message: `${strings.unsavedCapture} ${message}`,
      // Dismissing discards the only copy of the photo, so it takes the button.
      onDismiss: noop,
      buttons: [
        {label: strings.discardPhoto, onPress: dismissNotice},
        {
          label: commonStrings.tryAgain,
          variant: 'primary',
          onPress: restartImport,
        },
      ],
    };
  }
  return {
    title,
    message,
    onDismiss: dismissNotice,
    buttons:
      failure.errorCode === 'photosDenied'
        ? [
            {label: commonStrings.notNow, onPress: dismissNotice},
            {
              label: commonStrings.openSettings,
              variant: 'primary',
              onPress: openSystemSettings,
            },
          ]
        : [
            {
              label: commonStrings.ok,
              variant: 'primary',
              onPress: dismissNotice,
            },
          ],
  };
};
