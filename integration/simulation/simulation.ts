import assert from 'node:assert/strict';
import {listFieldConflicts, resolveConflicts} from '../../src/features/sync/corrections.ts';
import {selectDiscardImpact, selectRejectedEntries} from '../../src/features/sync/selectors.ts';
import {startDealer} from '../support/dealer.ts';
import {FAULTS} from '../support/networkLink.ts';
import {buildRandomEdit, UPDATE_LOG_SQL} from './edits.ts';
import {
  assertDatabaseConsistent,
  assertDeviceEqualsServer,
  assertEditsAppliedOnce,
  assertOutboxDrained,
} from './invariants.ts';
import {createRandom} from './random.ts';
import {seedSupply, sendSupplyDrafts} from './supplyEdits.ts';

const STEP_COUNT = 40;
const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

const FAULT_WEIGHTS = {
  none: 20,
  dropRequest: 2,
  loseResponse: 4,
  duplicateRequest: 3,
  captivePortal: 1,
  badGateway: 1,
  serverError: 1,
};

const STEP_WEIGHTS = {
  makeEdit: 24,
  makeEditWithFullStorage: 1,
  synchronize: 4,
  loseNetwork: 3,
  regainNetwork: 4,
  restartApp: 2,
  killAppDuringSync: 2,
  restartServer: 1,
  expireTokens: 2,
  setWrongClock: 1,
  signOutAndIn: 1,
  resolveRejection: 3,
  changeCatalog: 1,
  sendSupplyDrafts: 2,
};

function connectUnreliably({device, random}) {
  // Uploads run beside commands. Separate generators keep the faults independent of their interleaving.
  const commandRandom = createRandom(random.drawInteger(2 ** 31));
  const uploadRandom = createRandom(random.drawInteger(2 ** 31));
  device.link.selectFault = ({url}) =>
    FAULTS[(url.endsWith('/photos') ? uploadRandom : commandRandom).pickKey(FAULT_WEIGHTS)];
}

async function makeEdit(context) {
  const {device, edits} = context;
  const edit = await buildRandomEdit(context);
  if (edit) {
    const entryId = await device.workspace.engine.submitCommand(edit.command).then(
      () => device.getState().outbox.at(-1).id,
      () => undefined,
    );
    edits.push({...edit, device, entryId});
    await device.synchronize();
  }
}

async function resolveRejection({device, random, edits}) {
  const {engine} = device.workspace;
  const entry = random.pickItem(selectRejectedEntries(device.getState()));
  if (!entry) {
    return;
  }
  if (entry.problem.status >= 500) {
    await engine.retryEntry(entry);
  } else if (listFieldConflicts(entry).length > 0 && random.drawInteger(2) === 0) {
    await engine.retryEntry(entry, resolveConflicts(entry, 'own'));
  } else {
    const entries = [entry, ...selectDiscardImpact(device.getState(), entry).discardedEntries];
    edits.filter(edit => entries.some(({id}) => id === edit.entryId)).forEach(edit => (edit.isDiscarded = true));
    await engine.discardEntries(entries);
  }
  await device.synchronize();
}

const STEPS = {
  makeEdit,
  resolveRejection,
  sendSupplyDrafts,
  async makeEditWithFullStorage(context) {
    context.device.isStorageFull = true;
    await makeEdit(context);
    context.device.isStorageFull = false;
  },
  synchronize: ({device}) => device.synchronize(),
  loseNetwork: ({device}) => device.goOffline(),
  async regainNetwork(context) {
    connectUnreliably(context);
    await context.device.synchronize();
  },
  restartApp: ({device}) => device.restartApp(),
  async killAppDuringSync(context) {
    const {device, random} = context;
    device.writesUntilKill = random.drawInteger(6);
    await STEPS.regainNetwork(context);
    device.writesUntilKill = Infinity;
    await device.restartApp();
  },
  restartServer: ({dealer}) => dealer.server.restart(),
  expireTokens: ({dealer}) => dealer.server.advanceClock(20 * MINUTE_MS),
  setWrongClock({device, random}) {
    device.clockErrorMs = random.pickItem([-YEAR_MS, -90 * MINUTE_MS, 0, 90 * MINUTE_MS, YEAR_MS]);
  },
  async signOutAndIn({device}) {
    const userId = device.workspace.session.identity.user.id;
    await device.signOut();
    await device.signIn(userId);
  },
  changeCatalog: ({dealer, random}) =>
    dealer.sendAsAdmin('PATCH', `/products/${dealer.product.id}`, {
      price: 4 + random.drawInteger(4),
      archived: random.drawInteger(2) === 0,
    }),
};

/** On a reliable network, with a user who retries what failed on a server error. */
async function drainOutbox(device) {
  await device.goOnline();
  for (const entry of selectRejectedEntries(device.getState()).filter(({problem}) => problem.status >= 500)) {
    await device.workspace.engine.retryEntry(entry);
  }
  await device.synchronize();
}

/**
 * Runs random steps on three devices, then checks the invariants. Rejects with the steps of a failed
 * run. Mock `setTimeout` first, so that no backoff timer adds a request that the seed did not choose.
 */
export async function runSimulation(seed, {dropsIdempotencyKeys = false} = {}) {
  const random = createRandom(seed);
  const dealer = await startDealer();
  const userNames = ['admin', 'sales', random.pickItem(['otherSales', 'inventory'])];
  const devices = [];
  const edits = [];
  const stepLog = [];
  try {
    dealer.server.getDatabase().connection.exec(UPDATE_LOG_SQL);
    Object.assign(dealer, await seedSupply(dealer));
    for (const userName of userNames) {
      const device = await dealer.openDevice(userName);
      device.link.dropsIdempotencyKeys = dropsIdempotencyKeys;
      connectUnreliably({device, random});
      devices.push(device);
    }
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const deviceIndex = random.drawInteger(devices.length);
      const stepName = random.pickKey(STEP_WEIGHTS);
      stepLog.push(`${stepIndex}:${userNames[deviceIndex]}.${stepName}`);
      await STEPS[stepName]({dealer, random, edits, device: devices[deviceIndex], marker: `step-${stepIndex}`});
      assert.ok(devices[deviceIndex].isSignedIn(), 'A fault signed the user out');
    }
    for (const device of devices) {
      await drainOutbox(device);
    }
    for (const device of devices) {
      await device.synchronize();
      assertOutboxDrained(device);
      await assertDeviceEqualsServer(dealer.server, device);
    }
    assertEditsAppliedOnce(dealer.server, edits);
    assertDatabaseConsistent(dealer.server);
    const rejectedCount = devices.flatMap(device => selectRejectedEntries(device.getState())).length;
    return {editCount: edits.length, rejectedCount};
  } catch (error) {
    throw new Error(`seed=${seed} failed after ${stepLog.join(' ')}\n${error.message}`, {cause: error});
  } finally {
    dealer.stop();
  }
}
