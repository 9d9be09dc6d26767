import {expect, test} from './support/fixtures.ts';
import {drawSignature} from './support/signature.ts';

const PHOTO_PATH = 'dev/demo-catalog/images/lv-2020-swatch.jpg';

async function getJob(api, customerName) {
  return (await api.listItems('/appointments')).find(job => job.customerName === customerName);
}

async function addNoteAndPhoto(device, text) {
  await device.press('Add note');
  await device.fill('Note', text);
  await device.press('Save');
  const [fileChooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.press('Choose photo')]);
  await fileChooser.setFiles(PHOTO_PATH);
  await expect(device.getByRole('button', 'Photo 2 of 2')).toBeVisible();
}

test('acceptance check 10: an installer sees only their own jobs, and no prices', async ({openDevice}) => {
  const device = await openDevice({role: 'installer'});

  await device.expectText('Install · Tomás Herrera');
  await device.expectText('Coastal Grey Oak');
  await device.openTab('Calendar');
  await device.expectText('Tomás Herrera');

  await expect(device.page.locator('body')).not.toContainText(/\$|Linden & Vale|Hannah Weiss/);
});

test('an installer finishes a job offline, and the office gets all of it', async ({openDevice, api}) => {
  const device = await openDevice({role: 'installer', size: 'phone'});
  await device.press(/Tomás Herrera/);
  await device.expectText('Test subfloor moisture');
  await device.goOffline();

  await device.getByRole('checkbox', 'Test subfloor moisture').click();
  await addNoteAndPhoto(device, 'Hall is down.');
  await device.press('Get sign-off');
  await drawSignature(device.page);
  await device.press('Sign off');
  await device.expectText('Sign-off saved');
  await device.press('Complete job');
  await device.expectText('2 checklist items are still open.');
  await device.press('Complete job');
  await device.expectText('Job completed');
  await device.goOnline();

  await expect
    .poll(() => getJob(api, 'Tomás Herrera'))
    .toMatchObject({
      status: 'done',
      events: expect.arrayContaining([expect.objectContaining({text: 'Hall is down.'})]),
      photos: [{}, {}],
      signOff: {signature: {signerName: 'Tomás Herrera'}},
    });
});

test('a job reassigned while its installer is offline leaves the device, and the note and photo are kept', async ({
  openDevice,
  api,
}) => {
  const device = await openDevice({role: 'installer', timezoneId: 'Asia/Tokyo'});
  await device.expectText('Coastal Grey Oak');
  await device.goOffline();
  await device.press('Problem');
  await device.choose('Subfloor not ready');
  await device.press('Report problem');
  await addNoteAndPhoto(device, 'Moisture reads 7%.');
  await api.sales.send('PATCH', `/appointments/${(await getJob(api, 'Tomás Herrera')).id}`, {assigneeIds: []});

  await device.goOnline();

  await device.expectNoText('Tomás Herrera');
  await expect
    .poll(() => getJob(api, 'Tomás Herrera'))
    .toMatchObject({
      events: expect.arrayContaining([expect.objectContaining({text: 'Moisture reads 7%.'})]),
      photos: [{}, {}],
    });
});

test('an installer gets a reminder an hour before a job', async ({openDevice, api}) => {
  const {page} = await openDevice({role: 'installer'});
  const job = await getJob(api, 'Priya Raman');

  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('preview.reminders'))))
    .toContainEqual(
      expect.objectContaining({title: 'Install · Priya Raman', showAtMs: Date.parse(job.start) - 3_600_000}),
    );
});

test('a task that the office assigns appears on My Jobs', async ({openDevice}) => {
  const officeDevice = await openDevice({role: 'sales'});
  const installerDevice = await openDevice({role: 'installer', size: 'phone'});

  await officeDevice.press('Add task');
  await officeDevice.fill('What needs doing', 'Pick up the stair noses');
  await officeDevice.choose('Luis Barrera');
  await officeDevice.press('Save');

  await expect(installerDevice.getByRole('checkbox', /Pick up the stair noses.*Due today/)).toBeVisible();
});
