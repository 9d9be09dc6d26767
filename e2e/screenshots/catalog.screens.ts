import {defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('auth', undefined, async ({device, capture}) => {
  await capture('sign-in');
  await device.press('Create a business');
  await device.press('Create business');
  await capture('create-business-errors');
});

defineScreenshots('catalog', 'admin', async ({device, capture}) => {
  await device.openTab('Catalog');
  await capture('catalog');
});
