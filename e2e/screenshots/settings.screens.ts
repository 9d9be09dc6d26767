import {createInvite, followEmailedLink} from '../support/accounts.ts';
import {chooseImportFixture, openImport} from '../support/imports.ts';
import {defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('settings', 'admin', async ({device, capture, size, api}) => {
  async function captureSheet(buttonName, captureName) {
    await device.press(buttonName);
    await capture(captureName);
    await device.press('Close');
  }
  async function openSection(name) {
    if (size !== 'tablet') {
      await device.press('Back');
    }
    await device.press(name);
  }

  await createInvite(api, 'noor.haddad@example.com');
  await device.openTab('Settings');
  await capture('menu');
  await device.press(/^Business/);
  await capture('business');
  await captureSheet('Edit business', 'branding');
  await captureSheet('Edit terms', 'terms');
  await captureSheet('Edit presets', 'waste');
  await openSection(/^Locations/);
  await capture('locations');
  await captureSheet(/^Riverside Showroom/, 'location');
  await openSection(/^Staff/);
  await capture('staff');
  await captureSheet('Invite', 'invite');
  await captureSheet(/Sam Moreno/, 'member');
  await captureSheet(/noor.haddad/, 'invitation');
  await openSection(/^Your profile/);
  await capture('profile');
});

defineScreenshots('import', 'admin', async ({device, capture}) => {
  await openImport(device);
  await capture('file');
  await chooseImportFixture(device, 'price-book.xlsx');
  await device.expectText('Check the columns');
  await capture('columns');
  await device.press('Preview');
  await device.expectText('Rounded to 4 decimals');
  await capture('preview');
  await device.press('Import 2 products');
  await device.expectText('2 products imported');
  await device.choose('Refused: 1');
  await capture('done');
});

defineScreenshots('account', undefined, async ({device, capture, api, server}) => {
  await device.press('Forgot password?');
  await device.fill('Email', 'sales@example.com');
  await device.press('Send link');
  await capture('forgot-password');
  const invite = await createInvite(api, 'noor@example.com');
  await device.page.goto(invite.link);
  await capture('invitation-page');
  await followEmailedLink(device, server, 'noor@example.com');
  await device.expectText('Join the team');
  await capture('accept-invitation');
});
