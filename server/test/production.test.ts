import {once} from 'node:events';
import {request as requestHttp} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import request from 'supertest';
import {beforeAll, describe, expect, test, vi} from 'vitest';
import {getDatabasePath, openExistingDatabase} from '../src/database/database.ts';
import {PASSWORD} from './support/business.ts';
import {listViolatedInvariants} from './support/databaseInvariants.ts';
import {
  buildServer,
  createEnvironment,
  runBuiltScript,
  seedBusiness,
  startServerProcess,
} from './support/serverProcess.ts';

const KILL_COUNT = 50;
const WRITER_COUNT = 4;

beforeAll(buildServer, 180_000);

function waitForLogEntry(server, fields) {
  return vi.waitFor(() => expect(server.logEntries).toContainEqual(expect.objectContaining(fields)), 20_000);
}

describe('production start', () => {
  test('exits with the name of an invalid variable', () => {
    const result = runBuiltScript('main.js', [], createEnvironment({SECRET_KEY: 'too short'}));

    expect(result).toMatchObject({status: 1, stdout: expect.stringContaining('SECRET_KEY')});
  });

  test('logs no password, token or link token', async () => {
    const server = await startServerProcess(createEnvironment());
    const {tokens, post, orderInput} = await seedBusiness(server.url);
    const invite = await post(server.url, '/invites', {
      email: 'sam@example.com',
      role: 'sales',
      locationIds: [orderInput.locationId],
    });
    const linkPath = new URL(invite.link).pathname;
    await request(server.url).get(linkPath);
    await server.stop('SIGTERM');

    const log = JSON.stringify(server.logEntries);
    const secrets = [PASSWORD, tokens.accessToken, tokens.refreshToken, linkPath.split('/').at(-1)];
    expect(log).toContain('/invites');
    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });

  test('finishes a request in progress after SIGTERM', async () => {
    const server = await startServerProcess(createEnvironment());
    const {tokens} = await seedBusiness(server.url);
    const headers = {
      authorization: `Bearer ${tokens.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const pendingRequest = requestHttp(`${server.url}/customers`, {method: 'POST', headers});
    await once(pendingRequest, 'continue');

    const exitCode = server.stop('SIGTERM');
    await waitForLogEntry(server, {msg: 'Stopping'});
    const [response] = await once(pendingRequest.end(JSON.stringify({name: 'Noor Haddad'})), 'response');

    expect(response.resume().statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });

  test('writes a backup when none exists', async () => {
    const server = await startServerProcess(createEnvironment());

    await waitForLogEntry(server, {msg: 'Backup written'});
  });
});

describe('operator commands', () => {
  test('backup, restore and resume-jobs return the server to the backed-up data', async () => {
    const environment = createEnvironment();
    const server = await startServerProcess(environment);
    const {tokens, post, orderInput} = await seedBusiness(server.url);
    const backedUpOrder = await post(server.url, '/orders', orderInput);
    expect(runBuiltScript('cli.js', ['backup'], environment).status).toBe(0);
    await post(server.url, '/orders', orderInput);
    await server.stop('SIGTERM');

    expect(runBuiltScript('cli.js', ['restore', 'latest'], environment).status).toBe(0);
    expect(runBuiltScript('cli.js', ['resume-jobs'], environment).status).toBe(0);

    const {url} = await startServerProcess(environment);
    const response = await request(url).get('/orders').auth(tokens.accessToken, {type: 'bearer'});
    expect(response.body.items.map(order => order.id)).toEqual([backedUpOrder.id]);
  });

  test('restore refuses while the server runs', async () => {
    const environment = createEnvironment();
    await waitForLogEntry(await startServerProcess(environment), {msg: 'Backup written'});

    const result = runBuiltScript('cli.js', ['restore', 'latest'], environment);

    expect(result).toMatchObject({status: 1, stderr: expect.stringContaining('stop the server first')});
  });
});

/** Writes until the connection fails, and records each acknowledged write. An HTTP error fails the test. */
async function writeUntilKilled(url, {post, orderInput, movementInput}, acknowledged) {
  try {
    for (;;) {
      const order = await post(url, '/orders', orderInput);
      acknowledged.orderIds.push(order.id);
      await post(url, `/orders/${order.id}/reserve`);
      acknowledged.reservedOrderIds.push(order.id);
      acknowledged.movementIds.push((await post(url, '/stock/movements', movementInput)).id);
    }
  } catch (error) {
    if (!['ECONNRESET', 'ECONNREFUSED', 'EPIPE'].includes(error.code)) {
      throw error;
    }
  }
}

function listMissingIds(database, sql, ids) {
  return ids.filter(id => !database.findRow(sql, [id]));
}

test(`loses no acknowledged write to ${KILL_COUNT} SIGKILLs under write load`, {timeout: 600_000}, async () => {
  const environment = createEnvironment();
  const seedingServer = await startServerProcess(environment);
  const business = await seedBusiness(seedingServer.url);
  await seedingServer.stop('SIGTERM');
  const acknowledged = {orderIds: [], reservedOrderIds: [], movementIds: []};

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    const server = await startServerProcess(environment);
    const previousCount = acknowledged.movementIds.length;
    const writers = Array.from({length: WRITER_COUNT}, () => writeUntilKilled(server.url, business, acknowledged));
    await vi.waitUntil(() => acknowledged.movementIds.length > previousCount, {timeout: 30_000, interval: 5});
    // The delay varies, so that the kills hit different points of a transaction.
    await sleep(killIndex);
    await Promise.all([server.stop('SIGKILL'), ...writers]);
  }

  const database = openExistingDatabase(getDatabasePath(environment.DATA_DIRECTORY));
  const missingIds = [
    ...listMissingIds(database, 'SELECT 1 FROM orders WHERE id = ?', acknowledged.orderIds),
    ...listMissingIds(database, 'SELECT 1 FROM reservations WHERE order_id = ?', acknowledged.reservedOrderIds),
    ...listMissingIds(database, 'SELECT 1 FROM stock_movements WHERE id = ?', acknowledged.movementIds),
  ];
  const violatedInvariants = listViolatedInvariants(database);
  database.close();
  expect({missingIds, violatedInvariants}).toEqual({missingIds: [], violatedInvariants: []});
});
