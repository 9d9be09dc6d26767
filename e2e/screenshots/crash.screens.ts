import {causeRenderError} from '../support/renderFailure.ts';
import {defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('crash', 'sales', async ({device, capture}) => {
  await device.openTab('Catalog');
  await device.expectText(/\$\d/);
  await causeRenderError(device);
  await capture('render-error');
});
