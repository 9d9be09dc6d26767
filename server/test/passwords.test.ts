import {once} from 'node:events';
import {describe, expect, test} from 'vitest';
import {getLinkToken, listEmailedLinks, logIn, openSocket, refreshTokens} from './support/accounts.ts';
import {createBusinessFixture, createClient, PASSWORD} from './support/business.ts';
import {startTestServer} from './support/testServer.ts';

const NEW_PASSWORD = 'a different password';

function requestReset(server, email) {
  return server.publicClient.post('/auth/forgot-password').send({email});
}

function resetPassword(server, link) {
  return server.publicClient.post('/auth/reset-password').send({token: getLinkToken(link), password: NEW_PASSWORD});
}

async function createResetFixture() {
  const fixture = await createBusinessFixture();
  const {email} = fixture.adminClient.user;
  await requestReset(fixture.server, email);
  const [link] = await listEmailedLinks(fixture.server, email);
  return {...fixture, email, link};
}

describe('password reset', () => {
  test('replaces the password from the emailed link', async () => {
    const {server, email, link} = await createResetFixture();

    await resetPassword(server, link);

    expect((await logIn(server, email, NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(server, email, PASSWORD)).status).toBe(401);
  });

  test('signs out the existing sessions', async () => {
    const {server, adminClient, link} = await createResetFixture();

    await resetPassword(server, link);

    expect((await adminClient.get('/business')).status).toBe(401);
  });

  test('rejects a used link', async () => {
    const {server, link} = await createResetFixture();
    await resetPassword(server, link);

    expect((await resetPassword(server, link)).body.code).toBe('invalid_reset_link');
  });

  test('rejects a link after 60 minutes', async () => {
    const {server, link} = await createResetFixture();
    server.setTime('2027-02-20T16:00:01Z');

    expect((await resetPassword(server, link)).body.code).toBe('invalid_reset_link');
  });

  test('sends at most one email per minute', async () => {
    const {server, email} = await createResetFixture();

    await requestReset(server, email);

    expect(await listEmailedLinks(server, email)).toHaveLength(1);
  });

  test('answers 200 and sends nothing for an unknown email', async () => {
    const {server} = await createBusinessFixture();

    expect((await requestReset(server, 'nobody@example.com')).status).toBe(200);
    expect(await listEmailedLinks(server, 'nobody@example.com')).toEqual([]);
  });

  test('reports a server without a mailer', async () => {
    const server = await startTestServer({mailer: null});

    expect((await requestReset(server, 'sam@example.com')).body.code).toBe('email_not_connected');
  });

  test('accepts a link that an Admin created', async () => {
    const {server, adminClient, addUser} = await createBusinessFixture();
    const {user} = await addUser('sales');

    const {link} = await adminClient.create(`/users/${user.id}/password-reset-link`);

    expect((await resetPassword(server, link)).body.user.id).toBe(user.id);
  });

  test('rejects the link of a user who was deactivated since', async () => {
    const {server, adminClient, addUser} = await createBusinessFixture();
    const {user} = await addUser('sales');
    const {link} = await adminClient.create(`/users/${user.id}/password-reset-link`);

    await adminClient.patch(`/users/${user.id}`, {isActive: false});

    expect((await resetPassword(server, link)).body.code).toBe('invalid_reset_link');
  });
});

describe('profile', () => {
  test('changes the caller’s name', async () => {
    const {adminClient} = await createBusinessFixture();

    expect((await adminClient.patch('/profile', {name: 'Ada Byron'})).body.name).toBe('Ada Byron');
  });

  test('rejects a password change with a wrong current password', async () => {
    const {adminClient} = await createBusinessFixture();

    const response = await adminClient.post('/profile/password', {currentPassword: 'wrong', newPassword: NEW_PASSWORD});

    expect(response.body.code).toBe('wrong_password');
  });

  test('keeps only the current session after a password change', async () => {
    const {server, adminClient} = await createBusinessFixture();
    const otherSession = await logIn(server, adminClient.user.email);

    await adminClient.create('/profile/password', {currentPassword: PASSWORD, newPassword: NEW_PASSWORD});

    expect((await adminClient.get('/business')).status).toBe(200);
    expect((await refreshTokens(server, otherSession.body.refreshToken)).status).toBe(401);
  });

  test('closes the socket of a device that is signed out', async () => {
    const {server, adminClient} = await createBusinessFixture();
    const tabletClient = createClient(server, (await logIn(server, adminClient.user.email)).body);
    const disconnection = once(await openSocket(server, tabletClient), 'disconnect');
    const tablet = (await adminClient.get('/profile/devices')).body.items.find(device => !device.isCurrent);

    await adminClient.delete(`/profile/devices/${tablet.id}`);

    expect((await disconnection)[0]).toBe('io server disconnect');
  });

  test('omits a device whose session has expired', async () => {
    const {server, adminClient} = await createBusinessFixture();
    server.setTime('2027-06-01T15:00:00Z');
    const tabletClient = createClient(server, (await logIn(server, adminClient.user.email)).body);

    expect((await tabletClient.get('/profile/devices')).body.items).toMatchObject([{deviceName: 'Showroom iPad'}]);
  });

  test('answers 404 to signing out the device of another user', async () => {
    const {adminClient, addUser} = await createBusinessFixture();
    const salesClient = await addUser('sales');
    const [adminDevice] = (await adminClient.get('/profile/devices')).body.items;

    expect((await salesClient.delete(`/profile/devices/${adminDevice.id}`)).status).toBe(404);
  });
});
