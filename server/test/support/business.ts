import {randomUUID} from 'node:crypto';
import request from 'supertest';
import {findSessionByToken} from '../../src/modules/sessions/queries.ts';
import {signAccessToken} from '../../src/modules/sessions/accessTokens.ts';
import {hashToken} from '../../src/security/tokens.ts';
import {startTestServer} from './testServer.ts';

export const PASSWORD = 'correct horse battery';

/** A supertest client for one user. `get`, `post` and the others resolve to the response. */
export function createClient(server, tokens) {
  const session = findSessionByToken(server.database, hashToken(tokens.refreshToken));
  // Signed on every request, so that a test may move the clock past the token's lifetime.
  const getAccessToken = () => signAccessToken(server.app.runtime, tokens.user, session.id);
  const createMethod =
    method =>
    async (path, body, headers = {}) => {
      const authorization = `Bearer ${await getAccessToken()}`;
      const pendingRequest = request(server.url)[method](path);
      return pendingRequest.set({authorization, ...headers}).send(body);
    };
  const client = {
    ...Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map(method => [method, createMethod(method)])),
    user: tokens.user,
    refreshToken: tokens.refreshToken,
    getAccessToken,
    async upload(path, buffer, fileName, fields = {}) {
      return request(server.url)
        .post(path)
        .auth(await getAccessToken(), {type: 'bearer'})
        .field(fields)
        .attach('file', buffer, fileName);
    },
    /** Posts and returns the body. Throws unless the request succeeds. */
    async create(path, body = {}) {
      const response = await client.post(path, body);
      if (!response.ok) {
        throw new Error(`POST ${path} answered status=${response.status}: ${response.text}`);
      }
      return response.body;
    },
  };
  return client;
}

async function registerBusiness(server) {
  const {body: tokens} = await server.publicClient.post('/auth/register-business').send({
    businessName: 'Test Floors',
    locationName: 'Showroom',
    name: 'Ada Admin',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    timeZone: 'America/New_York',
    taxRate: 0.08,
  });
  return tokens;
}

/**
 * Registers a business with one New York location at 8% tax, on `server` or on a new one. With the
 * `tokens` of an Admin it uses their business instead.
 */
export async function createBusinessFixture(server, tokens = undefined) {
  server ??= await startTestServer();
  tokens ??= await registerBusiness(server);
  const adminClient = createClient(server, tokens);
  const [locationId] = tokens.user.locationIds;

  return {
    server,
    adminClient,
    locationId,
    async addUser(role, locationIds = [locationId]) {
      const invite = await adminClient.create('/invites', {email: `${randomUUID()}@example.com`, role, locationIds});
      const {body} = await server.publicClient
        .post('/auth/accept-invite')
        .send({token: invite.link.split('/').at(-1), name: `Test ${role}`, password: PASSWORD});
      return createClient(server, body);
    },
    addLocation: (name = 'Warehouse') =>
      adminClient.create('/locations', {name, taxRate: 0.08, timeZone: 'America/New_York'}),
    addProduct: (fields = {}) =>
      adminClient.create('/products', {
        sku: randomUUID(),
        name: 'Oak Plank',
        manufacturer: 'Mill',
        category: 'Hardwood',
        unit: 'sqft',
        price: 5,
        cost: 3,
        ...fields,
      }),
    addCustomer: (fields = {}) =>
      adminClient.create('/customers', {
        name: 'Maya Okafor',
        email: 'maya@example.com',
        phone: '+12025550143',
        ...fields,
      }),
    addStock: (productId, delta, fields = {}) =>
      adminClient.create('/stock/movements', {productId, locationId, delta, note: 'Opening stock', ...fields}),
    async getStock(productId, stockLocationId = locationId) {
      return (await adminClient.get(`/stock?productId=${productId}&locationId=${stockLocationId}`)).body.items[0];
    },
  };
}

/** A business with a Sales user, a customer and a $5 product. The default `documentInput` totals $972. */
export async function createSaleFixture({
  onHand = 0,
  orderedQty = 200,
  productFields = {},
  server = undefined,
  adminTokens = undefined,
} = {}) {
  const business = await createBusinessFixture(server, adminTokens);
  const salesClient = await business.addUser('sales');
  const product = await business.addProduct(productFields);
  const customer = await business.addCustomer();
  if (onHand > 0) {
    await business.addStock(product.id, onHand);
  }
  const documentInput = {
    customerId: customer.id,
    locationId: business.locationId,
    lines: [{productId: product.id, requestedQty: orderedQty}],
    discountPercent: 10,
  };
  return {...business, salesClient, product, customer, documentInput};
}

export async function createOrderFixture(options) {
  const fixture = await createSaleFixture(options);
  return {...fixture, order: await fixture.salesClient.create('/orders', fixture.documentInput)};
}
