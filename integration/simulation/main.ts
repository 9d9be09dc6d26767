import {mock} from 'node:test';
import {parseArgs} from 'node:util';
import {runSimulation} from './simulation.ts';

const PROGRESS_INTERVAL = 50;

const {values} = parseArgs({
  options: {first: {type: 'string', default: '1'}, count: {type: 'string', default: '1000'}},
});
const firstSeed = Number(values.first);
const seedCount = Number(values.count);
if (!Number.isInteger(firstSeed) || !Number.isInteger(seedCount) || seedCount < 1) {
  throw new Error(`Expected integers and a count above 0, got first=${values.first} count=${values.count}`);
}

mock.timers.enable({apis: ['setTimeout']});
const totals = {passedCount: 0, failedCount: 0, editCount: 0, rejectedCount: 0};
for (let index = 1; index <= seedCount; index += 1) {
  try {
    const {editCount, rejectedCount} = await runSimulation(firstSeed + index - 1);
    totals.passedCount += 1;
    totals.editCount += editCount;
    totals.rejectedCount += rejectedCount;
  } catch (error) {
    totals.failedCount += 1;
    console.error(error.message);
  }
  if (index % PROGRESS_INTERVAL === 0 || index === seedCount) {
    console.log(JSON.stringify(totals));
  }
}
process.exitCode = totals.failedCount === 0 ? 0 : 1;
