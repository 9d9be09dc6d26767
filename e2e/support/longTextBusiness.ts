import {randomUUID} from 'node:crypto';
import {addDays, addHours, format} from 'date-fns';
import {createApiClient} from '../../dev/server/apiClient.ts';
import {DEMO_PASSWORD} from '../../dev/server/logins.ts';

export const LONG_TEXT = {
  businessName: 'Montgomery-Featherstonehaugh Hardwood, Carpet & Natural Stone Flooring Company of the Upper Valley',
  locationName: 'North Chesterfield Design Center and Contractor Showroom at Millbrook Crossing',
  secondLocationName: 'Southeastern Regional Distribution Warehouse and Will-Call Counter, Building Fourteen',
  productName: 'Château Réserve Wire-Brushed European White Oak Herringbone, Matte Hardwax Oil, Character Grade 5 × 24',
  sku: 'CHR-EUROAK-HERRINGBONE-WIREBRUSHED-MATTE-0524-CHARACTER-2027',
  manufacturer: 'Manufacture Royale des Parquets et Boiseries de Bourgogne-Franche-Comté',
  customerName: 'The Residences at Wellington-Abernathy Harbor Condominium Owners’ Association, Phase Two',
  vendorName: 'Transcontinental Hardwood Importers and Architectural Millwork Distributors of North America',
  address: '12845 Northwest Old Cornelius Pass Frontage Road, Building C, Suite 2200, Rancho Santa Margarita, CA 92688',
  notes:
    'Deliveries use the loading dock behind the east tower between 7 and 9 in the morning, and the freight elevator must be booked with the building manager two working days ahead. Protect the marble in the lobby. The board approves every change in writing.',
};

const USER_NAMES = {
  admin: 'Alexandria Konstantinopoulos-Montgomery de la Fuente',
  sales: 'Bartholomew Oluwaseun Fitzgerald-Vanderbilt the Third',
  inventory: 'Guadalupe Wojciechowska-Ramasubramanian Featherstone',
  installer: 'Maximiliano Schwarzenberger-Castellanos Papadimitriou',
};
const TIME_ZONE = 'America/Chicago';
const COVERAGE_PER_BOX = 23.77;

function getEmail(role) {
  return `${role}.with.an.unusually.long.address@montgomery-featherstonehaugh-flooring.example.com`;
}

async function createAccounts(serverUrl) {
  const publicClient = createApiClient(serverUrl);
  await publicClient.post('/auth/register-business', {
    businessName: LONG_TEXT.businessName,
    locationName: LONG_TEXT.locationName,
    name: USER_NAMES.admin,
    email: getEmail('admin'),
    password: DEMO_PASSWORD,
    timeZone: TIME_ZONE,
    taxRate: 0.08875,
  });
  const admin = createApiClient(serverUrl, getEmail('admin'));
  const [location] = (await admin.get('/locations')).items;
  await admin.send('PATCH', '/business', {terms: LONG_TEXT.notes, paymentInstructions: LONG_TEXT.notes});
  await admin.send('PATCH', `/locations/${location.id}`, {address: LONG_TEXT.address});
  const secondLocation = await admin.post('/locations', {
    name: LONG_TEXT.secondLocationName,
    address: LONG_TEXT.address,
    taxRate: 0.08875,
    timeZone: TIME_ZONE,
  });

  const users = {};
  for (const role of ['sales', 'inventory', 'installer']) {
    const locationIds = [location.id, secondLocation.id];
    const {link} = await admin.post('/invites', {email: getEmail(role), role, locationIds});
    const account = {token: link.split('/').at(-1), name: USER_NAMES[role], password: DEMO_PASSWORD};
    users[role] = (await publicClient.post('/auth/accept-invite', account)).user;
  }
  return {location, secondLocation, users};
}

