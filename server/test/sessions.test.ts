import {expect, test} from 'vitest';
import {logIn, refreshTokens} from './support/accounts.ts';
import {createBusinessFixture, PASSWORD} from './support/business.ts';
import {startTestServer} from './support/testServer.ts';

const REGISTRATION = {
  businessName: 'Second Floors',
  locationName: 'Showroom',
  name: 'Bo Owner',
  email: 'bo@example.com',
  password: PASSWORD,
  timeZone: 'America/Chicago',
};

test('makes the first user of a business an Admin at its location', async () => {
  const server = await startTestServer();

  const response = await server.publicClient.post('/auth/register-business').send(REGISTRATION);

  expect(response.body.user).toMatchObject({role: 'admin', locationIds: [expect.any(String)]});
});

test('rejects a second business in first-business mode', async () => {
  const server = await startTestServer({settings: {registrationMode: 'first-business'}});
  await createBusinessFixture(server);

  const response = await server.publicClient.post('/auth/register-business').send(REGISTRATION);

  expect(response.body.code).toBe('registration_closed');
});

test('signs in with an email in any letter case', async () => {
  const {server, adminClient} = await createBusinessFixture();

  const response = await logIn(server, ` ${adminClient.user.email.toUpperCase()} `);

  expect(response.body.user.id).toBe(adminClient.user.id);
});

test('answers a wrong password and an unknown email alike', async () => {
  const {server, adminClient} = await createBusinessFixture();

  const wrongPassword = await logIn(server, adminClient.user.email, 'not the password');
  const unknownEmail = await logIn(server, 'nobody@example.com');

  expect(wrongPassword.body.code).toBe('invalid_credentials');
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test('rejects an access token after 15 minutes', async () => {
  const {server, adminClient} = await createBusinessFixture();
  const accessToken = await adminClient.getAccessToken();
  server.setTime('2027-02-20T15:15:01Z');

  const response = await server.publicClient.get('/business').auth(accessToken, {type: 'bearer'});

  expect(response.status).toBe(401);
});

test('returns the same successor when a refresh is repeated hours later', async () => {
  const {server, adminClient} = await createBusinessFixture();
  const lostResponse = await refreshTokens(server, adminClient.refreshToken);
  server.setTime('2027-02-21T03:00:00Z');

  const response = await refreshTokens(server, adminClient.refreshToken);

  expect(response.status).toBe(200);
  expect(response.body.refreshToken).toBe(lostResponse.body.refreshToken);
});

test('revokes the session when a token is reused after its successor', async () => {
  const {server, adminClient} = await createBusinessFixture();
  const second = await refreshTokens(server, adminClient.refreshToken);
  const third = await refreshTokens(server, second.body.refreshToken);

  await refreshTokens(server, adminClient.refreshToken);

  expect((await refreshTokens(server, third.body.refreshToken)).status).toBe(401);
});

test('rejects a refresh after 90 idle days', async () => {
  const {server, adminClient} = await createBusinessFixture();
  server.setTime('2027-05-22T15:00:00Z');

  const response = await refreshTokens(server, adminClient.refreshToken);

  expect(response.body.code).toBe('invalid_refresh_token');
});

test('rejects the access token after sign-out', async () => {
  const {server, adminClient} = await createBusinessFixture();

  await server.publicClient.post('/auth/logout').send({refreshToken: adminClient.refreshToken});

  expect((await adminClient.get('/business')).status).toBe(401);
});
