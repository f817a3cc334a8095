import type {ButtonProps} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {commonStrings} from '../../components/strings';
import {useServices} from '../../helpers/services';
import type {ErrorCode} from '../../services/AppError';
import {strings} from './strings';

interface ExportFailureSheetProps {
  errorCode: ErrorCode;
  onClose(): void;
}

export const ExportFailureSheet = ({
  errorCode,
  onClose,
}: ExportFailureSheetProps) => {
  const {permissions} = useServices();
  const isDenied = errorCode === 'photosDenied';

  const openSettings = () => {
    onClose();
    permissions.openSettings();
  };

  const buttons: ButtonProps[] = isDenied
    ? [
        {label: commonStrings.notNow, onPress: onClose},
        {
          label: commonStrings.openSettings,
          variant: 'primary',
          onPress: openSettings,
        },
      ]
    : [{label: commonStrings.ok, variant: 'primary', onPress: onClose}];

  return (
    <Sheet
      title={isDenied ? strings.photosDeniedTitle : strings.failedTitle}
      message={strings.errors[errorCode]}
      buttons={buttons}
      onDismiss={onClose}
    />
  );
};
