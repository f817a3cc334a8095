import {NativeTrackingId} from '@stillscope/tracking-id';
import {NIL as ZERO_UUID} from 'uuid';
import type {TrackingIdProvider} from '../services/Services';

export const trackingIdProvider: TrackingIdProvider = {
  getTrackingId: async () => {
    const trackingId = (await NativeTrackingId?.getTrackingId()) ?? null;
    // iOS returns zeros when it withholds the identifier.
    return trackingId === ZERO_UUID ? null : trackingId;
  },
};
