import {createInvite} from '../support/accounts.ts';
import {defineLongTextScreenshots, defineScreenshots} from '../support/screenshots.ts';

function createSettingsActions({device, capture, size}) {
  return {
    async captureSheet(buttonName, captureName) {
      await device.press(buttonName);
      await capture(captureName);
      await device.press('Close');
    },
    async switchSection(name) {
      if (size !== 'tablet') {
        await device.press('Back');
      }
      await device.press(name);
    },
  };
}

defineScreenshots('settings', 'admin', async context => {
  const {device, capture, api} = context;
  const {captureSheet, switchSection} = createSettingsActions(context);
  await createInvite(api, 'noor.haddad@example.com');
  await device.openTab('Settings');
  await capture('menu');
  await device.press(/^Business/);
  await capture('business');
  await captureSheet('Edit business', 'branding');
  await captureSheet('Edit terms', 'terms');
  await captureSheet('Edit presets', 'waste');
  await switchSection(/^Locations/);
  await captureSheet(/^Riverside Showroom/, 'location');
  await switchSection(/^Staff/);
  await capture('staff');
  await captureSheet('Invite', 'invite');
  await captureSheet(/Sam Moreno/, 'member');
  await captureSheet(/noor.haddad/, 'invitation');

  await device.goOffline();
  await capture('staff-offline');
  await switchSection(/^Locations/);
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
  const {captureSheet, switchSection} = createSettingsActions(context);
  await device.openTab('Settings');
  await device.press(/^Business/);
  await capture('business-long-text');
  await switchSection(/^Locations/);
  await capture('locations-long-text');
  await switchSection(/^Staff/);
  await capture('staff-long-text');
  await captureSheet(/Bartholomew/, 'member-long-text');
  await switchSection(/^Your profile/);
  await capture('profile-long-text');
});
