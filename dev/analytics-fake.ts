import type {
  AnalyticsClient,
  AnalyticsEvent,
} from '../services/AnalyticsClient';

interface RecordedEvent {
  event: AnalyticsEvent;
  props: object;
}

interface AnalyticsFake extends AnalyticsClient {
  /** Every event that the client has received. */
  events: RecordedEvent[];
  /** The events that a flush would have sent. */
  sentEvents: RecordedEvent[];
}

/** An AnalyticsClient that records events in memory. */
export const createAnalyticsFake = (): AnalyticsFake => {
  const events: RecordedEvent[] = [];
  const sentEvents: RecordedEvent[] = [];
  let bufferedEvents: RecordedEvent[] = [];
  return {
    events,
    sentEvents,
    track(event, props) {
      events.push({event, props});
      bufferedEvents.push({event, props});
    },
    async flush() {
      sentEvents.push(...bufferedEvents);
      bufferedEvents = [];
    },
    discardEvents() {
      bufferedEvents = [];
    },
  };
};
