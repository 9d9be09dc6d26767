import {expect} from '@playwright/test';

/** Opens the email to `address` from the inbox page, then the app from the page that it links to. */
export async function followEmailedLink(device, server, address) {
  await expect.poll(() => server.inbox.some(message => message.to === address)).toBe(true);
  await device.page.goto(`${server.url}/dev/inbox`);
  await device.page
    .getByRole('article')
    .filter({hasText: address})
    .first()
    .getByRole('link', {name: 'Open link'})
    .click();
  await device.page.getByRole('link', {name: 'Open Floorwright'}).click();
}

export async function createInvite(api, email, role = 'sales') {
  return api.admin.post('/invites', {email, role, locationIds: [(await api.getLocation()).id]});
}

export async function openProfile(device) {
  await device.openTab('Settings');
  await device.press(/^Your profile/);
}
