import {launchChromium} from './launchChromium.mjs';
import {startServer} from './startServer.mjs';

const BUILD_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;
const PHONE_VIEWPORT = {width: 390, height: 844};

/** Returns a list that collects each error, and each request to another origin. */
const collectPageErrors = (context, serverUrl) => {
  const pageErrors = [];
  context.on('weberror', webError => pageErrors.push(webError.error().stack));
  context.on('console', message => {
    if (message.type() === 'error') {
      pageErrors.push(`${message.text()} (${message.location().url})`);
    }
  });
  context.on('request', request => {
    if (new URL(request.url()).origin !== new URL(serverUrl).origin) {
      pageErrors.push(`Request to ${request.url()}`);
    }
  });
  return pageErrors;
};

/** Rejects with the compiler's message if the page's bundle fails to build. */
const waitForBundle = page => page.evaluate(() => window.bundlePromise);

/** Starts the server and Chromium. The caller calls stop(). */
export const startPreview = async () => {
  const browser = await launchChromium();
  const server = await startServer();

  /** Opens a page with empty storage. page.close() discards it. */
  const openApp = async ({
    theme = 'dark',
    viewport = PHONE_VIEWPORT,
    deviceScaleFactor = 2,
    standIns = {},
    pagePath = 'app.html',
    ...pageOptions
  } = {}) => {
    const page = await browser.newPage({
      colorScheme: theme,
      viewport,
      deviceScaleFactor,
      permissions: ['camera', 'clipboard-read', 'clipboard-write'],
      ...pageOptions,
    });
    const pageErrors = collectPageErrors(page.context(), server.url);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.setDefaultNavigationTimeout(BUILD_TIMEOUT_MS);
    // Interception starts asynchronously, so a late listener can miss a chooser.
    page.on('filechooser', () => {});
    await page.addInitScript(config => {
      window.sessionStorage.standInConfig ??= JSON.stringify(config);
    }, standIns);
    await page.goto(new URL(pagePath, server.url).href);
    await waitForBundle(page);
    return {page, pageErrors};
  };

  const stop = async () => {
    await browser.close();
    server.stop();
  };

  return {openApp, stop};
};
