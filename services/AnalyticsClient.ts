import type {ImageFormat} from '../analysis/metadata/types';
import type {PhotoSource} from '../analysis/types';
import type {FilterId} from '../filters/types';
import type {ErrorCode} from './AppError';
import type {OutputFormat} from './ImageRenderer';

/** Counts, durations and enums only, so that no photo content fits an event. */
export interface AnalyticsEventProps {
  analysisFinished: {
    source: PhotoSource;
    format: ImageFormat;
    durationMs: number;
    failedStepCount: number;
  };
  importRefused: {errorCode: ErrorCode};
  filterApplied: {filterId: FilterId};
  exportFinished: {
    destination: 'share' | 'photos';
    imageFormat: OutputFormat;
    durationMs: number;
  };
}

export type AnalyticsEvent = keyof AnalyticsEventProps;

export interface AnalyticsIdentity {
  anonymousId: string;
  /** Null without system tracking consent. */
  trackingId: string | null;
}

export interface AnalyticsClient {
  /** Buffers the event in memory. */
  track<Event extends AnalyticsEvent>(
    event: Event,
    props: AnalyticsEventProps[Event] & AnalyticsIdentity,
  ): void;
  /** Sends the buffered events. Never rejects: a failure drops them. */
  flush(): Promise<void>;
  discardEvents(): void;
}
