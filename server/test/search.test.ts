import {describe, expect, test} from 'vitest';
import {createBusinessContext} from '../src/context.ts';
import {getShortReference} from '../src/domain/reference.ts';
import {createProduct} from '../src/modules/products/service.ts';
import {runTransaction} from '../src/transaction.ts';
import {createBusinessFixture, createOrderFixture} from './support/business.ts';

async function listMatches(client, path, search) {
  return (await client.get(`${path}?search=${encodeURIComponent(search)}&limit=1000`)).body.items;
}

describe('products', () => {
  test.each([
    ['walnut', 1],
    ['plank', 0],
  ])('after a rename from Oak Plank to Walnut Strip, %j has %i matches', async (search, expectedCount) => {
    const {adminClient, addProduct} = await createBusinessFixture();
    await adminClient.patch(`/products/${(await addProduct()).id}`, {name: 'Walnut Strip'});

    expect(await listMatches(adminClient, '/products', search)).toHaveLength(expectedCount);
  });

  test.each(['12"x24"', 'a*b', '(near)', 'NOT'])('reads the index syntax in %j as text', async search => {
    const {adminClient, addProduct} = await createBusinessFixture();
    await addProduct({name: 'Knot 12"x24" a*b (near)'});

    expect(await listMatches(adminClient, '/products', search)).toHaveLength(1);
  });

  test('lists every match of a term that is too common for the index', async () => {
    const {server, adminClient} = await createBusinessFixture();
    const context = createBusinessContext(server.app.runtime, adminClient.user.businessId);
    const fields = {name: 'Oak', manufacturer: 'Mill', category: 'Hardwood', unit: 'sqft', price: 5};
    runTransaction(context, () =>
      Array.from({length: 300}, (_, index) => createProduct(context, {...fields, sku: `FL-${index}`})),
    );

    expect(await listMatches(adminClient, '/products', 'oak')).toHaveLength(300);
  });

  test("omits another business's matches", async () => {
    const {server, addProduct} = await createBusinessFixture();
    await addProduct();
    const {adminClient: otherAdminClient} = await createBusinessFixture(server);

    expect(await listMatches(otherAdminClient, '/products', 'plank')).toEqual([]);
  });
});

describe('orders', () => {
  test.each([
    ['INES', 1],
    ['brûlé inès', 1],
    ['ul', 1],
    ['1001', 1],
    ['so-10', 1],
    ['ines 100', 1],
    ['ines 1002', 0],
    ['maya', 0],
  ])('SO-1001, whose customer Maya became Inès Brûlé, matches %j %i times', async (search, expectedCount) => {
    const {salesClient, customer} = await createOrderFixture();
    await salesClient.patch(`/customers/${customer.id}`, {name: 'Inès Brûlé'});

    expect(await listMatches(salesClient, '/orders', search)).toHaveLength(expectedCount);
  });
});

test('finds an order by its short reference', async () => {
  const {salesClient, order} = await createOrderFixture();

  expect(await listMatches(salesClient, '/orders', getShortReference(order.id))).toMatchObject([{id: order.id}]);
});

test("finds an order by a new customer's name", async () => {
  const {salesClient, order} = await createOrderFixture();

  expect(await listMatches(salesClient, '/orders', 'okafor')).toMatchObject([{id: order.id}]);
});
