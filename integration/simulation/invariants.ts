import assert from 'node:assert/strict';
import {listViolatedInvariants} from '../../server/test/support/databaseInvariants.ts';
import {listBlockedEntries} from '../../src/sync/entryOrder.ts';

/** An edit has taken effect once, unless the user can see that it has not: unsaved, rejected, on hold or discarded. */
export function assertEditsAppliedOnce(server, edits) {
  for (const {command, device, entryId, effect, isShared, isDiscarded} of edits) {
    const [table, column, value] = effect;
    const {rowCount} = server
      .getDatabase()
      .getRow(`SELECT count(*) AS rowCount FROM ${table} WHERE ${column} = ?`, [value]);
    const entry = device.getState().outbox.find(({id}) => id === entryId);
    const isApplied = entryId !== undefined && !isDiscarded && !entry;
    if (isApplied || !isShared) {
      const details = `type=${command.definition.type} value=${value} status=${entry?.status} code=${entry?.problem?.code}`;
      assert.equal(rowCount, isApplied ? 1 : 0, `${details} has rowCount=${rowCount}`);
    }
  }
}

export function assertOutboxDrained(device) {
  const {outbox} = device.getState();
  const blockedEntries = listBlockedEntries(outbox);
  const remainingEntries = outbox.filter(entry => entry.status !== 'rejected' && !blockedEntries.includes(entry));
  assert.deepEqual(remainingEntries, []);
}

export async function assertDeviceEqualsServer(server, device) {
  const userId = device.workspace.session.identity.user.id;
  const {changes} = await server.sendRequest(userId, 'POST', '/sync/pull', {cursors: {}});
  const expectedRecords = Object.entries(changes).map(([name, {records}]) => [
    name,
    Object.fromEntries(records.map(record => [record.id, record])),
  ]);
  const cachedRecords = Object.entries(device.getState().cache).map(([name, {records}]) => [name, records]);
  assert.deepEqual(Object.fromEntries(cachedRecords), Object.fromEntries(expectedRecords));
}

/** Includes that each stock level equals the sum of its movements. */
export function assertDatabaseConsistent(server) {
  assert.deepEqual(listViolatedInvariants(server.getDatabase()), []);
}
