import {DEMO_LOGINS, DEMO_PASSWORD} from '../dev/server/logins.ts';
import {createInvite, followEmailedLink, openProfile} from './support/accounts.ts';
import {expect, test} from './support/fixtures.ts';

const NEW_PASSWORD = 'a password of my own';

async function openStaff(device) {
  await device.openTab('Settings');
  await device.press(/^Staff/);
}

test('an invited user follows the link from the inbox and signs in with that role', async ({openDevice, server}) => {
  const adminDevice = await openDevice({role: 'admin'});
  await openStaff(adminDevice);
  await adminDevice.press('Invite');
  await adminDevice.fill('Email', 'noor@example.com');
  await adminDevice.choose('Inventory');
  await adminDevice.press('Send invitation');

  const device = await openDevice();
  await followEmailedLink(device, server, 'noor@example.com');
  await device.fill('Your name', 'Noor Haddad');
  await device.fill('Password', NEW_PASSWORD);
  await device.press('Join the team');

  await expect(device.getByRole('tab', 'Inventory')).toBeVisible();
  await expect(device.getByRole('tab', 'Settings')).toHaveCount(0);
  await adminDevice.expectText('Noor Haddad');
});

test('a revoked invitation says so when its link is pasted', async ({openDevice, api}) => {
  const invite = await createInvite(api, 'noor@example.com');
  const adminDevice = await openDevice({role: 'admin'});
  await openStaff(adminDevice);
  await adminDevice.press(/noor@example.com/);
  await adminDevice.press('Revoke invitation');
  await adminDevice.press('Revoke');
  await adminDevice.expectText('Invitation revoked');

  const device = await openDevice();
  await device.press('I have an invitation');
  await device.fill('Invitation link', invite.link);
  await device.press('Continue');

  await device.expectText(/already used, withdrawn or has expired/);
});

test('a link opened while someone is signed in offers to sign out first', async ({openDevice, api, server}) => {
  await createInvite(api, 'noor@example.com');
  const device = await openDevice({role: 'inventory'});

  await followEmailedLink(device, server, 'noor@example.com');
  await device.press('Sign out');

  await device.expectText('Sales · noor@example.com');
});

test('a deactivated user’s open device returns to Sign in', async ({openDevice}) => {
  const salesDevice = await openDevice({role: 'sales'});
  const adminDevice = await openDevice({role: 'admin'});
  await openStaff(adminDevice);

  await adminDevice.press(new RegExp(DEMO_LOGINS.sales.name));
  await adminDevice.press('Deactivate');
  await adminDevice.expectText(`Deactivate ${DEMO_LOGINS.sales.name}?`);
  await adminDevice.press('Deactivate');

  await salesDevice.expectText(/You were signed out/);
});

test('a role change replaces the tabs on the user’s open device', async ({openDevice}) => {
  const salesDevice = await openDevice({role: 'sales'});
  const adminDevice = await openDevice({role: 'admin'});
  await openStaff(adminDevice);

  await adminDevice.press(new RegExp(DEMO_LOGINS.sales.name));
  await adminDevice.choose('Inventory');
  await adminDevice.press('Save');

  await expect(salesDevice.getByRole('tab', 'Inventory')).toBeVisible();
});

test('a forgotten password is replaced from the emailed link', async ({openDevice, server}) => {
  const device = await openDevice({size: 'phone'});
  await device.fill('Email', DEMO_LOGINS.sales.email);
  await device.press('Forgot password?');
  await device.press('Send link');

  await followEmailedLink(device, server, DEMO_LOGINS.sales.email);
  await device.fill('New password', NEW_PASSWORD);
  await device.press('Save and sign in');

  await device.expectText(/^Live$/);
});

test('a password change signs out the user’s other device', async ({openDevice}) => {
  const otherDevice = await openDevice({role: 'admin'});
  const device = await openDevice({role: 'admin'});
  await openProfile(device);

  await device.press('Change password');
  await device.fill('Current password', DEMO_PASSWORD);
  await device.fill('New password', NEW_PASSWORD);
  await device.press('Save');

  await otherDevice.expectText(/You were signed out/);
});

test('the chosen theme survives a restart', async ({openDevice}) => {
  const device = await openDevice({role: 'admin'});
  await openProfile(device);

  await device.choose('Dark');
  await device.page.reload();
  await openProfile(device);

  await expect(device.getByRole('heading', 'Profile')).toHaveCSS('color', 'rgb(241, 245, 249)');
});
