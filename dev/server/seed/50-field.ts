import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {getLocalDate} from '../../../server/src/domain/time.ts';
import type {SessionTokens} from '../../../server/src/modules/sessions/schemas.ts';
import {createApiClient} from '../apiClient.ts';
import {DEMO_PASSWORD} from '../logins.ts';
import {DEMO_TIME_ZONE, type DemoDealer, type SeedStep} from './demoDealer.ts';

const SITE_PHOTO_URL = new URL('../../demo-catalog/images/lv-2020-room.jpg', import.meta.url);
const INSTALL_CHECKLIST = ['Test subfloor moisture', 'Check lot numbers on every box', 'Fit transitions and trim'];

const PROSPECTS = [
  {name: 'Elm Street Café', address: '80 Elm Street', source: 'Website', value: 9000, dayOffset: -2},
  {name: 'Hannah Weiss', address: '3 Birch Close', source: 'Referral', value: 2800, dayOffset: -5},
  {name: 'Owen Gallagher', address: '19 Tanner Row', source: 'Phone', value: 8250, dayOffset: -3, stage: 'measured'},
  {
    name: 'Northgate Offices',
    address: '1 Northgate Plaza',
    source: 'Repeat',
    dayOffset: -4,
    quotedSku: 'CP-5040',
    area: 3200,
  },
  {name: 'Amara Diallo', address: '240 Cedar Walk', source: 'Walk-in', dayOffset: -6, quotedSku: 'TL-4070', area: 180},
  {name: 'Felix Brandt', address: '12 Orchard Way', source: 'Website', dayOffset: -12, quotedSku: 'HW-1080', area: 340},
  {name: 'Marcus Bell', address: '905 Ferry Road', source: 'Walk-in', value: 4480, dayOffset: -1, stage: 'installed'},
  {name: 'Yuki Tanaka', address: '77 Linden Court', source: 'Referral', value: 9140, dayOffset: -9, stage: 'completed'},
  {name: 'Paul Demir', address: '8 Mill Pond Lane', source: 'Phone', value: 3100, dayOffset: -14, stage: 'lost'},
];

const PAST_APPOINTMENTS = [
  {type: 'consultation', customerName: 'Hannah Weiss', dayOffset: -5, hour: 11, hourCount: 1.5},
  {type: 'measurement', customerName: 'Northgate Offices', dayOffset: -4, hour: 8.5, hourCount: 2.5},
  {type: 'measurement', customerName: 'Owen Gallagher', dayOffset: -3, hour: 13, hourCount: 1.5},
  {type: 'installation', customerName: 'Marcus Bell', dayOffset: -1, hour: 8, hourCount: 7},
];

async function addLead({clients, locationIds}: DemoDealer, customerId: string, source: string, value = 0) {
  return clients.sales.post('/leads', {customerId, locationId: locationIds.showroom, source, value});
}

async function seedProspects(dealer: DemoDealer): Promise<void> {
  const {sales} = dealer.clients;
  for (const [index, {name, address, source, value, dayOffset, stage, quotedSku, area}] of PROSPECTS.entries()) {
    dealer.setClock(dayOffset);
    const customer = await sales.post('/customers', {name, address, phone: `(737) 555-01${20 + index * 7}`});
    dealer.customers.push({id: customer.id, name, address});
    const lead = await addLead(dealer, customer.id, source, value);
    if (stage) {
      await sales.post(`/leads/${lead.id}/move`, {stage, lostReason: 'Chose a competitor'});
    }
    if (quotedSku) {
      const quote = await sales.post('/quotes', dealer.buildDocument(name, {[quotedSku]: area}));
      await sales.post(`/quotes/${quote.id}/send`, {channel: 'sms'});
    }
  }
}

async function addSecondInstaller({server, clients, locationIds}: DemoDealer): Promise<string> {
  const invite = {email: 'kofi@example.com', role: 'installer', locationIds: [locationIds.showroom]};
  const {link} = await clients.admin.post<{link: string}>('/invites', invite);
  const account = {token: link.split('/').at(-1), name: 'Kofi Asante', password: DEMO_PASSWORD};
  return (await createApiClient(server.url).post<SessionTokens>('/auth/accept-invite', account)).user.id;
}

/** `roomSizes` holds each room's length and width in feet. */
async function placeOrder(
  dealer: DemoDealer,
  customerName: string,
  sku: string,
  roomSizes: Record<string, [number, number]>,
) {
  const customerId = dealer.getCustomerId(customerName);
  const rooms = Object.entries(roomSizes).map(([name, [length, width]]) => ({
    id: randomUUID(),
    name,
    rectangles: [{lengthInches: length * 12, widthInches: width * 12, isSubtracted: false}],
  }));
  const lines = [
    {productId: dealer.getProduct(sku).id, requestedQty: 1, wastePercent: 8, rooms},
    {productId: dealer.getProduct('AC-6020').id, requestedQty: rooms.length},
  ];
  await addLead(dealer, customerId, 'Referral');
  const order = await dealer.clients.sales.post('/orders', {
    customerId,
    locationId: dealer.locationIds.showroom,
    lines,
  });
  return order.id;
}

