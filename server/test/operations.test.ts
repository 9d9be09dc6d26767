import {readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {pino} from 'pino';
import {describe, expect, test, vi} from 'vitest';
import {parseConfig} from '../src/config.ts';
import {openDatabase} from '../src/database/database.ts';
import {migrateDatabase} from '../src/database/migrate.ts';
import {deleteExpiredRows} from '../src/operations/cleanUp.ts';
import {createBusinessFixture, createSaleFixture} from './support/business.ts';
import {listViolatedInvariants} from './support/databaseInvariants.ts';
import {createTemporaryDirectory} from './support/serverProcess.ts';
import {startTestServer} from './support/testServer.ts';

const SECRET_KEY = 'a-secret-key-for-tests-of-32-characters';

function countRows(database, table) {
  return database.getRow(`SELECT count(*) AS rowCount FROM ${table}`).rowCount;
}

describe('configuration', () => {
  test('defaults to loopback and to registration of the first business only', () => {
    expect(parseConfig({SECRET_KEY})).toMatchObject({HOST: '127.0.0.1', REGISTRATION_MODE: 'first-business'});
  });

  test.each([
    ['SECRET_KEY', {SECRET_KEY: undefined}],
    ['PORT', {PORT: 'http'}],
    ['PUBLIC_URL', {PUBLIC_URL: 'floors.example.com'}],
    ['MAIL_FROM', {SMTP_URL: 'smtp://mail.example.com'}],
    ['TRUST_PROXY', {TRUST_PROXY: 'true'}],
  ])('names an invalid %s', (variableName, environment) => {
    expect(() => parseConfig({SECRET_KEY, ...environment})).toThrow(variableName);
  });

  test.each([
    ['1', 1],
    ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ])('accepts TRUST_PROXY=%s', (text, expectedValue) => {
    expect(parseConfig({SECRET_KEY, TRUST_PROXY: text}).TRUST_PROXY).toBe(expectedValue);
  });
});

describe('HTTP', () => {
  test('sets security headers', async () => {
    const server = await startTestServer();

    const {headers} = await server.publicClient.get('/health');

    expect(headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age'),
      'content-security-policy': expect.stringContaining('default-src'),
      'x-content-type-options': 'nosniff',
    });
  });

  test("keeps a page's link token out of the Referer header", async () => {
    const server = await startTestServer();

    expect((await server.publicClient.get('/q/token')).headers['referrer-policy']).toBe('no-referrer');
  });

  test.each(['/unknown', '/products/1/unknown', '/'])('answers 404 for path=%s', async requestPath => {
    const server = await startTestServer();

    expect((await server.publicClient.get(requestPath)).body).toMatchObject({status: 404, code: 'unknown_route'});
  });

  test.each([
    [undefined, '127.0.0.1'],
    [1, '203.0.113.7'],
  ])('with trustProxy=%s logs the client address %s', async (trustProxy, clientAddress) => {
    const logEntries = [];
    const logger = pino({}, {write: line => logEntries.push(JSON.parse(line))});
    const server = await startTestServer({logger, settings: {trustProxy}});

    await server.publicClient.get('/customers').set('x-forwarded-for', '198.51.100.1, 203.0.113.7');

    await vi.waitFor(() => expect(logEntries).toMatchObject([{route: '/customers', status: 401, clientAddress}]));
  });

  test('refuses sign-in after 100 failures from one address', async () => {
    const server = await startTestServer();
    for (let attemptIndex = 0; attemptIndex < 100; attemptIndex++) {
      await server.publicClient.post('/auth/login').send({});
    }

    expect((await server.publicClient.post('/auth/login').send({})).status).toBe(429);
  });
});

