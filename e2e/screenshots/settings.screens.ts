import {createInvite} from '../support/accounts.ts';
import {captureSheet, closeDetail, defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';

async function switchSection(context, name) {
  await closeDetail(context);
  await context.device.press(name);
}

defineScreenshots('settings', 'admin', async context => {
  const {device, capture, api} = context;
  await createInvite(api, 'noor.haddad@example.com');
  await device.openTab('Settings');
  await capture('menu');
  await device.press(/^Business/);
  await capture('business');
  await captureSheet(context, 'branding', 'Edit business');
  await captureSheet(context, 'terms', 'Edit terms');
  await captureSheet(context, 'waste', 'Edit presets');
  await switchSection(context, /^Locations/);
  await captureSheet(context, 'location', /^Riverside Showroom/);
  await switchSection(context, /^Staff/);
  await capture('staff');
  await captureSheet(context, 'invite', 'Invite');
  await captureSheet(context, 'member', /Sam Moreno/);
  await captureSheet(context, 'invitation', /noor.haddad/);

  await device.goOffline();
  await capture('staff-offline');
  await switchSection(context, /^Locations/);
  await device.press(/^North Warehouse/);
  await device.fill('Sales tax', '45');
  await device.press('Save');
  await capture('location-errors');
  await device.fill('Sales tax', '8.875');
  await device.press('Save');
  await capture('locations-pending-sync');
});

defineLongTextScreenshots('settings', 'admin', async context => {
  const {device, capture} = context;
  await device.openTab('Settings');
  await device.press(/^Business/);
  await capture('business-long-text');
  await switchSection(context, /^Locations/);
  await capture('locations-long-text');
  await switchSection(context, /^Staff/);
  await capture('staff-long-text');
  await captureSheet(context, 'member-long-text', /Bartholomew/);
  await switchSection(context, /^Your profile/);
  await capture('profile-long-text');
});
