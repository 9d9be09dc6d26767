import {VIEWPORTS} from './device.ts';
import {test} from './fixtures.ts';

const SETTLE_DELAY_MS = 300;

/** Runs `visitScreens` at each size. Its `capture(name)` saves `screenshots/<area>/<name>-<size>-<theme>.png` in both themes. */
export function defineScreenshots(area, role, visitScreens) {
  for (const size of Object.keys(VIEWPORTS)) {
    test(`${area} as ${role ?? 'a visitor'} on ${size}`, async ({openDevice, api, server}) => {
      const device = await openDevice({role, size});
      async function capture(name) {
        for (const colorScheme of ['dark', 'light']) {
          await device.page.emulateMedia({colorScheme});
          await device.page.waitForTimeout(SETTLE_DELAY_MS);
          await device.page.screenshot({path: `screenshots/${area}/${name}-${size}-${colorScheme}.png`});
        }
      }
      await visitScreens({device, capture, size, api, server});
    });
  }
}
