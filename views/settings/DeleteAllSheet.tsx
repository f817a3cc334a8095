import {useState} from 'react';
import {ErrorText} from '../../components/ErrorText';
import {Sheet} from '../../components/Sheet';
import {commonStrings} from '../../components/strings';
import {useServices} from '../../helpers/services';
import {useToast} from '../../helpers/toast';
import {selectAnalyses, selectUnreadableRecords} from '../../store/history';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteAllHistory} from '../../store/thunks/deleteAllHistory';
import {describePhotoLoss} from './describePhotoLoss';
import {strings} from './strings';

interface DeleteAllSheetProps {
  onClose(): void;
}

export const DeleteAllSheet = ({onClose}: DeleteAllSheetProps) => {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const showToast = useToast();
  const analyses = useAppSelector(selectAnalyses);
  const unreadableCount = useAppSelector(selectUnreadableRecords).length;
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const consequence = strings.deleteAll.describeConsequence(
    analyses.length + unreadableCount,
  );

  const confirmDeletion = async () => {
    haptics.playTap();
    setStatus('deleting');
    const errorCode = await dispatch(deleteAllHistory());
    if (errorCode) {
      setStatus('failed');
      return;
    }
    showToast(strings.deleteAll.done);
    onClose();
  };

  return (
    <Sheet
      title={strings.deleteAll.title}
      message={`${consequence} ${describePhotoLoss(analyses, unreadableCount)}`}
      onDismiss={onClose}
      buttons={[
        {
          label: commonStrings.cancel,
          isDisabled: status === 'deleting',
          onPress: onClose,
        },
        {
          label: strings.deleteAll.confirm,
          variant: 'destructive',
          isDisabled: status === 'deleting',
          onPress: confirmDeletion,
        },
      ]}>
      {status === 'failed' && <ErrorText message={strings.deleteAll.failed} />}
    </Sheet>
  );
};
