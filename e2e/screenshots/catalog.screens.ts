import {defineScreenshots} from '../support/screenshots.ts';
import {buildWholeHouseCart, enterRooms, OAK_ROOMS, openProduct} from '../support/selling.ts';

defineScreenshots('auth', undefined, async ({device, capture}) => {
  await capture('sign-in');
  await device.press('Create a business');
  await device.press('Create business');
  await capture('create-business-errors');
});

defineScreenshots('catalog', 'admin', async ({device, capture}) => {
  await device.openTab('Catalog');
  await capture('catalog');
  await device.press('Filters');
  await capture('filters');
  await device.press('Close');
  await device.fill('Name, manufacturer or SKU', 'linoleum');
  await capture('no-results');
  await openProduct(device, 'HW-1010');
  await enterRooms(device, OAK_ROOMS);
  await capture('product');
  await device.press('Enlarge photo');
  await capture('zoom');
  await device.press('Close');
  await device.press('Edit');
  await capture('product-form');
  await device.press('Close');
  await device.press('Back');
  await openProduct(device, 'CP-5030');
  await enterRooms(device, [['Bedroom', '16', `13'6"`]]);
  await capture('carpet');
  await device.press('Back');
  await device.press('Clear search');
  await device.goOffline();
  await capture('offline');
});

defineScreenshots('cart', 'admin', async ({device, capture, size}) => {
  await buildWholeHouseCart(device, async () => {
    if (size !== 'tablet') {
      await capture('cart-bar');
      await device.press('Open cart');
    }
  });
  await device.expectNoText(/ added$/);
  await capture('cart');
  await device.press(/3 rooms/);
  await capture('line-editor');
  await device.press('Close');
  await device.press('Discount & job site');
  await capture('details');
  await device.press('Close');
  await device.press('Park and start a new cart');
  await device.press('Cart options');
  await capture('options');
  await device.press(/Parked carts/);
  await capture('parked');
});