async function createStockRecords({admin}, {location, secondLocation}) {
  const product = await admin.post('/products', {
    sku: LONG_TEXT.sku,
    name: LONG_TEXT.productName,
    manufacturer: LONG_TEXT.manufacturer,
    collection: 'Grand Châteaux of the Loire Valley Heritage Collection',
    category: 'Engineered Hardwood, Parquet and Specialty Patterns',
    unit: 'sqft',
    price: 1249.99,
    cost: 812.45,
    coveragePerBox: COVERAGE_PER_BOX,
    specs: {material: 'Sustainably harvested European white oak on a twelve-ply Baltic birch core'},
  });
  const productId = product.id;
  for (const {id: locationId} of [location, secondLocation]) {
    const lot = '2027-BOURGOGNE-KILN-14-RUN-0092-B';
    await admin.post('/stock/movements', {productId, locationId, delta: 237_700, lot, note: LONG_TEXT.notes});
  }
  await admin.send('PUT', '/stock/reorder-point', {productId, locationId: location.id, reorderPoint: 475_400});
  const vendor = await admin.post('/vendors', {
    name: LONG_TEXT.vendorName,
    email: getEmail('vendor'),
    phone: '+1 (512) 555-0170',
    manufacturers: [LONG_TEXT.manufacturer],
  });
  const supplyFields = {notes: LONG_TEXT.notes, expectedAt: addDays(Date.now(), 9).toISOString()};
  const transfer = await admin.post('/transfers', {
    ...supplyFields,
    fromLocationId: secondLocation.id,
    toLocationId: location.id,
    lines: [{productId, qty: 23_770}],
  });
  const purchaseOrder = await admin.post('/purchase-orders', {
    ...supplyFields,
    vendorId: vendor.id,
    locationId: location.id,
    lines: [{productId, qtyOrdered: 2377}],
  });
  return {
    product,
    vendor,
    transfer: await admin.post(`/transfers/${transfer.id}/send`),
    purchaseOrder: await admin.post(`/purchase-orders/${purchaseOrder.id}/send`),
  };
}

async function createSalesRecords({sales}, {location}, product) {
  const customer = await sales.post('/customers', {
    name: LONG_TEXT.customerName,
    email: getEmail('customer'),
    phone: '+1 (512) 555-0199',
    address: LONG_TEXT.address,
    notes: LONG_TEXT.notes,
  });
  const scope = {customerId: customer.id, locationId: location.id};
  await sales.post(`/customers/${customer.id}/comm-entries`, {channel: 'call', summary: LONG_TEXT.notes});
  const lead = await sales.post('/leads', {
    ...scope,
    source: 'Referral from the architect of the east tower renovation',
    value: 3_456_789.12,
    notes: LONG_TEXT.notes,
  });
  const room = {
    id: randomUUID(),
    name: 'Second-floor residents’ lounge and adjoining library corridor',
    rectangles: [{lengthInches: 720, widthInches: 480, isSubtracted: false}],
  };
  const document = {
    ...scope,
    lines: [
      {productId: product.id, requestedQty: 2400, wastePercent: 20, rooms: [room]},
      {
        name: 'Removal and disposal of the existing glued-down carpet, including grinding and leveling of the slab',
        kind: 'service',
        unit: 'sqft',
        unitPrice: 48.75,
        requestedQty: 2400,
      },
    ],
    discountPercent: 12.5,
    jobSiteAddress: LONG_TEXT.address,
    notes: LONG_TEXT.notes,
  };
  const quote = await sales.post('/quotes', document);
  await sales.post(`/quotes/${quote.id}/send`, {channel: 'email'});
  const order = await sales.post('/orders', document);
  await sales.post(`/orders/${order.id}/reserve`);
  await sales.post(`/orders/${order.id}/payments`, {method: 'check', amount: 1_234_567.89, note: LONG_TEXT.notes});
  await sales.post(`/orders/${order.id}/payment-requests`, {channel: 'email', amount: 1_000_000});
  return {customer, lead, quote, order};
}

async function createWorkRecords({sales}, {location, users}, {customer, order}) {
  const scope = {customerId: customer.id, locationId: location.id, orderId: order.id};
  const job = await sales.post('/appointments', {
    ...scope,
    type: 'installation',
    address: LONG_TEXT.address,
    start: new Date().toISOString(),
    end: addHours(Date.now(), 3).toISOString(),
    assigneeIds: [users.installer.id, users.sales.id],
    notes: LONG_TEXT.notes,
  });
  const task = await sales.post('/tasks', {
    ...scope,
    title: 'Book the freight elevator with the building manager and send the certificate of insurance to the board',
    assigneeId: users.installer.id,
    dueDate: format(Date.now(), 'yyyy-MM-dd'),
    appointmentId: job.id,
  });
  return {job, task};
}

/** Creates a business whose records all hold very long text and seven-figure totals. Returns its logins and records. */
export async function createLongTextBusiness(serverUrl) {
  const roles = Object.keys(USER_NAMES);
  const logins = Object.fromEntries(roles.map(role => [role, {email: getEmail(role)}]));
  const clients = Object.fromEntries(roles.map(role => [role, createApiClient(serverUrl, getEmail(role))]));
  const accounts = await createAccounts(serverUrl);
  const stockRecords = await createStockRecords(clients, accounts);
  const salesRecords = await createSalesRecords(clients, accounts, stockRecords.product);
  const workRecords = await createWorkRecords(clients, accounts, salesRecords);
  return {logins, clients, ...accounts, ...stockRecords, ...salesRecords, ...workRecords};
}
