import {expectAccessible} from './support/accessibility.ts';
import {TAB_NAMES_BY_ROLE} from './support/device.ts';
import {expect, test} from './support/fixtures.ts';

for (const colorScheme of ['light', 'dark']) {
  for (const [role, tabNames] of Object.entries(TAB_NAMES_BY_ROLE)) {
    test(`the tabs of the ${role} role pass the WCAG AA checks in the ${colorScheme} theme`, async ({openDevice}) => {
      const device = await openDevice({role, colorScheme});
      for (const tabName of tabNames) {
        await device.openTab(tabName);
        await expect(device.page.getByRole('progressbar', {name: 'Loading'}).filter({visible: true})).toHaveCount(0);

        await expectAccessible(device.page, tabName);
      }
    });
  }
}
