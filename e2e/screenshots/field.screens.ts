import {defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('field', 'admin', async ({device, capture}) => {
  await device.openTab('Pipeline');
  await capture('pipeline');
  await device.press(/Hannah Weiss/);
  await capture('lead');
  await device.press('Close');
  await device.press('Add lead');
  await capture('lead-form');
  await device.press('Close');
  await device.openTab('Calendar');
  await device.choose('Week');
  await capture('calendar-week');
  await device.choose('Installers');
  await capture('calendar-installers');
  await device.press('New appointment');
  await device.getByRole('checkbox', 'Kofi Asante').click();
  await capture('appointment-form');
  await device.press('Close');
  await device.press('Discard');
  await device.press(/Linden & Vale/);
  await capture('job-problem');
  await device.press('Add item');
  await capture('task-form');
});

defineScreenshots('field', 'installer', async ({device, capture}) => {
  await device.expectText('Install · Tomás Herrera');
  await capture('my-jobs');
  await device.press(/Tomás Herrera/);
  await capture('job');
  await device.getByText('Get sign-off').scrollIntoViewIfNeeded();
  await capture('job-log');
});
