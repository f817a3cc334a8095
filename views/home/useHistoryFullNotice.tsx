import {AppText} from '../../components/AppText';
import type {SheetProps} from '../../components/Sheet';
import {commonStrings} from '../../components/strings';
import {useNavigator} from '../../helpers/navigation';
import {
  selectAnalysesBeyondLimit,
  selectIsEvictionPending,
} from '../../store/history';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {confirmEviction} from '../../store/thunks/confirmEviction';
import {postponeEviction} from '../../store/thunks/postponeEviction';
import {strings} from './strings';

export const useHistoryFullNotice = (): SheetProps | null => {
  const dispatch = useAppDispatch();
  const {openScreen} = useNavigator();
  const isPending = useAppSelector(selectIsEvictionPending);
  const {historyLimit} = useAppSelector(selectSettings);
  const oldestAnalyses = useAppSelector(state =>
    selectAnalysesBeyondLimit(state, historyLimit),
  );
  if (!isPending) {
    return null;
  }

  const cameraPhotoCount = oldestAnalyses.filter(
    ({source}) => source === 'camera',
  ).length;
  const openSettings = () => {
    dispatch(postponeEviction());
    openScreen({name: 'Settings'});
  };

  return {
    title: strings.historyFull.title,
    message: strings.historyFull.formatMessage(
      historyLimit,
      oldestAnalyses.length,
    ),
    children: cameraPhotoCount > 0 && (
      <AppText color="warning">
        {commonStrings.describeCameraPhotos(cameraPhotoCount)}
      </AppText>
    ),
    onDismiss: () => dispatch(postponeEviction()),
    buttons: [
      {label: strings.historyFull.raiseLimit, onPress: openSettings},
      {
        label: strings.historyFull.removeOldest,
        variant: 'destructive',
        onPress: () => dispatch(confirmEviction()),
      },
    ],
  };
};