async function seedSchedule(dealer: DemoDealer, secondInstallerId: string): Promise<void> {
  const {clients, userIds, locationIds, getTime} = dealer;
  const locationId = locationIds.showroom;
  const bookAppointment = (
    type: string,
    customerName: string,
    assigneeId: string,
    start: string,
    end: string,
    fields = {},
  ) =>
    clients.sales.post('/appointments', {
      ...{type, locationId, start, end, ...fields},
      customerId: dealer.getCustomerId(customerName),
      address: dealer.customers.find(({name}) => name === customerName)?.address,
      assigneeIds: [assigneeId],
    });
  const reserveOrder = (orderId: string) =>
    clients.admin.post(`/orders/${orderId}/reserve`, {allowPartial: true, allowMixedLots: true});

  dealer.setClock(-3);
  const vinylOrderId = await placeOrder(dealer, 'Tomás Herrera', 'LV-2020', {Kitchen: [18, 16], Hall: [22, 4]});
  const tileOrderId = await placeOrder(dealer, 'Linden & Vale Builders', 'TL-4050', {Lobby: [20, 14]});
  const laminateOrderId = await placeOrder(dealer, 'Priya Raman', 'LM-3020', {
    'Living room': [21, 16],
    Study: [12, 11],
  });
  await reserveOrder(vinylOrderId);
  await reserveOrder(tileOrderId);

  const vinylJob = await bookAppointment(
    'installation',
    'Tomás Herrera',
    userIds.installer,
    getTime(0, 8),
    getTime(0, 14.5),
    {
      orderId: vinylOrderId,
      notes: 'Park on the street. Run the planks toward the back door.',
    },
  );
  const tileJob = await bookAppointment(
    'installation',
    'Linden & Vale Builders',
    secondInstallerId,
    getTime(0, 9.5),
    getTime(0, 13.5),
    {orderId: tileOrderId},
  );
  await bookAppointment('installation', 'Priya Raman', userIds.installer, getTime(2, 8), getTime(3, 15), {
    orderId: laminateOrderId,
  });
  await bookAppointment('measurement', 'Hannah Weiss', userIds.sales, getTime(0, 9), getTime(0, 10.5));
  await bookAppointment('measurement', 'Ines Carvalho', userIds.sales, getTime(0, 13), getTime(0, 14.5));
  await bookAppointment('measurement', 'Grace Adeyemi', userIds.installer, getTime(1, 10), getTime(1, 11.5));
  await bookAppointment('consultation', 'Elm Street Café', userIds.admin, getTime(0, 10.5), getTime(0, 12));
  await bookAppointment('consultation', 'Joon Park', userIds.admin, getTime(0, 15.5), getTime(0, 17));
  await bookAppointment('consultation', 'Amara Diallo', userIds.sales, getTime(1, 14), getTime(1, 15.5));
  await bookAppointment('measurement', 'Elm Street Café', userIds.sales, getTime(4, 9), getTime(4, 11));
  for (const {type, customerName, dayOffset, hour, hourCount} of PAST_APPOINTMENTS) {
    const assigneeId = type === 'installation' ? secondInstallerId : userIds.sales;
    dealer.setClock(dayOffset, hour + hourCount);
    const {id} = await bookAppointment(
      type,
      customerName,
      assigneeId,
      getTime(dayOffset, hour),
      getTime(dayOffset, hour + hourCount),
    );
    await clients.sales.post(`/appointments/${id}/complete`);
  }
  for (const title of INSTALL_CHECKLIST) {
    await clients.sales.post('/tasks', {title, locationId, appointmentId: vinylJob.id});
  }

  dealer.setClock(0, 8.1);
  await clients.installer.post(`/appointments/${vinylJob.id}/start`, {});
  dealer.setClock(0, 10);
  const photoForm = new FormData();
  photoForm.append('file', new Blob([readFileSync(SITE_PHOTO_URL)]), 'site.jpg');
  await clients.installer.post(`/appointments/${vinylJob.id}/photos`, photoForm);
  await clients.installer.post(`/appointments/${vinylJob.id}/notes`, {text: 'Subfloor is level. Kitchen is down.'});
  await createApiClient(dealer.server.url, 'kofi@example.com').post(`/appointments/${tileJob.id}/problem`, {
    reason: 'The slab is still too damp to tile.',
  });
}

async function seedTasks({clients, userIds, locationIds, getCustomerId, getTime, setClock}: DemoDealer): Promise<void> {
  const tasks = [
    {title: 'Follow up on the herringbone quote', role: 'sales', dayOffset: -1, customerName: 'Felix Brandt'},
    {title: 'Drop off tile samples', role: 'sales', dayOffset: 1, customerName: 'Amara Diallo'},
    {title: 'Agree a new date for the lobby', role: 'admin', dayOffset: 0, customerName: 'Linden & Vale Builders'},
    {title: 'Count the carpet rolls', role: 'inventory', dayOffset: 2},
    {title: 'Return the floor sander', role: 'installer', dayOffset: 1},
  ] as const;
  setClock(-2);
  for (const task of tasks) {
    await clients.admin.post('/tasks', {
      title: task.title,
      locationId: locationIds.showroom,
      assigneeId: userIds[task.role],
      dueDate: getLocalDate(getTime(task.dayOffset, 12), DEMO_TIME_ZONE),
      customerId: 'customerName' in task ? getCustomerId(task.customerName) : null,
    });
  }
}

export const seedFieldWork: SeedStep = async dealer => {
  const secondInstallerId = await addSecondInstaller(dealer);
  await addLead(dealer, dealer.getCustomerId('Joon Park'), 'Walk-in', 7500);
  await seedProspects(dealer);
  await seedTasks(dealer);
  await seedSchedule(dealer, secondInstallerId);
};
