import {launchSeededStore} from '../../test/seed-storage';
import {selectIsTrackingAvailable, selectSettings} from '../settings';
import {requestTrackingConsent} from './requestTrackingConsent';

const launchWithPermission = status =>
  launchSeededStore({trackingStatus: 'granted'}, ({permissions}) => {
    permissions.statuses.tracking = status;
  });

it.each([
  ['requestable', 'unknown'],
  ['granted', 'granted'],
  ['blocked', 'denied'],
  ['unavailable', 'unknown'],
])('at launch, shows the permission %s as %s', async (status, expected) => {
  const app = await launchWithPermission(status);

  expect(app.selectState(selectSettings).trackingStatus).toBe(expected);
});

it.each([
  ['requestable', true],
  ['granted', true],
  ['blocked', true],
  ['unavailable', false],
])(
  'with the permission %s, sets isTrackingAvailable to %s',
  async (status, expected) => {
    const app = await launchWithPermission(status);

    expect(app.selectState(selectIsTrackingAvailable)).toBe(expected);
  },
);

it.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
])('shows the answer %s as %s', async (answer, expected) => {
  const app = await launchWithPermission('requestable');
  app.services.permissions.promptAnswers.tracking = answer;

  await app.dispatch(requestTrackingConsent());

  expect(app.selectState(selectSettings).trackingStatus).toBe(expected);
});

it.each([
  ['requestable', 0],
  ['granted', 1],
  ['blocked', 1],
  ['unavailable', 0],
])(
  'with the permission %s, opens Settings %i times',
  async (status, expectedCount) => {
    const {dispatch, services} = await launchWithPermission(status);

    await dispatch(requestTrackingConsent());

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);
