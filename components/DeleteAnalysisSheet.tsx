import {useState} from 'react';
import {useServices} from '../helpers/services';
import {selectAnalysis} from '../store/history';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {deleteAnalysis} from '../store/thunks/deleteAnalysis';
import {ErrorText} from './ErrorText';
import {Sheet} from './Sheet';
import {commonStrings} from './strings';

interface DeleteAnalysisSheetProps {
  analysisId: string;
  onClose(): void;
}

export const DeleteAnalysisSheet = ({
  analysisId,
  onClose,
}: DeleteAnalysisSheetProps) => {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const source = useAppSelector(
    state => selectAnalysis(state, analysisId)?.source ?? 'unknown',
  );
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  const confirmDeletion = async () => {
    haptics.playTap();
    setStatus('deleting');
    const errorCode = await dispatch(deleteAnalysis(analysisId));
    if (errorCode) {
      setStatus('failed');
    } else {
      onClose();
    }
  };

  return (
    <Sheet
      title={commonStrings.deleteAnalysis.title}
      message={commonStrings.deleteAnalysis[source]}
      onDismiss={onClose}
      buttons={[
        {label: commonStrings.cancel, onPress: onClose},
        {
          label: commonStrings.delete,
          variant: 'destructive',
          isDisabled: status === 'deleting',
          onPress: confirmDeletion,
        },
      ]}>
      {status === 'failed' && (
        <ErrorText message={commonStrings.deleteAnalysis.failed} />
      )}
    </Sheet>
  );
};
