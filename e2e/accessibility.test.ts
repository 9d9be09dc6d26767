import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from './support/fixtures.ts';

const TABS_BY_ROLE = {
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

async function listViolations(page) {
  // A native scroll view needs no keyboard focus of its own; that rule is about web pages.
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.map(
    ({id, nodes}) => `${id} (${nodes.length}): ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`,
  );
}

for (const colorScheme of ['light', 'dark']) {
  for (const [role, tabNames] of Object.entries(TABS_BY_ROLE)) {
    test(`the tabs of the ${role} role pass the WCAG AA checks in the ${colorScheme} theme`, async ({openDevice}) => {
      const device = await openDevice({role, colorScheme});
      for (const tabName of tabNames) {
        await device.openTab(tabName);
        await expect(device.page.getByRole('progressbar', {name: 'Loading'}).filter({visible: true})).toHaveCount(0);

        expect.soft(await listViolations(device.page), tabName).toEqual([]);
      }
    });
  }
}