describe('clean-up', () => {
  test.each([
    ['2027-05-01T00:00:00Z', 1],
    ['2027-07-01T00:00:00Z', 0],
  ])('at %s leaves %i refresh token of a session idle since February 20', async (now, expectedCount) => {
    const {server} = await createBusinessFixture();

    deleteExpiredRows(server.database, now);

    expect(countRows(server.database, 'refresh_tokens')).toBe(expectedCount);
  });

  test.each([
    ['2027-02-20T15:01:00Z', 1],
    ['2027-03-20T15:00:00Z', 0],
  ])('at %s leaves %i password reset token from February 20', async (now, expectedCount) => {
    const {server, adminClient, addUser} = await createBusinessFixture();
    await adminClient.create(`/users/${(await addUser('sales')).user.id}/password-reset-link`);

    deleteExpiredRows(server.database, now);

    expect(countRows(server.database, 'password_resets')).toBe(expectedCount);
  });

  test('deletes finished jobs after 30 days and keeps pending ones', async () => {
    const {server, addUser} = await createBusinessFixture();
    await addUser('sales');
    await server.runDueJobs();
    await server.app.jobRunner.stop();
    await addUser('sales');

    deleteExpiredRows(server.database, '2027-04-01T00:00:00Z');

    expect(server.database.listRows('SELECT DISTINCT status FROM background_jobs')).toEqual([{status: 'pending'}]);
  });
});

describe('full disk', () => {
  test('answers with an error and stores no part of the order, wherever the space ends', async () => {
    const server = await startTestServer({logger: pino({level: 'silent'})});
    const {salesClient, documentInput} = await createSaleFixture({server});
    await server.app.jobRunner.stop();
    const {database} = server;
    const largeOrder = {...documentInput, lines: Array(300).fill(documentInput.lines[0])};
    const pageCount = database.connection.pragma('page_count', {simple: true});
    const tables = ['orders', 'document_contents', 'document_lines', 'document_counters'];

    // At `max_page_count`, SQLite fails with SQLITE_FULL as it does on a full disk.
    for (const freePageCount of [0, 1, 2, 4, 8]) {
      database.connection.pragma(`max_page_count = ${pageCount + freePageCount}`);
      expect((await salesClient.post('/orders', largeOrder)).body).toMatchObject({status: 503, code: 'storage_full'});
      expect(tables.map(table => countRows(database, table))).toEqual([0, 0, 0, 0]);
    }
    database.connection.pragma(`max_page_count = ${pageCount * 100}`);

    expect((await salesClient.create('/orders', largeOrder)).number).toBe('SO-1001');
    expect(listViolatedInvariants(database)).toEqual([]);
  });
});

describe('migrations', () => {
  function createMigratedDatabase() {
    const directory = createTemporaryDirectory();
    const addMigration = (name, sql) => writeFileSync(path.join(directory, name), sql);
    const database = openDatabase(path.join(directory, 'test.sqlite'));
    addMigration('001_first.sql', 'CREATE TABLE first (id INTEGER)');
    migrateDatabase(database, directory);
    return {database, directory, addMigration};
  }

  test('backs the database up before a new migration', () => {
    const {database, directory, addMigration} = createMigratedDatabase();
    addMigration('002_second.sql', 'CREATE TABLE second (id INTEGER)');

    migrateDatabase(database, directory);

    expect(readdirSync(directory)).toContainEqual(expect.stringMatching(/^test\.sqlite\.before-002_second/));
  });

  test('rolls a failed migration back', () => {
    const {database, directory, addMigration} = createMigratedDatabase();
    addMigration('002_second.sql', 'CREATE TABLE second (id INTEGER); INSERT INTO missing VALUES (1)');

    expect(() => migrateDatabase(database, directory)).toThrow('missing');
    expect(database.findRow(`SELECT 1 FROM sqlite_schema WHERE name = 'second'`)).toBeUndefined();
  });

  test('refuses a database from a newer server', () => {
    const {database} = createMigratedDatabase();

    expect(() => migrateDatabase(database, createTemporaryDirectory())).toThrow('migration=001_first.sql');
  });
});
