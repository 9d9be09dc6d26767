import {defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('field', 'admin', async ({device, capture, size}) => {
  await device.openTab('Pipeline');
  if (size !== 'phone') {
    const leadCard = device.getByRole('button', /Northgate Offices/);
    await leadCard.locator('img').waitFor({state: 'attached'});
  }
  await capture('pipeline');
  await device.press(/Hannah Weiss/);
  await capture('lead');
  await device.press('Move to');
  await device.page.getByRole('dialog').getByText('Lost', {exact: true}).click();
  await capture('lost-reason');
  await device.press('Close');
  await device.press('Add lead');
  await device.press('Save');
  await capture('lead-form');
  await device.press('Close');
  await device.openTab('Calendar');
  await device.choose('Week');
  await capture('calendar-week');
  await device.choose('Day');
  await capture('calendar-day');
  await device.choose('Installers');
  await capture('calendar-installers');
  await device.press('New appointment');
  await device.getByRole('checkbox', 'Kofi Asante').click();
  await device.getByText(/^Installers read this/).scrollIntoViewIfNeeded();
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
  await device.press('Complete job');
  await capture('job-completion');
  await device.press('Cancel');
  await device.goOffline();
  await device.press('Add note');
  await device.fill('Note', 'Hall is down. Transitions tomorrow.');
  await device.press('Save');
  await device.getByText('Get sign-off').scrollIntoViewIfNeeded();
  await capture('job-log-pending');
});

defineLongTextScreenshots('field', 'admin', async ({device, capture, business}) => {
  await device.openTab('Pipeline');
  await device.getByRole('button', /The Residences/).scrollIntoViewIfNeeded();
  await capture('long-pipeline');
  await device.press(/The Residences/);
  await capture('long-lead');
  await device.press('Close');
  await device.openTab('Calendar');
  await device.choose('Week');
  await capture('long-calendar-week');
  await device.openLink(`floorwright://jobs/${business.job.id}`);
  await capture('long-job');
  await device.press('More actions');
  await device.press('Edit appointment');
  await capture('long-appointment-form');
});
