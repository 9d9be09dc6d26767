import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createBusinessFixture} from './support/business.ts';
import {createJobFixture, createPhoto, JOB_SIGNATURE} from './support/jobs.ts';

describe('booking', () => {
  test('keeps 9:00 in New York at 13:00Z when booked before the clock change and saved again', async () => {
    const {server, salesClient, jobInput} = await createJobFixture();
    server.setTime('2027-03-01T15:00:00Z');
    const job = await salesClient.create('/appointments', {...jobInput, start: '2027-03-15T09:00:00-04:00'});

    const {body: savedJob} = await salesClient.patch(`/appointments/${job.id}`, {start: job.start, notes: 'Side door'});

    expect([job.start, savedJob.start]).toEqual(['2027-03-15T13:00:00.000Z', '2027-03-15T13:00:00.000Z']);
  });

  test.each([
    ['equal to the start', '2027-03-15T13:00:00Z'],
    ['more than 60 days after the start', '2027-06-15T13:00:00Z'],
  ])('rejects an end %s', async (_description, end) => {
    const {salesClient, jobInput} = await createJobFixture();

    const response = await salesClient.post('/appointments', {...jobInput, end});

    expect(response.body.errors).toHaveProperty('end');
  });

  test('rejects an assignee of another location', async () => {
    const {salesClient, jobInput, addUser, addLocation} = await createJobFixture();
    const otherInstaller = await addUser('installer', [(await addLocation()).id]);

    const response = await salesClient.post('/appointments', {...jobInput, assigneeIds: [otherInstaller.user.id]});

    expect(response.body.code).toBe('invalid_assignee');
  });

  test('answers 404 for an assignee of another business', async () => {
    const {server, salesClient, jobInput} = await createJobFixture();
    const {adminClient} = await createBusinessFixture(server);

    const response = await salesClient.post('/appointments', {...jobInput, assigneeIds: [adminClient.user.id]});

    expect(response.status).toBe(404);
  });

  test("rejects another customer's order", async () => {
    const {salesClient, jobInput, addCustomer} = await createJobFixture();

    const response = await salesClient.post('/appointments', {...jobInput, customerId: (await addCustomer()).id});

    expect(response.body.errors).toHaveProperty('orderId');
  });

  test('lists a job of several days on its middle day', async () => {
    const {salesClient, jobInput} = await createJobFixture();
    const longJob = await salesClient.create('/appointments', {...jobInput, end: '2027-03-17T20:00:00Z'});

    const {body} = await salesClient.get('/appointments?from=2027-03-16T04:00:00Z&to=2027-03-17T04:00:00Z');

    expect(body.items.map(item => item.id)).toEqual([longJob.id]);
  });

  test('lists a job of the maximum length in its last hour', async () => {
    const {salesClient, jobInput} = await createJobFixture();
    const times = {start: '2027-04-01T12:00:00Z', end: '2027-05-31T12:00:00Z'};
    const longestJob = await salesClient.create('/appointments', {...jobInput, ...times});

    const {body} = await salesClient.get('/appointments?from=2027-05-31T11:00:00Z&to=2027-06-01T00:00:00Z');

    expect(body.items.map(item => item.id)).toEqual([longestJob.id]);
  });
});

describe('status', () => {
  test('logs each step of a job', async () => {
    const {installerClient, job} = await createJobFixture();
    await installerClient.create(`/appointments/${job.id}/start`);
    await installerClient.create(`/appointments/${job.id}/problem`, {reason: 'Wet subfloor'});

    const {events} = await installerClient.create(`/appointments/${job.id}/complete`);

    expect(events).toMatchObject([{kind: 'in_progress'}, {kind: 'problem', text: 'Wet subfloor'}, {kind: 'done'}]);
  });

  test('rejects a problem without a reason', async () => {
    const {installerClient, job} = await createJobFixture();

    const response = await installerClient.post(`/appointments/${job.id}/problem`, {reason: ' '});

    expect(response.status).toBe(422);
  });

  test('keeps a job done when a queued start arrives late', async () => {
    const {installerClient, salesClient, job} = await createJobFixture();
    await salesClient.create(`/appointments/${job.id}/complete`);

    const {status} = await installerClient.create(`/appointments/${job.id}/start`);

    expect(status).toBe('done');
  });

  test('refuses to start a cancelled job', async () => {
    const {installerClient, salesClient, job} = await createJobFixture();
    await salesClient.create(`/appointments/${job.id}/cancel`);

    const response = await installerClient.post(`/appointments/${job.id}/start`);

    expect(response.body.code).toBe('invalid_transition');
  });

  test('keeps the first sign-off', async () => {
    const {installerClient, job} = await createJobFixture();
    await installerClient.create(`/appointments/${job.id}/sign-off`, {signature: JOB_SIGNATURE});

    const {signOff} = await installerClient.create(`/appointments/${job.id}/sign-off`, {
      signature: {...JOB_SIGNATURE, signerName: 'Someone Else'},
    });

    expect(signOff.signature).toEqual(JOB_SIGNATURE);
  });
});

