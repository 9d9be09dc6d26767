import {expect, test} from './support/fixtures.ts';

async function openBookingForm(device, customerName) {
  await device.openTab('Calendar');
  await device.press('New appointment');
  await device.press('Customer');
  await device.fill('Search customers', customerName);
  await device.press(new RegExp(customerName));
}

async function getJob(api, customerName) {
  return (await api.listItems('/appointments')).find(job => job.customerName === customerName);
}

function listDeviceEvents(page) {
  return page.evaluate(() => Object.values(JSON.parse(localStorage.getItem('preview.calendarEvents') ?? '{}')));
}

for (const timezoneId of ['America/New_York', 'Asia/Tokyo']) {
  test(`March 15 at 9:00 in New York is 13:00Z when booked and saved again on a device in ${timezoneId}`, async ({
    openDevice,
    api,
  }) => {
    await api.admin.send('PATCH', `/locations/${(await api.getLocation()).id}`, {timeZone: 'America/New_York'});
    const device = await openDevice({role: 'sales', timezoneId});
    await openBookingForm(device, 'Rosa Delgado');
    await device.fill('Start date', '2027-03-15');
    await device.press('Book');
    await expect.poll(() => getJob(api, 'Rosa Delgado')).toMatchObject({start: '2027-03-15T13:00:00.000Z'});

    await device.press(/Rosa Delgado.*9:00 AM – 10:00 AM/);
    await device.press('More actions');
    await device.press('Edit appointment');
    await device.fill('Instructions for the crew', 'Side door');
    await device.press('Save');

    await expect
      .poll(() => getJob(api, 'Rosa Delgado'))
      .toMatchObject({start: '2027-03-15T13:00:00.000Z', notes: 'Side door'});
  });
}

test('the day view of March 14, which has 23 hours, is right on a device in another time zone', async ({
  openDevice,
  api,
}) => {
  const {id: locationId} = await api.admin.send('PATCH', `/locations/${(await api.getLocation()).id}`, {
    timeZone: 'America/New_York',
  });
  const {id: customerId} = await api.getCustomer('Noah Lindqvist');
  const nextDayVisit = {start: '2027-03-15T04:15:00Z', end: '2027-03-15T04:45:00Z'};
  await api.sales.post('/appointments', {
    type: 'measurement',
    customerId,
    locationId,
    address: '54 Canal Street',
    assigneeIds: [],
    ...nextDayVisit,
  });
  const device = await openDevice({role: 'sales', timezoneId: 'Asia/Tokyo'});
  await openBookingForm(device, 'Rosa Delgado');
  await device.fill('Start date', '2027-03-14');
  await device.press('Book');

  await device.choose('Day');

  await device.expectText('Sunday, March 14');
  await device.expectNoText('Noah Lindqvist');
  const block = await device.getByRole('button', /Rosa Delgado/).boundingBox();
  const hourLabel = await device.getByText(/^9 AM$/).boundingBox();
  expect(Math.abs(block.y - hourLabel.y)).toBeLessThan(10);
});

test('the form warns of a double booking and of unreserved materials', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await openBookingForm(device, 'Priya Raman');

  await device.choose('Install');
  await device.choose(/Linen Ash/);
  await device.getByRole('checkbox', 'Kofi Asante').click();

  await device.expectText(/Kofi Asante is already booked: Install · Linden & Vale Builders/);
  await device.expectText(/Materials are not reserved yet: Linen Ash/);
});

test('the device calendar follows a move and a cancellation, without duplicates', async ({openDevice, api}) => {
  const device = await openDevice({role: 'installer'});
  await device.openTab('Calendar');
  await device.getByRole('switch', 'Sync to device calendar').click();
  await expect.poll(() => listDeviceEvents(device.page)).toHaveLength(3);
  await device.page.reload();

  await api.sales.post(`/appointments/${(await getJob(api, 'Grace Adeyemi')).id}/cancel`, {});
  await api.sales.send('PATCH', `/appointments/${(await getJob(api, 'Priya Raman')).id}`, {address: '1 New Street'});

  await expect
    .poll(() => listDeviceEvents(device.page))
    .toMatchObject([{title: 'Install · Tomás Herrera'}, {title: 'Install · Priya Raman', location: '1 New Street'}]);
});

test('denied calendar access leaves the toggle off, with a message', async ({openDevice}) => {
  const device = await openDevice({role: 'installer'});
  await device.page.evaluate(() => localStorage.setItem('preview.deniedPermissions', '["calendar"]'));
  await device.openTab('Calendar');

  await device.getByRole('switch', 'Sync to device calendar').click();

  await device.expectText(/Calendar access is off/);
  await expect(device.getByRole('switch', 'Sync to device calendar')).not.toBeChecked();
});

test('Schedule install books an installation of several days for the order', async ({openDevice, api}) => {
  const device = await openDevice({role: 'sales'});
  await device.openTab('Orders');
  await device.page
    .getByRole('button', {name: /Maya Okafor/})
    .filter({visible: true})
    .first()
    .click();

  await device.press('Schedule install');
  await device.fill('Start date', '2030-06-03');
  await device.fill('End date', '2030-06-05');
  await device.press(/^Book( anyway)?$/);

  await expect
    .poll(() => getJob(api, 'Maya Okafor'))
    .toMatchObject({
      type: 'installation',
      orderId: expect.any(String),
      start: '2030-06-03T14:00:00.000Z',
      end: '2030-06-05T20:00:00.000Z',
    });
});

test('an empty week offers to book an appointment in it', async ({openDevice}) => {
  const device = await openDevice({role: 'sales'});
  await device.openTab('Calendar');
  await device.choose('Week');
  for (let weekCount = 0; weekCount < 4; weekCount++) {
    await device.press('Next week');
  }

  await device.press('Book appointment');

  await expect(device.getByRole('dialog', 'New appointment')).toBeVisible();
});
