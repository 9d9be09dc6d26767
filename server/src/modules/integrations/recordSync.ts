import {pingConnection} from './connections.ts';
import {pullCounterSales} from './counterSales.ts';
import {createSyncJob} from './jobs.ts';
import {enqueueChangedRecords, sendNextBatch} from './outboundSync.ts';

export const posSyncJob = createSyncJob('pos', async context => {
  // Sales come first, so that the stock sent afterwards includes them.
  if (await pullCounterSales(context)) {
    return {hasMore: true};
  }
  await enqueueChangedRecords(context, 'pos');
  return {hasMore: await sendNextBatch(context, 'pos')};
});

export const accountingSyncJob = createSyncJob('accounting', async context => {
  await enqueueChangedRecords(context, 'accounting');
  const hasSentBatch = await sendNextBatch(context, 'accounting');
  if (!hasSentBatch) {
    // Without a call, an idle connection's status would say nothing about the outside system.
    await pingConnection(context, 'accounting');
  }
  return {hasMore: hasSentBatch};
});
