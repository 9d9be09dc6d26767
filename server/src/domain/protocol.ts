/** On every response: the server's clock. A response without it came from a proxy or a captive portal. */
export const SERVER_TIME_HEADER = 'floorwright-time';

/** On a response that holds one record of the change feed: the record's partition. */
export const PARTITION_HEADER = 'floorwright-partition';

/** The socket event that tells a device to pull. It carries no data. */
export const PULL_EVENT = 'pull';

/** A partition is the unit of cursors and cache files: a collection, or one location's part of it. */
export function getPartitionName(collectionName: string, locationId?: string): string {
  return locationId === undefined ? collectionName : `${collectionName}.${locationId}`;
}

export function getThumbnailUrl(imageUrl: string): string {
  return imageUrl.replace(/-full\.(\w+)$/, '-thumbnail.$1');
}
