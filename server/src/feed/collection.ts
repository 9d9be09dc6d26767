import type {z} from 'zod';
import type {AuthenticatedUser, BusinessContext, RequestContext} from '../context.ts';
import type {Role} from '../domain/permissions.ts';
import {getPartitionName} from '../domain/protocol.ts';
import {ApiError, requireRecord} from '../http/apiError.ts';
import {getRecordVersion} from './changes.ts';

/** A kind of record that the API returns. Routes and the change feed both read through it. */
export interface Collection<Entity extends {id: string} = {id: string}> {
  name: string;
  /** The schema in openapi.json: the widest view. */
  schema: z.ZodType;
  /** The allowlist of fields for each role. A role without a view cannot read the collection. */
  views: Partial<Record<Role, z.ZodType>>;
  findRecord(context: BusinessContext, id: string): Entity | undefined;
  isVisible?(record: Entity, user: AuthenticatedUser): boolean;
  /**
   * Required when an edit of the record can hide it. True when the caller may have read it before, and so gets a
   * tombstone. A change of the caller's own role or locations needs none, because it resets the device's cache.
   */
  wasVisible?(context: RequestContext, record: Entity): boolean;
  /** True when the record cannot change without a new version, such as by the passing of time. Lists then reuse its JSON. */
  isCacheable?(record: Entity): boolean;
  /** Present when each location has its own partition. */
  getLocationId?(recordId: string): string;
  /**
   * A SQL condition on `changes.record_id` that is true for open records. When present, a device
   * receives only open records and those changed in the 90 days before its first pull.
   */
  openCondition?: string;
}

export function getRecordPartition(collection: Collection, recordId: string): string {
  return getPartitionName(collection.name, collection.getLocationId?.(recordId));
}

export function isAtUserLocation(record: {locationId: string}, user: AuthenticatedUser): boolean {
  return user.locationIds.includes(record.locationId);
}

/** Returns the record with the fields of the caller's view, or `undefined` when it is hidden from the caller. */
export function presentRecord(
  context: RequestContext,
  collection: Collection,
  record: {id: string},
  version: number,
): unknown {
  const isHidden = collection.isVisible?.(record, context.user) === false;
  return isHidden ? undefined : collection.views[context.user.role]?.parse({...record, version});
}

export function getVisibleRecord(context: RequestContext, collection: Collection, id: string): unknown {
  const record = requireRecord(collection.findRecord(context, id), collection.name, id);
  const version = getRecordVersion(context, getRecordPartition(collection, id), id);
  const visibleRecord = presentRecord(context, collection, record, version);
  if (visibleRecord === undefined) {
    throw new ApiError(403, 'forbidden', `userId=${context.user.id} may not read ${collection.name} id=${id}`);
  }
  return visibleRecord;
}
