import type {RequestContext} from '../context.ts';
import type {Permission} from '../domain/permissions.ts';
import {PARTITION_HEADER} from '../domain/protocol.ts';
import {getRecordPartition, getVisibleRecord, type Collection} from '../feed/collection.ts';
import {createRecordSerializer} from '../feed/recordJson.ts';
import {runTransaction} from '../transaction.ts';
import {encodeArray, encodeObject} from './encodedJson.ts';
import {runIdempotently} from './idempotency.ts';
import {createPageSchema, readPage} from './pages.ts';
import {CustomResponse, defineRoute, type Route, type RouteDeclaration, type RouteInput} from './route.ts';
import type {PageQuery} from './schemas.ts';

interface CollectionRoute {
  permission: Permission;
  collection: Collection;
}

interface CommandRoute<Path extends string, Body, Prepared>
  extends RouteDeclaration<Path, unknown, Body>, CollectionRoute {
  /** Asynchronous work before the transaction, such as decoding an upload. */
  prepare?(context: RequestContext, input: RouteInput<Path, unknown, Body>): Promise<Prepared>;
  /** Runs inside the transaction and returns the id of the record to answer with. */
  execute(context: RequestContext, input: RouteInput<Path, unknown, Body>, prepared: Prepared): string;
}

/** One row of a list, with the cursor that continues after it. */
export interface ListPosition {
  id: string;
  cursor: string | number;
}

interface ListRoute<Path extends string, Query> extends Omit<RouteDeclaration<Path, Query>, 'method'>, CollectionRoute {
  /** Returns up to `query.limit` rows after `query.cursor`. */
  listPositions(context: RequestContext, input: RouteInput<Path, Query>): ListPosition[];
}

export function createRecordResponse(context: RequestContext, collection: Collection, id: string): CustomResponse {
  const isInFeed = context.runtime.modules.some(serverModule => serverModule.collections?.includes(collection));
  const record = getVisibleRecord(context, collection, id);
  return new CustomResponse(record, isInFeed ? {[PARTITION_HEADER]: getRecordPartition(collection, id)} : {});
}

/** Declares a write: one transaction, idempotent by `Idempotency-Key`, answered with the current record. */
export function defineCommandRoute<Path extends string, Body, Prepared>(
  route: CommandRoute<Path, Body, Prepared>,
): Route {
  return defineRoute<Path, unknown, Body>({
    ...route,
    response: route.collection.schema,
    async handle(context, input) {
      const prepared = (await route.prepare?.(context, input)) as Prepared;
      const recordId = runTransaction(context, () =>
        runIdempotently(context, input.request, () => route.execute(context, input, prepared)),
      );
      return createRecordResponse(context, route.collection, recordId);
    },
  });
}

export function defineGetRoute(
  route: Pick<RouteDeclaration<`${string}/:id`>, 'path' | 'operationId' | 'summary'> & CollectionRoute,
): Route {
  return defineRoute({
    ...route,
    method: 'get',
    path: route.path as '/:id',
    response: route.collection.schema,
    handle: (context, {params}) => createRecordResponse(context, route.collection, params.id),
  });
}

export function defineListRoute<Path extends string, Query extends PageQuery>(route: ListRoute<Path, Query>): Route {
  return defineRoute<Path, Query, unknown>({
    ...route,
    method: 'get',
    response: createPageSchema(route.collection.schema),
    handle(context, input) {
      const {items: positions, nextCursor} = readPage(input.query.limit, limit =>
        route.listPositions(context, {...input, query: {...input.query, limit}}),
      );
      const serializeRecord = createRecordSerializer(context, route.collection);
      const items = positions.map(position => serializeRecord(position.id)).filter(json => json !== undefined);
      return Buffer.from(encodeObject({items: encodeArray(items)}, {nextCursor}));
    },
  });
}
