import {randomUUID} from 'node:crypto';
import {takeProductSnapshot} from '../../server/src/domain/documentContent.ts';
import {addCommEntry, createCustomer, updateCustomer} from '../../src/features/customers/commands.ts';
import {recordPayment} from '../../src/features/orders/paymentCommands.ts';
import {createFieldUpdate} from '../../src/sync/fieldUpdate.ts';
import {Device} from './device.ts';
import {startServer} from './server.ts';

const PASSWORD = 'correct horse battery';

/** Registers a business at 8% tax with five users, a customer, a $5 product in stock and a job. */
export async function seedDealer(server) {
  const {user: admin} = await server.sendRequest(undefined, 'POST', '/auth/register-business', {
    businessName: 'Test Floors',
    locationName: 'Showroom',
    name: 'Ada Admin',
    email: 'admin@example.com',
    password: PASSWORD,
    timeZone: 'America/New_York',
    taxRate: 0.08,
  });
  const [locationId] = admin.locationIds;
  const create = (path, body) => server.sendRequest(admin.id, 'POST', path, body);
  async function addUser(name, role) {
    const {link} = await create('/invites', {email: `${name}@example.com`, role, locationIds: [locationId]});
    const invitation = {token: link.split('/').at(-1), name, password: PASSWORD};
    return (await server.sendRequest(undefined, 'POST', '/auth/accept-invite', invitation)).user.id;
  }
  const userIds = {
    admin: admin.id,
    sales: await addUser('sam', 'sales'),
    otherSales: await addUser('kim', 'sales'),
    inventory: await addUser('ivy', 'inventory'),
    installer: await addUser('luis', 'installer'),
  };
  const product = await create('/products', {
    sku: 'OAK',
    name: 'Oak Plank',
    manufacturer: 'Mill',
    category: 'Hardwood',
    unit: 'sqft',
    price: 5,
    cost: 3,
  });
  const customer = await create('/customers', {name: 'Maya Okafor', phone: '555-0100'});
  await create('/stock/movements', {productId: product.id, locationId, delta: 50, note: 'Opening stock'});
  const job = await create('/appointments', {
    type: 'measurement',
    customerId: customer.id,
    locationId,
    address: '92 Quarry Road',
    start: '2027-03-15T13:00:00.000Z',
    end: '2027-03-15T15:00:00.000Z',
    assigneeIds: [userIds.installer],
  });
  return {userIds, locationId, product, customer, job};
}

async function createTemplate() {
  const server = await startServer();
  const records = await seedDealer(server);
  const snapshot = server.createSnapshot();
  server.stop();
  return {records, snapshot};
}

let template;

/** A server on its own copy of the seeded business. Call `stop` afterwards. */
export async function startDealer() {
  const {records, snapshot} = await (template ??= createTemplate());
  const server = await startServer(snapshot);
  const devices = [];
  const sendAsAdmin = (method, path, body) => server.sendRequest(records.userIds.admin, method, path, body);
  return {
    ...records,
    server,
    sendAsAdmin,
    listItems: async path => (await sendAsAdmin('GET', path)).items,
    /** A device that has finished its first sync, or a signed-out one without `userName`. */
    async openDevice(userName) {
      const device = await Device.create(server);
      devices.push(device);
      if (userName) {
        await device.signIn(records.userIds[userName]);
      }
      return device;
    },
    stop() {
      devices.forEach(device => device.stop());
      server.stop();
    },
  };
}

/** Starts a dealer that stops with the test, and one device of `userName`. */
export async function createDeviceFixture(testContext, userName = 'sales') {
  const dealer = await startDealer();
  testContext.after(dealer.stop);
  return {...dealer, device: await dealer.openDevice(userName)};
}

/** The payload of a new quote or order. With the seeded product and the defaults it totals $972. */
export function buildDocument({product, customer, locationId}, fields = {}) {
  const line = {
    ...takeProductSnapshot(product),
    id: randomUUID(),
    requestedQty: 200,
    wastePercent: 0,
    rooms: [],
    rollDirection: null,
  };
  const terms = {discountPercent: 10, discountAmount: null, taxRate: 0.08, jobSiteAddress: null, notes: ''};
  return {id: randomUUID(), customerId: customer.id, locationId, lines: [line], ...terms, ...fields};
}

export function buildNewCustomer(fields = {}) {
  return createCustomer({
    id: randomUUID(),
    name: 'Joon Park',
    phone: null,
    email: null,
    address: null,
    notes: '',
    taxExempt: false,
    ...fields,
  });
}

export function buildCustomerEdit(customer, fields) {
  return updateCustomer(createFieldUpdate(customer, fields));
}

export function buildNote(customerId, summary = 'Prefers texts') {
  return addCommEntry({id: randomUUID(), customerId, channel: 'note', summary});
}

export function buildCashPayment(orderId, amount, note = '') {
  return recordPayment({id: randomUUID(), orderId, method: 'cash', amount, note, sendReceipt: false});
}
