import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test as baseTest, expect} from '@playwright/test';
import {createApiClient} from '../../dev/server/apiClient.ts';
import {startDevServer} from '../../dev/server/devServer.ts';
import {DEMO_LOGINS} from '../../dev/server/logins.ts';
import {createDevice, VIEWPORTS} from './device.ts';
import {DEMO_DATA_DIRECTORY} from './globalSetup.ts';
import {startNetworkLink} from './networkLink.ts';
import {startPreviewHost} from './previewHost.ts';

export {expect};

/** An error that a test throws on purpose. */
const SIMULATED_ERROR = /^Error: Simulated /;

/** The preview's crash reporter calls `console.error`. The browser's own network messages have no arguments. */
function isReportedError(message) {
  return message.type() === 'error' && message.args().length > 0 && !SIMULATED_ERROR.test(message.text());
}

export const test = baseTest.extend({
  previewHost: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const previewHost = await startPreviewHost();
      await use(previewHost);
      previewHost.stop();
    },
    {scope: 'worker'},
  ],

  /** The real server on this test's own copy of the demo dealer. */
  async server({previewHost}, use) {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'floorwright-e2e-'));
    cpSync(DEMO_DATA_DIRECTORY, dataDirectory, {recursive: true});
    const server = await startDevServer({dataDirectory, appUrl: `${previewHost.url}/`});
    await use(server);
    await server.stop();
    rmSync(dataDirectory, {recursive: true});
  },

  /** API clients by role, and look-ups in the demo data. */
  async api({server}, use) {
    const clients = Object.fromEntries(
      Object.entries(DEMO_LOGINS).map(([role, {email}]) => [role, createApiClient(server.url, email)]),
    );
    const listItems = async listPath => (await clients.admin.get(listPath)).items;
    await use({
      ...clients,
      listItems,
      getProduct: async sku => (await listItems(`/products?search=${sku}`))[0],
      getCustomer: async name => (await listItems('/customers?limit=1000')).find(customer => customer.name === name),
      getLocation: async (name = 'Riverside Showroom') =>
        (await listItems('/locations')).find(location => location.name === name),
    });
  },

  /**
   * Opens the app on a new device, signed in when `role` is given. The test fails on an uncaught error in the app, and
   * on one that goes to the crash reporter, as the error boundary's do.
   */
  async openDevice({browser, server, previewHost}, use) {
    const cleanups = [];
    const pageErrors = [];
    await use(async ({role, size = 'tablet', ...contextOptions} = {}) => {
      const networkLink = await startNetworkLink(server.url);
      const context = await browser.newContext({viewport: VIEWPORTS[size], ...contextOptions});
      cleanups.push(() => context.close(), networkLink.stop);
      await context.addCookies([{name: 'serverUrl', value: networkLink.url, url: previewHost.url}]);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      page.on('console', message => {
        if (isReportedError(message)) {
          pageErrors.push(message.text());
        }
      });
      await page.goto(previewHost.url);
      const device = createDevice(page, networkLink);
      if (role) {
        await device.signIn(role);
      }
      return device;
    });
    for (const cleanup of cleanups) {
      await cleanup();
    }
    expect(pageErrors).toEqual([]);
  },
});
