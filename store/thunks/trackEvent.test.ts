import {changeAppState} from '../../test/app-state';
import {
  launchStore,
  rejectCalls,
  waitForCondition,
} from '../../test/launch-store';
import {launchSeededStore} from '../../test/seed-storage';
import {setAnalyticsEnabled} from './setAnalyticsEnabled';
import {trackEvent} from './trackEvent';

const trackFilter = app =>
  app.dispatch(trackEvent('filterApplied', {filterId: 'mono'}));

afterEach(() => changeAppState('active'));

it('tracks no event and reads no identifier by default', async () => {
  const {analyzePhoto, services} = await launchStore();
  services.permissions.statuses.tracking = 'granted';

  await analyzePhoto();

  expect(services.analyticsClient.events).toEqual([]);
  expect(services.trackingIdProvider.getTrackingId).not.toHaveBeenCalled();
});

it('does not flush in the background while statistics are off', async () => {
  const {services} = await launchStore();
  const flush = jest.spyOn(services.analyticsClient, 'flush');

  changeAppState('background');

  expect(flush).not.toHaveBeenCalled();
});

describe('with statistics on and tracking granted at launch', () => {
  let app;
  let services;
  beforeEach(async () => {
    app = await launchSeededStore({analyticsEnabled: true}, ({permissions}) => {
      permissions.statuses.tracking = 'granted';
    });
    services = app.services;
  });

  it('describes an analysis with counts, enums and both identifiers', async () => {
    await app.analyzePhoto();

    await waitForCondition(() => services.analyticsClient.events.length > 0);
    expect(services.analyticsClient.events).toEqual([
      {
        event: 'analysisFinished',
        props: {
          source: 'library',
          format: 'JPEG',
          durationMs: expect.any(Number),
          failedStepCount: 0,
          anonymousId: 'anonymous-id',
          trackingId: 'tracking-id',
        },
      },
    ]);
  });

  it.each(['requestable', 'blocked', 'unavailable'])(
    'reads no identifier once tracking is %s',
    async status => {
      services.permissions.statuses.tracking = status;

      await trackFilter(app);

      expect(services.analyticsClient.events[0].props.trackingId).toBeNull();
      expect(services.trackingIdProvider.getTrackingId).not.toHaveBeenCalled();
    },
  );

  it('sends the buffered events when the app enters the background', async () => {
    await trackFilter(app);

    changeAppState('background');

    expect(services.analyticsClient.sentEvents).toHaveLength(1);
  });

  it('drops the buffered events when consent is withdrawn', async () => {
    await trackFilter(app);

    await app.dispatch(setAnalyticsEnabled(false));

    await services.analyticsClient.flush();
    expect(services.analyticsClient.sentEvents).toEqual([]);
  });

  it('drops an event whose consent is withdrawn while it is prepared', async () => {
    await Promise.all([
      trackFilter(app),
      app.dispatch(setAnalyticsEnabled(false)),
    ]);

    expect(services.analyticsClient.events).toEqual([]);
    expect(services.trackingIdProvider.getTrackingId).not.toHaveBeenCalled();
  });

  it('drops the event if the identifier cannot be read', async () => {
    rejectCalls(services.trackingIdProvider, 'getTrackingId');

    await trackFilter(app);

    expect(services.analyticsClient.events).toEqual([]);
  });

  it('finishes an analysis while the identifier read hangs', async () => {
    services.trackingIdProvider.getTrackingId = () => new Promise(() => {});

    const id = await app.analyzePhoto();

    expect(app.getAnalysis(id).status).toBe('complete');
  });
});
