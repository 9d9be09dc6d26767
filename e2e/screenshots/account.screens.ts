import {DEMO_LOGINS} from '../../dev/server/logins.ts';
import {createInvite, followEmailedLink, openProfile} from '../support/accounts.ts';
import {defineScreenshots} from '../support/screenshots.ts';

defineScreenshots('account', undefined, async ({device, capture, api, server}) => {
  await device.fill('Email', 'sales@example.com');
  await device.fill('Password', 'not the password');
  await device.press('Sign in');
  await device.expectText(/don’t match/);
  await capture('sign-in-refused');
  await device.press(/^127\.0\.0\.1/);
  await capture('server-address');
  await device.press('Close');
  await device.press('I have an invitation');
  await device.press('Continue');
  await capture('paste-link');
  await device.press('Close');

  await device.press('Forgot password?');
  await device.press('Send link');
  await capture('forgot-password');
  await followEmailedLink(device, server, 'sales@example.com');
  await device.expectText('Save and sign in');
  await capture('reset-password');

  const invite = await createInvite(api, 'noor@example.com');
  await device.page.goto(invite.link);
  await capture('invitation-page');
  await followEmailedLink(device, server, 'noor@example.com');
  await device.expectText('Join the team');
  await capture('accept-invitation');
  await api.admin.post(`/invites/${invite.id}/revoke`);
  await device.page.reload();
  await device.expectText(/already used/);
  await capture('invitation-revoked');
});

defineScreenshots('account', 'admin', async ({device, capture}) => {
  await openProfile(device);
  await device.expectText('This device');
  await capture('profile');
  await device.press(/^Change name/);
  await capture('change-name');
  await device.press('Close');
  await device.press(/^Change password/);
  await device.press('Save');
  await capture('change-password');
  await device.press('Close');
  await device.press('Back');
  await device.goOffline();
  await device.press(/^Your profile/);
  await capture('profile-offline');
});

for (const role of ['sales', 'inventory', 'installer']) {
  defineScreenshots('account', role, async ({device, capture, size}) => {
    await (size === 'phone' ? device.getByRole('tab', 'More').click() : device.press('Account'));
    await device.press(new RegExp(DEMO_LOGINS[role].email));
    await device.expectText('This device');
    await capture(`profile-${role}`);
  });
}
