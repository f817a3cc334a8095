import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';
import {createAnalyticsClient} from './analyticsClient';

const IDENTITY = {anonymousId: 'anonymous-1', trackingId: null};
const ONE_HOUR_MS = 3_600_000;

let server;
let url;
let requests;
/** Null leaves requests unanswered. */
let responseStatus;

// The default timeout could abort a request on a slow machine.
const createClient = () => createAnalyticsClient(url, ONE_HOUR_MS);

const trackFilter = (client, filterId = 'mono') =>
  client.track('filterApplied', {filterId, ...IDENTITY});

const getSentFilterIds = () =>
  requests.map(({body}) => body.events.map(({props}) => props.filterId));

const stopServer = () => {
  server.closeAllConnections();
  return new Promise(resolve => server.close(resolve));
};

beforeEach(async () => {
  requests = [];
  responseStatus = 204;
  server = http.createServer(async (request, response) => {
    if (responseStatus === null) {
      return;
    }
    requests.push({
      method: request.method,
      contentType: request.headers['content-type'],
      body: await json(request),
    });
    response.writeHead(responseStatus).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}/events`;
});

afterEach(async () => {
  jest.restoreAllMocks();
  await stopServer();
});

it('posts the buffered events as one JSON batch', async () => {
  const client = createClient();
  trackFilter(client);
  client.track('importRefused', {errorCode: 'emptyFile', ...IDENTITY});

  await client.flush();

  expect(requests).toEqual([
    {
      method: 'POST',
      contentType: 'application/json',
      body: {
        events: [
          {event: 'filterApplied', props: {filterId: 'mono', ...IDENTITY}},
          {
            event: 'importRefused',
            props: {errorCode: 'emptyFile', ...IDENTITY},
          },
        ],
      },
    },
  ]);
});

it('makes no request without events', async () => {
  await createClient().flush();

  expect(requests).toEqual([]);
});

it('makes no request without a URL', async () => {
  const fetch = jest.spyOn(global, 'fetch');
  const client = createAnalyticsClient(null);
  trackFilter(client);

  await client.flush();

  expect(fetch).not.toHaveBeenCalled();
});

it.each([204, 403, 500])(
  'does not resend a batch answered with %i',
  async status => {
    responseStatus = status;
    const client = createClient();
    trackFilter(client, 'mono');
    await client.flush();
    trackFilter(client, 'sepia');

    await client.flush();

    expect(getSentFilterIds()).toEqual([['mono'], ['sepia']]);
  },
);

it('resolves after the timeout if the server never answers', async () => {
  responseStatus = null;
  const client = createAnalyticsClient(url, 50);
  trackFilter(client);

  await expect(client.flush()).resolves.toBeUndefined();
});

it('resolves if the port is closed', async () => {
  await stopServer();
  const client = createClient();
  trackFilter(client);

  await expect(client.flush()).resolves.toBeUndefined();
});

it('keeps only the newest 100 events', async () => {
  const client = createClient();
  const newestIds = Array(100).fill('sepia');
  ['mono', ...newestIds].forEach(filterId => trackFilter(client, filterId));

  await client.flush();

  expect(getSentFilterIds()).toEqual([newestIds]);
});

it('does not send discarded events', async () => {
  const client = createClient();
  trackFilter(client);
  client.discardEvents();

  await client.flush();

  expect(requests).toEqual([]);
});

it('aborts a request in progress when events are discarded', async () => {
  responseStatus = null;
  const client = createClient();
  trackFilter(client);
  const completion = client.flush();
  await once(server, 'request');

  client.discardEvents();

  await expect(completion).resolves.toBeUndefined();
});
