import {expect, test} from 'vitest';
import {getLinkToken, listEmailedLinks} from './support/accounts.ts';
import {createBusinessFixture, PASSWORD} from './support/business.ts';
import {startTestServer} from './support/testServer.ts';

const EMAIL = 'sam@example.com';

async function createInviteFixture(server) {
  const fixture = await createBusinessFixture(server);
  const inviteInput = {email: EMAIL, role: 'inventory', locationIds: [fixture.locationId]};
  const invite = await fixture.adminClient.create('/invites', inviteInput);
  const acceptLink = link =>
    fixture.server.publicClient
      .post('/auth/accept-invite')
      .send({token: getLinkToken(link), name: 'Sam', password: PASSWORD});
  return {...fixture, inviteInput, invite, acceptLink};
}

test('creates a user with the invited role and locations from the emailed link', async () => {
  const {server, locationId, acceptLink} = await createInviteFixture();
  const [link] = await listEmailedLinks(server, EMAIL);

  const response = await acceptLink(link);

  expect(response.body.user).toMatchObject({email: EMAIL, role: 'inventory', locationIds: [locationId]});
});

test('serves a page that opens the app at the invitation', async () => {
  const {server, invite} = await createInviteFixture();

  const response = await server.publicClient.get(new URL(invite.link).pathname);

  expect(response.text).toContain(`href="floorwright://invite/${getLinkToken(invite.link)}?server=`);
});

test('serves a page without an app link for a revoked invitation', async () => {
  const {server, adminClient, invite} = await createInviteFixture();
  await adminClient.create(`/invites/${invite.id}/revoke`);

  const response = await server.publicClient.get(new URL(invite.link).pathname);

  expect(response.status).toBe(410);
  expect(response.text).not.toContain('floorwright://');
});

test('previews the business, email and role of a token', async () => {
  const {server, invite} = await createInviteFixture();

  const response = await server.publicClient.post('/auth/preview-invite').send({token: getLinkToken(invite.link)});

  expect(response.body).toEqual({businessName: 'Test Floors', email: EMAIL, role: 'inventory'});
});

test('accepts a token once when two requests race', async () => {
  const {invite, acceptLink} = await createInviteFixture();

  const responses = await Promise.all([acceptLink(invite.link), acceptLink(invite.link)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
});

test('rejects a token after 7 days', async () => {
  const {server, invite, acceptLink} = await createInviteFixture();
  server.setTime('2027-02-27T15:00:01Z');

  expect((await acceptLink(invite.link)).body.code).toBe('invalid_invite');
});

test('rejects a revoked token', async () => {
  const {adminClient, invite, acceptLink} = await createInviteFixture();

  await adminClient.create(`/invites/${invite.id}/revoke`);

  expect((await acceptLink(invite.link)).body.code).toBe('invalid_invite');
});

test('replaces the link when an invitation is sent again', async () => {
  const {server, adminClient, invite, acceptLink} = await createInviteFixture();
  server.setTime('2027-02-21T15:00:00Z');

  await adminClient.create(`/invites/${invite.id}/resend`);

  const [firstLink, secondLink] = await listEmailedLinks(server, EMAIL);
  expect((await acceptLink(firstLink)).status).toBe(422);
  expect((await acceptLink(secondLink)).status).toBe(200);
});

test('keeps only the latest pending invitation of an email', async () => {
  const {adminClient, inviteInput} = await createInviteFixture();

  await adminClient.create('/invites', {...inviteInput, role: 'installer'});

  expect((await adminClient.get('/invites')).body.items).toMatchObject([{role: 'installer'}]);
});

test('rejects an invitation to an email that has an account', async () => {
  const {adminClient, inviteInput} = await createInviteFixture();

  const response = await adminClient.post('/invites', {...inviteInput, email: adminClient.user.email});

  expect(response.body.code).toBe('email_taken');
});

test('returns a working link when no mailer is configured', async () => {
  const {invite, acceptLink} = await createInviteFixture(await startTestServer({mailer: null}));

  expect(invite.isEmailed).toBe(false);
  expect((await acceptLink(invite.link)).status).toBe(200);
});

test('keeps invitation links out of the change feed of a Sales user', async () => {
  const {addUser} = await createInviteFixture();
  const salesClient = await addUser('sales');

  const {changes} = await salesClient.create('/sync/pull', {cursors: {}});

  expect(changes.invites).toBeUndefined();
});

test.each(['resend', 'revoke'])('answers 404 to %s from another business', async action => {
  const {server, invite} = await createInviteFixture();
  const otherBusiness = await createBusinessFixture(server);

  expect((await otherBusiness.adminClient.post(`/invites/${invite.id}/${action}`)).status).toBe(404);
});

test('answers 404 to an invitation for the location of another business', async () => {
  const {server, inviteInput} = await createInviteFixture();
  const otherBusiness = await createBusinessFixture(server);

  expect((await otherBusiness.adminClient.post('/invites', inviteInput)).status).toBe(404);
});
