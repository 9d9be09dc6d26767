import {defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';
import {
  addQuantity,
  buildWholeHouseCart,
  chooseCustomer,
  enterRooms,
  OAK_ROOMS,
  openProduct,
} from '../support/selling.ts';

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
  await device.press('Scan a barcode');
  await capture('scanner');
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
  await openProduct(device, 'HW-1010');
  await device.press('Edit');
  await device.fill('Price', 'eight');
  await device.press('Save product');
  await capture('product-form-errors');
  await device.fill('Price', '8.99');
  await device.press('Save product');
  await capture('product-pending');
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
  await device.press('Add service');
  await capture('service-picker');
  await device.press('Close');
  await device.press('One-off line');
  await capture('one-off-line');
  await device.press('Close');
  await device.press('Cart options');
  await device.press(/Show customer/);
  await capture('customer-view');
  await device.press('Customer view');
  await device.press('Park and start a new cart');
  await capture('empty');
  await device.press('Cart options');
  await capture('options');
  await device.press(/Parked carts/);
  await capture('parked');
});

defineScreenshots('catalog', 'inventory', async ({device, capture}) => {
  await openProduct(device, 'TL-4010');
  await capture('product-without-cart');
});

defineLongTextScreenshots('catalog', 'admin', async ({device, capture, size, business}) => {
  await openProduct(device, business.product.sku);
  await capture('long-product');
  await device.press('Back');
  await addQuantity(device, business.product.sku, '98765', 'Square feet');
  if (size !== 'tablet') {
    await device.press('Open cart');
  }
  await chooseCustomer(device, 'Wellington');
  await capture('long-cart');
  await device.press(/Château.* boxes · /);
  await capture('long-line-editor');
});

defineLongTextScreenshots('navigation', 'admin', async ({device, capture, size}) => {
  await device.press(/^Location/);
  await capture('locations');
  await device.press('Close');
  await (size === 'phone' ? device.getByRole('tab', 'More').click() : device.press('Account'));
  await capture('account');
});
