import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

/** Checks the page against WCAG 2 AA. A violation fails the test at its end, so that one run reports them all. */
export async function expectAccessible(page, description) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags(['wcag2a', 'wcag2aa'])
    // A native scroll view needs no keyboard focus of its own; that rule is about web pages.
    .disableRules('scrollable-region-focusable')
    // Frames hold PDF previews and print output, which are not part of the app's own view tree.
    .exclude('iframe')
    // react-native-web removes the role of a sheet that another one covers, but leaves its aria-modal.
    .exclude('[aria-modal]:not([role])')
    .setLegacyMode()
    .analyze();
  const summaries = violations.map(
    ({id, nodes}) => `${id} (${nodes.length}): ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`,
  );
  expect.soft(summaries, description).toEqual([]);
}
