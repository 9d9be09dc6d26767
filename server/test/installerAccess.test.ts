import {once} from 'node:events';
import {io} from 'socket.io-client';
import {expect, onTestFinished, test} from 'vitest';
import {createJobFixture, createPhoto} from './support/jobs.ts';

const PRICE = 731.19;
const COST = 417.53;
const LEAD_VALUE = 86421.97;
const PAYMENT_AMOUNT = 1357.91;
const OTHER_ADDRESS = '7 Foundry Court';
const MONEY_FIELD_PATTERN = /"\w*(price|cost|total|amount|paid|discount|margin|balance)\w*":/i;

/** A business with every kind of priced record, and a second installer with a job, a checklist and a photo. */
async function createPricedFixture() {
  const fixture = await createJobFixture({onHand: 500, productFields: {price: PRICE, cost: COST}});
  const {salesClient, installerClient, customer, locationId, order, job, jobInput} = fixture;
  const otherInstaller = await fixture.addUser('installer');
  const otherJob = await salesClient.create('/appointments', {
    ...jobInput,
    address: OTHER_ADDRESS,
    assigneeIds: [otherInstaller.user.id],
  });
  const otherTask = await salesClient.create('/tasks', {
    title: `Keys for ${OTHER_ADDRESS}`,
    locationId,
    appointmentId: otherJob.id,
  });
  const {body: otherJobWithPhoto} = await otherInstaller.upload(
    `/appointments/${otherJob.id}/photos`,
    await createPhoto(),
    'site.jpg',
  );
  const task = await salesClient.create('/tasks', {
    title: 'Collect samples',
    locationId,
    orderId: order.id,
    assigneeId: installerClient.user.id,
  });
  const lead = await salesClient.create('/leads', {
    customerId: customer.id,
    locationId,
    source: 'Referral',
    value: LEAD_VALUE,
  });
  const quote = await salesClient.create('/quotes', fixture.documentInput);
  const paymentRequest = await salesClient.create(`/orders/${order.id}/payment-requests`, {
    amount: PAYMENT_AMOUNT,
    channel: 'email',
  });
  await salesClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: PAYMENT_AMOUNT});
  await salesClient.create(`/orders/${order.id}/reserve`);
  await otherInstaller.create(`/appointments/${otherJob.id}/problem`, {reason: `No access at ${OTHER_ADDRESS}`});

  const amounts = [PRICE, COST, LEAD_VALUE, PAYMENT_AMOUNT, order.subtotal, order.total];
  return {
    ...fixture,
    recordIds: [job, otherJob, task, otherTask, lead, quote, order, paymentRequest, customer, fixture.product].map(
      ({id}) => id,
    ),
    secrets: [
      ...amounts.flatMap(amount => [String(amount), amount.toLocaleString('en-US')]),
      paymentRequest.link.split('/').at(-1),
      OTHER_ADDRESS,
      otherJobWithPhoto.photoUrls[0],
    ],
  };
}

function listLeaks(text, secrets) {
  return [...secrets.filter(secret => text.includes(secret)), ...(text.match(MONEY_FIELD_PATTERN) ?? [])];
}

/** Calls every authenticated route with each of `recordIds`. Writes come last, since one of them ends the session. */
async function readEveryRoute({server, installerClient, recordIds}) {
  const routes = server.app.runtime.modules
    .flatMap(serverModule => serverModule.routes ?? [])
    .filter(route => route.permission !== 'public');
  const reads = routes.filter(route => route.method === 'get');
  const recordWrites = routes.filter(route => route.method !== 'get' && route.path.includes(':'));
  const otherWrites = routes.filter(route => !reads.includes(route) && !recordWrites.includes(route));
  const responseTexts = [];
  for (const route of [...reads, ...recordWrites, ...otherWrites]) {
    const paths = new Set(recordIds.map(id => route.path.replace(/:\w+/g, id)));
    const responses = await Promise.all([...paths].map(path => installerClient[route.method](path)));
    responseTexts.push(...responses.map(response => response.text));
  }
  return responseTexts.join('\n');
}

test("no route gives an installer a price, a payment link or another installer's job or file", async () => {
  const fixture = await createPricedFixture();

  const text = await readEveryRoute(fixture);

  expect(text).toContain(fixture.job.address);
  expect(listLeaks(text, fixture.secrets)).toEqual([]);
}, 60_000);

test("the change feed and its notifications give an installer no price, payment link or other installer's job", async () => {
  const {installerClient, job, secrets} = await createPricedFixture();

  const {changes} = await installerClient.create('/sync/pull', {cursors: {}});

  expect(changes.appointments.records).toMatchObject([{id: job.id}]);
  expect(changes.notifications.records).not.toEqual([]);
  expect(listLeaks(JSON.stringify(changes), secrets)).toEqual([]);
});

test('socket events carry no data', async () => {
  const {server, installerClient, salesClient, order} = await createJobFixture();
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: {accessToken: await installerClient.getAccessToken()},
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((...event) => events.push(JSON.stringify(event)));
  await once(socket, 'connect');

  await Promise.all([
    once(socket, 'pull'),
    salesClient.create(`/orders/${order.id}/payments`, {method: 'cash', amount: 200}),
  ]);

  expect(new Set(events)).toEqual(new Set(['["pull"]']));
});
