import {expectAccessible} from './accessibility.ts';
import {VIEWPORTS} from './device.ts';
import {test} from './fixtures.ts';
import {createLongTextBusiness} from './longTextBusiness.ts';

const SETTLE_DELAY_MS = 300;

function createCapture(page, area, size) {
  return async name => {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const path = `screenshots/${area}/${name}-${size}-${colorScheme}.png`;
      await page.screenshot({path});
      await expectAccessible(page, path);
    }
  };
}

/**
 * Runs `visitScreens` at each size. Its `capture(name)` saves `screenshots/<area>/<name>-<size>-<theme>.png` in both
 * themes, and runs the accessibility check on each.
 */
export function defineScreenshots(area, role, visitScreens) {
  for (const size of Object.keys(VIEWPORTS)) {
    test(`${area} as ${role ?? 'a visitor'} on ${size}`, async ({openDevice, api, server}) => {
      const device = await openDevice({role, size});
      await visitScreens({device, capture: createCapture(device.page, area, size), size, api, server});
    });
  }
}

/** Like `defineScreenshots`, in the business of `createLongTextBusiness`, which `visitScreens` gets as `business`. */
export function defineLongTextScreenshots(area, role, visitScreens) {
  for (const size of Object.keys(VIEWPORTS)) {
    test(`${area} with long text as ${role} on ${size}`, async ({openDevice, server}) => {
      const business = await createLongTextBusiness(server.url);
      const device = await openDevice({size});
      await device.signIn(role, business.logins[role]);
      await visitScreens({device, capture: createCapture(device.page, area, size), size, business, server});
    });
  }
}

/** Presses `buttonNames` in order, captures the sheet that opens, and closes it. */
export async function captureSheet({device, capture}, name, ...buttonNames) {
  for (const buttonName of buttonNames) {
    await device.press(buttonName);
  }
  await capture(name);
  await device.press('Close');
}

/** Captures the screen with the element that holds `text` scrolled to the top. */
export async function captureFrom({device, capture}, name, text) {
  await device.getByText(text).evaluate(element => element.scrollIntoView());
  await capture(name);
}

/** Returns to the list, on the sizes that push a detail screen. */
export async function closeDetail({device, size}) {
  if (size !== 'tablet') {
    await device.press('Back');
  }
}
