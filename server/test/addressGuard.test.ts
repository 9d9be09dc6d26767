import {expect, test} from 'vitest';
import {resolvePermittedAddresses} from '../src/gateways/addressGuard.ts';
import {createBusinessFixture} from './support/business.ts';
import {API_KEY, createConnectionFixture, resolveToLoopback, startFakeSystem} from './support/connections.ts';
import {startTestServer} from './support/testServer.ts';

const PUBLIC_ADDRESS = '100.0.0.1';

/** Opens no socket and makes no DNS query. */
function checkUrl(url, addresses = [], allowedPrivateHosts = []) {
  const resolveHost = async () => addresses.map(address => ({address, family: address.includes(':') ? 6 : 4}));
  return resolvePermittedAddresses(new URL(url), {allowedPrivateHosts, resolveHost});
}

test('accepts an HTTPS host with a public address', async () => {
  await expect(checkUrl('https://pos.test', [PUBLIC_ADDRESS])).resolves.toHaveLength(1);
});

test('refuses plain HTTP', async () => {
  await expect(checkUrl('http://pos.test', [PUBLIC_ADDRESS])).rejects.toMatchObject({code: 'address_refused'});
});

test.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.0.0.1',
  '172.16.0.1',
  '192.168.0.1',
  '169.254.0.1',
  '100.64.0.1',
  '::1',
  'fd00::1',
  'fe80::1',
  '::ffff:127.0.0.1',
  '64:ff9b::7f00:1',
  '2002:7f00:1::',
])('refuses a host that resolves to %s', async address => {
  await expect(checkUrl('https://pos.test', [address])).rejects.toMatchObject({code: 'address_refused'});
});

test.each(['https://127.1', 'https://2130706433', 'https://[::1]'])('refuses the loopback literal %s', async url => {
  await expect(checkUrl(url)).rejects.toMatchObject({code: 'address_refused'});
});

test('refuses a host with one private address among public ones', async () => {
  await expect(checkUrl('https://pos.test', [PUBLIC_ADDRESS, '127.0.0.1'])).rejects.toMatchObject({
    code: 'address_refused',
  });
});

test('accepts a private host that the operator allows', async () => {
  await expect(checkUrl('http://pos.test', ['127.0.0.1'], ['pos.test'])).resolves.toHaveLength(1);
});

test('rejects saving a private address', async () => {
  const {port} = await startFakeSystem('pos');
  const {adminClient} = await createBusinessFixture(
    await startTestServer({outboundOptions: {resolveHost: resolveToLoopback}}),
  );

  const response = await adminClient.put('/integrations/pos', {url: `https://system.test:${port}`, apiKey: API_KEY});

  expect(response.body).toMatchObject({status: 422, code: 'address_refused'});
});

test('refuses a call to a host that became private after it was saved', async () => {
  const {port} = await startFakeSystem('pos');
  const outboundOptions = {resolveHost: async () => []};
  const {adminClient} = await createBusinessFixture(await startTestServer({outboundOptions}));
  await adminClient.put('/integrations/pos', {url: `https://system.test:${port}`, apiKey: API_KEY});
  outboundOptions.resolveHost = resolveToLoopback;

  const integration = await adminClient.create('/integrations/pos/test');

  expect(integration.lastErrorCode).toBe('address_refused');
});

test('does not follow a redirect', async () => {
  const {connect, getIntegration} = await createConnectionFixture('pos');

  await connect('redirect');

  expect((await getIntegration()).lastErrorCode).toBe('redirected');
});
