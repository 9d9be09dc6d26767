import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createBusinessFixture, createSaleFixture} from './support/business.ts';

const listNames = response => response.body.items.map(product => product.name);

test.each(['crème', 'CREME', 'ietra', 'tl-40', 'tile creme', 'l-'])('finds a product by %j', async search => {
  const {adminClient, addProduct} = await createBusinessFixture();
  await addProduct({name: 'Crème Marble', manufacturer: 'Pietravela Tile', sku: 'TL-4010'});
  await addProduct({sku: 'HW1'});

  expect(listNames(await adminClient.get(`/products?search=${encodeURIComponent(search)}`))).toEqual(['Crème Marble']);
});

test('treats SQL wildcards in a search as text', async () => {
  const {adminClient, addProduct} = await createBusinessFixture();
  await addProduct();

  expect(listNames(await adminClient.get('/products?search=%25'))).toEqual([]);
});

test('pages through products by name', async () => {
  const {adminClient, addProduct} = await createBusinessFixture();
  await Promise.all(['Cedar', 'ash', 'Birch'].map(name => addProduct({name})));

  const firstPage = await adminClient.get('/products?limit=2');
  const secondPage = await adminClient.get(`/products?limit=2&cursor=${encodeURIComponent(firstPage.body.nextCursor)}`);

  expect([listNames(firstPage), listNames(secondPage), secondPage.body.nextCursor]).toEqual([
    ['ash', 'Birch'],
    ['Cedar'],
    null,
  ]);
});

test('leaves archived products out of the list', async () => {
  const {adminClient, product} = await createSaleFixture();

  await adminClient.patch(`/products/${product.id}`, {archived: true});

  expect(listNames(await adminClient.get('/products'))).toEqual([]);
});

test('rejects a second product with the same SKU in another case', async () => {
  const {addProduct} = await createBusinessFixture();
  await addProduct({sku: 'FL-100'});

  await expect(addProduct({sku: 'fl-100'})).rejects.toThrow('sku_taken');
});

test('rejects a price with five decimals instead of rounding it', async () => {
  const {addProduct} = await createBusinessFixture();

  await expect(addProduct({price: 1.23456})).rejects.toThrow('Expected at most 4 decimals');
});

test('rejects a change of unit while the product has stock', async () => {
  const {adminClient, product} = await createSaleFixture({onHand: 10});

  expect((await adminClient.patch(`/products/${product.id}`, {unit: 'unit'})).body.code).toBe('product_has_stock');
});

test('omits the cost for a sales user', async () => {
  const {salesClient, product} = await createSaleFixture();

  expect((await salesClient.get(`/products/${product.id}`)).body).not.toHaveProperty('cost');
});

test('stores an uploaded image without its metadata', async () => {
  const {adminClient, product, server} = await createSaleFixture();
  const photo = await sharp({create: {width: 40, height: 30, channels: 3, background: 'red'}})
    .withExif({IFD0: {Artist: 'Someone'}})
    .jpeg()
    .toBuffer();

  const {body} = await adminClient.upload(`/products/${product.id}/images`, photo, 'photo.jpg');

  const {width, exif} = await sharp((await server.publicClient.get(body.imageUrls[0])).body).metadata();
  expect({width, exif}).toEqual({width: 40, exif: undefined});
});

test('rejects an upload that is not an image', async () => {
  const {adminClient, product} = await createSaleFixture();

  const response = await adminClient.upload(`/products/${product.id}/images`, Buffer.from('<html>'), 'photo.jpg');

  expect(response.body.code).toBe('invalid_image');
});

test('lists a product with its new price after an edit', async () => {
  const {adminClient, product} = await createSaleFixture();
  await adminClient.get('/products');

  await adminClient.patch(`/products/${product.id}`, {price: 6});

  expect((await adminClient.get('/products')).body.items).toMatchObject([{price: 6}]);
});

test('omits the cost from the list of a sales user after an Admin has read it', async () => {
  const {adminClient, salesClient} = await createSaleFixture();
  await adminClient.get('/products');

  expect((await salesClient.get('/products')).body.items[0]).not.toHaveProperty('cost');
});
