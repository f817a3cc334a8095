import {useState} from 'react';
import {ErrorText} from '../../../components/ErrorText';
import type {ErrorCode} from '../../../services/AppError';
import {useAppDispatch} from '../../../store/hooks';
import {shareCleanCopy} from '../../../store/thunks/shareCleanCopy';
import {LinkButton} from '../LinkButton';
import {strings} from '../strings';

interface CleanCopyButtonProps {
  analysisId: string;
}

export const CleanCopyButton = ({analysisId}: CleanCopyButtonProps) => {
  const dispatch = useAppDispatch();
  const [isPreparing, setIsPreparing] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  const shareCopy = async () => {
    setIsPreparing(true);
    setErrorCode(null);
    setErrorCode(await dispatch(shareCleanCopy(analysisId)));
    setIsPreparing(false);
  };

  return (
    <>
      {errorCode && (
        <ErrorText message={strings.privacy.getCleanCopyError(errorCode)} />
      )}
      <LinkButton
        label={
          isPreparing
            ? strings.privacy.preparingCleanCopy
            : strings.privacy.shareCleanCopy
        }
        isDisabled={isPreparing}
        onPress={shareCopy}
      />
    </>
  );
};
