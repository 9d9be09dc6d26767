import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/server/logins.ts';
import {createBusiness} from '../support/newBusiness.ts';
import {defineScreenshots} from '../support/screenshots.ts';

const TAB_NAMES = [
  'Home',
  'Catalog',
  'Quotes',
  'Orders',
  'Customers',
  'Pipeline',
  'Calendar',
  'Inventory',
  'Reports',
  'Settings',
];

async function captureTabs({device, capture}) {
  for (const tabName of TAB_NAMES) {
    await device.openTab(tabName);
    await capture(tabName.toLowerCase());
  }
}

/** Signs in while `handlePull` answers the change feed, so that the first sync never ends. */
async function signInWithoutSync(device, handlePull) {
  await device.page.route('**/sync/pull', handlePull);
  await device.fill('Email', DEMO_LOGINS.admin.email);
  await device.fill('Password', DEMO_PASSWORD);
  await device.press('Sign in');
}

defineScreenshots('empty', undefined, async context => {
  await createBusiness(context.device);
  await captureTabs(context);
});

defineScreenshots('loading', undefined, async context => {
  await signInWithoutSync(context.device, () => undefined);
  await captureTabs(context);
});

defineScreenshots('unavailable', undefined, async context => {
  await signInWithoutSync(context.device, route => route.abort());
  await captureTabs(context);
});
