import {randomUUID} from 'node:crypto';
import {ROLES} from '../../src/domain/permissions.ts';
import {getLinkToken} from '../support/accounts.ts';
import {createJobFixture, createPhoto} from '../support/jobs.ts';

const STAFF_ROLES = ROLES.filter(role => role !== 'admin');

async function addStaff(fixture, locationIds) {
  const clients = await Promise.all(STAFF_ROLES.map(role => fixture.addUser(role, locationIds)));
  return Object.fromEntries(STAFF_ROLES.map((role, index) => [role, clients[index]]));
}

async function addSalesRecords({adminClient, documentInput, order, locationId, customer}) {
  const {create} = adminClient;
  const quote = await create('/quotes', documentInput);
  const deliveredOrder = await create(`/orders/${(await create('/orders', documentInput)).id}/deliver`);
  return {
    quote,
    quoteToken: getLinkToken((await create(`/quotes/${quote.id}/send`, {channel: 'email'})).link),
    deliveredOrder: await create(`/orders/${deliveredOrder.id}/payments`, {method: 'cash', amount: 100}),
    paymentRequest: await create(`/orders/${order.id}/payment-requests`, {amount: 200, channel: 'email'}),
    lead: await create('/leads', {customerId: customer.id, locationId, source: 'Walk-in'}),
  };
}

async function addSupplyRecords({adminClient: {create}, product, locationId, order}, warehouse) {
  const vendor = await create('/vendors', {name: 'Mill Supply', email: 'orders@mill.example.com'});
  const purchaseOrderInput = {vendorId: vendor.id, locationId, lines: [{productId: product.id, qtyOrdered: 50}]};
  const transferInput = {
    fromLocationId: warehouse.id,
    toLocationId: locationId,
    lines: [{productId: product.id, qty: 5}],
  };
  const sendPurchaseOrder = async () =>
    create(`/purchase-orders/${(await create('/purchase-orders', purchaseOrderInput)).id}/send`);
  const {id, lines} = await sendPurchaseOrder();
  return {
    vendor,
    partialPurchaseOrder: await create(`/purchase-orders/${id}/receive`, {lines: [{lineId: lines[0].id, qty: 30}]}),
    purchaseOrderInput: {...purchaseOrderInput, orderId: order.id},
    transferInput: {...transferInput, orderId: order.id},
    purchaseOrder: await create('/purchase-orders', purchaseOrderInput),
    sentPurchaseOrder: await sendPurchaseOrder(),
    transfer: await create('/transfers', transferInput),
    sentTransfer: await create(`/transfers/${(await create('/transfers', transferInput)).id}/send`),
  };
}

async function addWorkRecords({adminClient: {create}, jobInput, locationId}, clients) {
  const assignedJobInput = {...jobInput, assigneeIds: [clients.installer.user.id]};
  const addJob = () => create('/appointments', assignedJobInput);
  const tasksByRole = {};
  for (const role of ROLES) {
    tasksByRole[role] = await create('/tasks', {title: 'Call back', locationId, assigneeId: clients[role].user.id});
  }
  return {
    tasksByRole,
    jobInput: assignedJobInput,
    job: await addJob(),
    startedJob: await create(`/appointments/${(await addJob()).id}/start`),
  };
}

/** Assigned jobs notify three roles, and low stock notifies Inventory. */
async function notifyEveryRole({adminClient, salesClient, jobInput, product}, clients, warehouse) {
  const assigneeIds = [clients.admin.user.id, clients.sales.user.id];
  await salesClient.create('/appointments', {...jobInput, type: 'measurement', assigneeIds});
  await adminClient.put('/stock/reorder-point', {productId: product.id, locationId: warehouse.id, reorderPoint: 499});
}

/** One record of every kind at the showroom, staff who work there, and `remoteClients` who work only at an outlet. */
export async function createRouteFixture(server, adminTokens = undefined) {
  const fixture = await createJobFixture({server, adminTokens, onHand: 5000});
  const {adminClient, product, locationId} = fixture;
  const warehouse = await fixture.addLocation();
  const outlet = await fixture.addLocation('Outlet');
  await fixture.addStock(product.id, 500, {locationId: warehouse.id});
  const clients = {admin: adminClient, ...(await addStaff(fixture, [locationId, warehouse.id]))};
  await notifyEveryRole(fixture, clients, warehouse);
  const photo = await createPhoto();
  const {body: illustratedProduct} = await adminClient.upload(`/products/${product.id}/images`, photo, 'oak.jpg');
  const importId = randomUUID();
  await adminClient.upload('/imports/customers', Buffer.from('name\nNoor Haddad\n'), 'customers.csv', {id: importId});
  const resetLink = await adminClient.create(`/users/${fixture.salesClient.user.id}/password-reset-link`);
  await adminClient.put('/integrations/pos', {url: 'https://pos.test', apiKey: 'test-key'});

  return {
    ...fixture,
    ...(await addSalesRecords(fixture)),
    ...(await addSupplyRecords(fixture, warehouse)),
    ...(await addWorkRecords(fixture, clients)),
    clients,
    remoteClients: await addStaff(fixture, [outlet.id]),
    photo,
    importId,
    imageFileName: illustratedProduct.imageUrls[0].split('/').at(-1),
    resetToken: getLinkToken(resetLink.link),
    invite: await adminClient.create('/invites', {
      email: `${randomUUID()}@example.com`,
      role: 'sales',
      locationIds: [locationId],
    }),
    paymentConnection: (await adminClient.put('/integrations/payment', {})).body,
  };
}
