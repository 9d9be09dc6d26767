import {expect} from '@playwright/test';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/server/logins.ts';

export const VIEWPORTS = {
  tablet: {width: 1194, height: 834},
  portrait: {width: 834, height: 1194},
  phone: {width: 390, height: 844},
};

/** Every tab of the app, under a role that has it. */
export const TAB_NAMES_BY_ROLE = {
  admin: [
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
  ],
  installer: ['My Jobs'],
};

/** The actions of a user on one device. Locators match only what is visible, since inactive tabs stay mounted. */
export function createDevice(page, networkLink) {
  const getByRole = (role, name, options = {}) =>
    page
      .getByRole(role, {name, exact: true, ...options})
      .filter({visible: true})
      .last();
  const device = {
    page,
    serverUrl: networkLink?.url,
    getByRole,
    getByText: text => page.getByText(text).filter({visible: true}).first(),
    getField: label =>
      page.getByLabel(label, {exact: true}).and(page.locator('input, textarea')).filter({visible: true}).last(),
    fill: (label, value) => device.getField(label).fill(value),
    /** `name` is the whole label, or a RegExp for a row or a card. In stacked sheets the top one wins. */
    press: name => getByRole('button', name).click(),
    choose: name => getByRole('radio', name).click(),
    expectText: text => expect(device.getByText(text)).toBeVisible(),
    expectNoText: text => expect(device.getByText(text)).toHaveCount(0),

    async openTab(name) {
      await expect(page.getByRole('tab').first()).toBeVisible();
      if (await getByRole('tab', name).isVisible()) {
        await getByRole('tab', name).click();
      } else {
        await getByRole('tab', 'More').click();
        await device.press(name);
      }
    },
    /** Opens a record link such as `floorwright://orders/<id>`, as a tap on a notification does. */
    async openLink(link) {
      await page.evaluate(detail => dispatchEvent(new CustomEvent('preview.openNotification', {detail})), link);
    },
    async signIn(role, {email, password = DEMO_PASSWORD} = DEMO_LOGINS[role]) {
      await device.fill('Email', email);
      await device.fill('Password', password);
      await device.press('Sign in');
      await device.expectText(/^Live$/);
    },
    async goOffline() {
      networkLink.setConnected(false);
      await page.evaluate(() => window.dispatchEvent(new Event('offline')));
      await device.expectText(/^Offline/);
    },
    async goOnline() {
      networkLink.setConnected(true);
      await page.evaluate(() => window.dispatchEvent(new Event('online')));
    },
  };
  return device;
}
