import {existsSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {describe, expect, onTestFinished, test} from 'vitest';
import {getDatabasePath, openDatabase, openExistingDatabase} from '../src/database/database.ts';
import {migrateDatabase} from '../src/database/migrate.ts';
import {resumeJobQueue} from '../src/jobs/queuePause.ts';
import {createBackup, formatFileTimestamp, listBackups, pruneBackups} from '../src/operations/backups.ts';
import {runDueMaintenance} from '../src/operations/maintenance.ts';
import {restoreBackup} from '../src/operations/restore.ts';
import {createClient, createOrderFixture} from './support/business.ts';
import {listViolatedInvariants} from './support/databaseInvariants.ts';
import {createTemporaryDirectory} from './support/serverProcess.ts';
import {startTestServer} from './support/testServer.ts';

const BACKUP_TIME = new Date('2027-02-20T15:00:00Z');
const RESTORE_TIME = new Date('2027-02-20T16:00:00Z');

/** A business with one order. `restore` starts a second server on the backup, as after the loss of a disk. */
async function createBackupFixture(options) {
  const database = openDatabase(getDatabasePath(createTemporaryDirectory()));
  onTestFinished(() => database.close());
  migrateDatabase(database);
  const server = {...(await startTestServer({database})), database};
  const fixture = await createOrderFixture({...options, server});
  const {settings} = server.app.runtime;
  const backupDirectory = createTemporaryDirectory();
  const restoreDirectories = {dataDirectory: createTemporaryDirectory(), backupDirectory};
  return {
    ...fixture,
    restoreDirectories,
    backUp: (time = BACKUP_TIME) => createBackup(database, {...settings, backupDirectory}, time),
    async restore(backupPath) {
      await restoreBackup(backupPath, restoreDirectories, RESTORE_TIME);
      const restoredDatabase = openExistingDatabase(getDatabasePath(restoreDirectories.dataDirectory));
      onTestFinished(() => restoredDatabase.close());
      const restoredServer = {
        ...(await startTestServer({database: restoredDatabase, settings: restoreDirectories})),
        database: restoredDatabase,
      };
      return {server: restoredServer, adminClient: createClient(restoredServer, fixture.adminClient)};
    },
  };
}

function queueInviteEmail({adminClient, locationId, server}) {
  // Without this, the first server's job runner could send the email before the backup.
  return server.app.jobRunner
    .stop()
    .then(() => adminClient.create('/invites', {email: 'sam@example.com', role: 'sales', locationIds: [locationId]}));
}

describe('restore', () => {
  test('restores a backup taken under write load whole', async () => {
    const fixture = await createBackupFixture({onHand: 1_000_000});
    const {salesClient, documentInput} = fixture;
    // Enough pages that the copy takes many steps, between which the writes commit.
    fixture.server.database.connection.exec('CREATE TABLE padding AS SELECT zeroblob(20000000) AS content');
    let isBackupFinished = false;
    const writers = Array.from({length: 4}, async () => {
      while (!isBackupFinished) {
        const order = await salesClient.create('/orders', documentInput);
        await salesClient.create(`/orders/${order.id}/reserve`);
      }
    });
    const acknowledgedOrder = await salesClient.create('/orders', documentInput);
    const backupPath = await fixture.backUp().finally(() => (isBackupFinished = true));
    await Promise.all(writers);

    const {server, adminClient} = await fixture.restore(backupPath);

    expect(listViolatedInvariants(server.database)).toEqual([]);
    expect((await adminClient.get(`/orders/${acknowledgedOrder.id}`)).status).toBe(200);
  });

  test('restores images', async () => {
    const fixture = await createBackupFixture();
    const image = await sharp({create: {width: 8, height: 8, channels: 3, background: 'tan'}})
      .jpeg()
      .toBuffer();
    const {body: product} = await fixture.adminClient.upload(
      `/products/${fixture.product.id}/images`,
      image,
      'oak.jpg',
    );

    const {server} = await fixture.restore(await fixture.backUp());

    expect((await server.publicClient.get(product.imageUrls[0])).status).toBe(200);
  });

  test('skips order numbers ahead by 1,000', async () => {
    const fixture = await createBackupFixture();
    const {adminClient} = await fixture.restore(await fixture.backUp());

    const order = await adminClient.create('/orders', fixture.documentInput);

    expect([fixture.order.number, order.number]).toEqual(['SO-1001', 'SO-2002']);
  });

  test('skips numbers of a kind that the backup had not issued yet', async () => {
    const fixture = await createBackupFixture();
    const {adminClient} = await fixture.restore(await fixture.backUp());

    expect((await adminClient.create('/quotes', fixture.documentInput)).number).toBe('Q-2001');
  });

  test('skips further when the same backup is restored after a second loss', async () => {
    const fixture = await createBackupFixture();
    const backupPath = await fixture.backUp();
    await restoreBackup(backupPath, fixture.restoreDirectories, new Date('2027-02-20T15:30:00Z'));
    rmSync(fixture.restoreDirectories.dataDirectory, {recursive: true});

    const {adminClient} = await fixture.restore(backupPath);

    expect((await adminClient.create('/orders', fixture.documentInput)).number).toBe('SO-3002');
  });

  test('makes a device reload, with versions above those that it holds', async () => {
    const fixture = await createBackupFixture();
    const backupPath = await fixture.backUp();
    await fixture.addCustomer({name: 'Lost Customer'});
    const pullBefore = await fixture.adminClient.create('/sync/pull', {cursors: {}});

    const {adminClient} = await fixture.restore(backupPath);
    const {customers} = (await adminClient.create('/sync/pull', {cursors: pullBefore.cursors})).changes;

    expect(customers).toMatchObject({isReset: true, records: [{id: fixture.customer.id}]});
    expect(customers.version).toBeGreaterThan(pullBefore.changes.customers.version);
  });

  test('runs no background job until the queue is resumed', async () => {
    const fixture = await createBackupFixture();
    await queueInviteEmail(fixture);
    const {server} = await fixture.restore(await fixture.backUp());

    await server.runDueJobs();
    expect(server.sentEmails).toEqual([]);

    resumeJobQueue(server.app.runtime, []);
    await server.runDueJobs();
    expect(server.sentEmails.map(email => email.to)).toContain('sam@example.com');
  });

  test('discards only restored jobs when the operator names their type', async () => {
    const fixture = await createBackupFixture();
    await queueInviteEmail(fixture);
    const {server, adminClient} = await fixture.restore(await fixture.backUp());
    await adminClient.create('/invites', {email: 'new@example.com', role: 'sales', locationIds: [fixture.locationId]});

    resumeJobQueue(server.app.runtime, ['sendEmail']);
    await server.runDueJobs();

    expect(server.sentEmails.map(email => email.to)).toEqual(['new@example.com']);
  });

  test('keeps a damaged database beside the restored one', async () => {
    const fixture = await createBackupFixture();
    const databasePath = getDatabasePath(fixture.restoreDirectories.dataDirectory);
    writeFileSync(databasePath, 'damaged'.repeat(1000));

    await fixture.restore(await fixture.backUp());

    expect(existsSync(`${databasePath}.replaced-2027-02-20T16-00-00.000Z`)).toBe(true);
  });

  test('refuses a damaged backup and leaves the data directory unchanged', async () => {
    const fixture = await createBackupFixture();
    const backupPath = await fixture.backUp();
    writeFileSync(backupPath, 'damaged'.repeat(1000));

    await expect(fixture.restore(backupPath)).rejects.toThrow('not a database');
    expect(readdirSync(fixture.restoreDirectories.dataDirectory)).toEqual([]);
  });
});

describe('schedule', () => {
  test('writes one backup per hour', async () => {
    const server = await startTestServer();
    const backupDirectory = createTemporaryDirectory();

    for (const time of ['15:00', '15:59', '16:00']) {
      server.setTime(`2027-02-20T${time}:00Z`);
      await runDueMaintenance(server.app.runtime, backupDirectory);
    }

    expect((await listBackups(backupDirectory)).map(backup => backup.createdAt.getUTCHours())).toEqual([16, 15]);
  });

  test('keeps every backup for 48 hours and one per day for 30 days', async () => {
    const backupDirectory = createTemporaryDirectory();
    for (const hour of ['02-19T10', '02-19T09', '02-10T10', '02-10T09', '01-05T10']) {
      const timestamp = formatFileTimestamp(new Date(`2027-${hour}:00:00Z`));
      writeFileSync(path.join(backupDirectory, `floorwright-${timestamp}.sqlite`), '');
    }

    await pruneBackups(backupDirectory, BACKUP_TIME);

    const retainedHours = (await listBackups(backupDirectory)).map(backup =>
      backup.createdAt.toISOString().slice(5, 13),
    );
    expect(retainedHours).toEqual(['02-19T10', '02-19T09', '02-10T10']);
  });
});
