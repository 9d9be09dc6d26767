import {breakNumberFormatting} from '../support/renderFailure.ts';
import {defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('crash', 'sales', async ({device, capture}) => {
  await device.openTab('Catalog');
  await device.expectText(/HW-1010/);
  await breakNumberFormatting(device.page);
  await device.press(/HW-1010/);
  await device.expectText('This screen stopped working');
  await capture('render-error');
});
