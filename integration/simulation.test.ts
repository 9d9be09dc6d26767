import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runSimulation} from './simulation/simulation.ts';

const QUICK_SEEDS = Array.from({length: 20}, (_, index) => index + 1);

async function runQuickSeeds(testContext, options) {
  testContext.mock.timers.enable({apis: ['setTimeout']});
  for (const seed of QUICK_SEEDS) {
    await runSimulation(seed, options);
  }
}

test('keeps the invariants on three devices with random faults', testContext => runQuickSeeds(testContext));

test('detects a repeated edit when the server receives no idempotency keys', async testContext => {
  await assert.rejects(runQuickSeeds(testContext, {dropsIdempotencyKeys: true}), /has rowCount=/);
});