describe('installed order', () => {
  test('marks a delivered order installed when its last installation is done', async () => {
    const {installerClient, salesClient, order, job} = await createJobFixture({onHand: 200});
    await salesClient.create(`/orders/${order.id}/deliver`);

    await installerClient.create(`/appointments/${job.id}/complete`);

    expect((await salesClient.get(`/orders/${order.id}`)).body.fulfillment).toBe('installed');
  });

  test('marks an order installed when its delivery is recorded after the installation', async () => {
    const {installerClient, salesClient, order, job} = await createJobFixture({onHand: 200});
    await installerClient.create(`/appointments/${job.id}/complete`);

    const {fulfillment} = await salesClient.create(`/orders/${order.id}/deliver`);

    expect(fulfillment).toBe('installed');
  });
});

describe('copied fields', () => {
  async function pullAfter(client, action) {
    const {cursors} = await client.create('/sync/pull', {cursors: {}});
    await action();
    return (await client.create('/sync/pull', {cursors})).changes.appointments.records[0];
  }

  test('sends the reserved lot to the installer', async () => {
    const {installerClient, salesClient, order, product, addStock} = await createJobFixture();
    await addStock(product.id, 200, {lot: '4471'});

    const job = await pullAfter(installerClient, () => salesClient.create(`/orders/${order.id}/reserve`));

    expect(job.materials).toMatchObject([{name: 'Oak Plank', qty: 200, lots: ['4471'], isUnreserved: false}]);
  });

  test('keeps the lot after the delivery', async () => {
    const {installerClient, salesClient, order, product, addStock} = await createJobFixture();
    await addStock(product.id, 200, {lot: '4471'});

    const job = await pullAfter(installerClient, () => salesClient.create(`/orders/${order.id}/deliver`));

    expect(job.materials).toMatchObject([{lots: ['4471']}]);
  });

  test("sends the customer's new phone number to the installer", async () => {
    const {installerClient, salesClient, customer} = await createJobFixture();

    const job = await pullAfter(installerClient, () =>
      salesClient.patch(`/customers/${customer.id}`, {phone: '555-0100'}),
    );

    expect(job.customerPhone).toBe('555-0100');
  });

  test('sends the rooms measured at the address to the installer', async () => {
    const {
      installerClient,
      salesClient,
      customer,
      job: {address},
    } = await createJobFixture();
    const room = {
      id: randomUUID(),
      name: 'Hall',
      rectangles: [{lengthInches: 120, widthInches: 48, isSubtracted: false}],
    };

    const job = await pullAfter(installerClient, () =>
      salesClient.create(`/customers/${customer.id}/job-sites`, {address, rooms: [room]}),
    );

    expect(job.siteRooms).toEqual([room]);
  });

  test("sends the customer's new name for a job that is done", async () => {
    const {
      installerClient,
      salesClient,
      customer,
      job: {id},
    } = await createJobFixture();
    await installerClient.create(`/appointments/${id}/complete`);

    const job = await pullAfter(installerClient, () =>
      salesClient.patch(`/customers/${customer.id}`, {name: 'Maya Bell'}),
    );

    expect(job.customerName).toBe('Maya Bell');
  });

  test('flags the job of a cancelled order', async () => {
    const {installerClient, salesClient, order} = await createJobFixture();

    const job = await pullAfter(installerClient, () => salesClient.create(`/orders/${order.id}/cancel`));

    expect(job).toMatchObject({status: 'scheduled', isOrderCancelled: true});
  });
});

describe('reassignment', () => {
  async function createReassignedFixture() {
    const fixture = await createJobFixture();
    const {cursors} = await fixture.installerClient.create('/sync/pull', {cursors: {}});
    await fixture.salesClient.patch(`/appointments/${fixture.job.id}`, {assigneeIds: []});
    return {...fixture, cursors};
  }

  test("removes the job from the former assignee's device on the next pull", async () => {
    const {installerClient, job, cursors} = await createReassignedFixture();

    const {changes} = await installerClient.create('/sync/pull', {cursors});

    expect(changes.appointments).toMatchObject({records: [], deletedIds: [job.id]});
  });

  test("keeps the former assignee's queued note and photo", async () => {
    const {installerClient, salesClient, job} = await createReassignedFixture();

    await installerClient.create(`/appointments/${job.id}/notes`, {text: 'Kitchen is down'});
    await installerClient.upload(`/appointments/${job.id}/photos`, await createPhoto(), 'site.jpg');

    expect((await salesClient.get(`/appointments/${job.id}`)).body).toMatchObject({
      events: [{text: 'Kitchen is down', by: installerClient.user.id}],
      photos: [{by: installerClient.user.id}],
    });
  });

  test('answers the former assignee with only the id', async () => {
    const {installerClient, job} = await createReassignedFixture();

    const body = await installerClient.create(`/appointments/${job.id}/notes`, {text: 'Kitchen is down'});

    expect(body).toEqual({id: job.id});
  });

  test('refuses a status change from the former assignee', async () => {
    const {installerClient, job} = await createReassignedFixture();

    const response = await installerClient.post(`/appointments/${job.id}/complete`);

    expect(response.status).toBe(403);
  });

  test('refuses a note from an installer who was never assigned', async () => {
    const {addUser, job} = await createJobFixture();
    const otherInstaller = await addUser('installer');

    const response = await otherInstaller.post(`/appointments/${job.id}/notes`, {text: 'Hello'});

    expect(response.status).toBe(403);
  });
});
