import {useEffect} from 'react';
import {LinkRow} from '../../components/forms/LinkRow';
import {RowGroup} from '../../components/forms/RowGroup';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {useIsAppInForeground} from '../../helpers/useIsAppInForeground';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsTrackingAvailable, selectSettings} from '../../store/settings';
import {refreshTrackingStatus} from '../../store/thunks/refreshTrackingStatus';
import {requestTrackingConsent} from '../../store/thunks/requestTrackingConsent';
import {setAnalyticsEnabled} from '../../store/thunks/setAnalyticsEnabled';
import {strings} from './strings';

export const PrivacySection = () => {
  const dispatch = useAppDispatch();
  const {analyticsEnabled, trackingStatus} = useAppSelector(selectSettings);
  const isTrackingAvailable = useAppSelector(selectIsTrackingAvailable);
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    if (isInForeground) {
      dispatch(refreshTrackingStatus());
    }
  }, [dispatch, isInForeground]);

  return (
    <RowGroup title={strings.privacySection}>
      <SwitchRow
        label={strings.statistics}
        description={
          trackingStatus === 'granted'
            ? strings.trackedStatisticsDescription
            : strings.statisticsDescription
        }
        value={analyticsEnabled}
        onChange={isEnabled => dispatch(setAnalyticsEnabled(isEnabled))}
      />
      {isTrackingAvailable && (
        <LinkRow
          label={strings.tracking}
          value={strings.trackingStatuses[trackingStatus]}
          onPress={() => dispatch(requestTrackingConsent())}
        />
      )}
    </RowGroup>
  );
};
