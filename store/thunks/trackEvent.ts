import type {
  AnalyticsEvent,
  AnalyticsEventProps,
} from '../../services/AnalyticsClient';
import {selectSettings} from '../settings';
import type {AppThunk} from '../types';

/** Hands an event to the client if the user consents. Never rejects. */
export const trackEvent =
  <Event extends AnalyticsEvent>(
    event: Event,
    props: AnalyticsEventProps[Event],
  ): AppThunk =>
  async (_dispatch, getState, {services}) => {
    const {analyticsClient, permissions, trackingIdProvider} = services;
    // Consent is checked after each await, during which it can be withdrawn.
    const hasConsent = () => selectSettings(getState()).analyticsEnabled;
    if (!hasConsent()) {
      return;
    }
    try {
      const trackingPermission = await permissions.getStatus('tracking');
      const trackingId =
        trackingPermission === 'granted' && hasConsent()
          ? await trackingIdProvider.getTrackingId()
          : null;
      if (hasConsent()) {
        const {anonymousId} = selectSettings(getState());
        analyticsClient.track(event, {...props, anonymousId, trackingId});
      }
    } catch {
      // Statistics never interrupt the user, so the event is dropped.
    }
  };
