import type {
  AnalyticsClient,
  AnalyticsEvent,
} from '../services/AnalyticsClient';

const MAX_BUFFERED_EVENT_COUNT = 100;
const DEFAULT_TIMEOUT_MS = 5000;

interface BufferedEvent {
  event: AnalyticsEvent;
  props: object;
}

/** Posts batches to url as JSON. If url is null, nothing is sent. */
export const createAnalyticsClient = (
  url: string | null,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): AnalyticsClient => {
  let events: BufferedEvent[] = [];
  const activeRequests = new Set<AbortController>();

  return {
    track: (event, props) => {
      events = [...events, {event, props}].slice(-MAX_BUFFERED_EVENT_COUNT);
    },
    flush: async () => {
      const batch = events;
      events = [];
      if (!url || batch.length === 0) {
        return;
      }
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(), timeoutMs);
      activeRequests.add(request);
      try {
        await fetch(url, {
          method: 'POST',
          headers: {'Content-Type': 'application/json'},
          body: JSON.stringify({events: batch}),
          // A cookie would be an identifier that the user never consented to.
          credentials: 'omit',
          signal: request.signal,
        });
      } catch {
        // The batch is dropped: statistics are never retried or stored.
      } finally {
        clearTimeout(timer);
        activeRequests.delete(request);
      }
    },
    discardEvents: () => {
      events = [];
      activeRequests.forEach(request => request.abort());
    },
  };
};
