import type {PartitionPage, PullResponse} from '../services/api.generated';

function mergePartitionPages(earlier: PartitionPage | undefined, later: PartitionPage): PartitionPage {
  if (!earlier || later.isReset) {
    return later;
  }
  const laterIds = new Set(later.records.map(record => record.id));
  return {
    isReset: earlier.isReset,
    version: later.version,
    records: earlier.records.concat(later.records),
    deletedIds: earlier.deletedIds.filter(id => !laterIds.has(id)).concat(later.deletedIds),
  };
}

/** Returns one response with the effect of two consecutive ones. */
export function mergePages(earlier: PullResponse, later: PullResponse): PullResponse {
  const changes = {...earlier.changes};
  for (const [partitionName, page] of Object.entries(later.changes)) {
    changes[partitionName] = mergePartitionPages(changes[partitionName], page);
  }
  return {...later, changes};
}
