import type {EventEmitter} from 'node:events';
import type {Database} from './database/database.ts';
import type {Dependencies} from './dependencies.ts';
import type {Role} from './domain/permissions.ts';
import type {ServerModule} from './module.ts';

export interface AuthenticatedUser {
  id: string;
  businessId: string;
  sessionId: string;
  role: Role;
  locationIds: string[];
}

export interface RecordChange {
  collectionName: string;
  recordId: string;
}

export interface RuntimeEvents {
  commit: [businessId: string, changes: readonly RecordChange[]];
}

export interface Runtime extends Dependencies {
  modules: readonly ServerModule[];
  events: EventEmitter<RuntimeEvents>;
}

/** Scopes a unit of work to one business. Webhooks, public pages and jobs have no `user`. */
export interface BusinessContext {
  runtime: Runtime;
  database: Database;
  businessId: string;
  /** The ISO time at which the unit of work started. */
  now: string;
  changes: RecordChange[];
  user?: AuthenticatedUser;
}

export interface RequestContext extends BusinessContext {
  user: AuthenticatedUser;
}

export function createBusinessContext(runtime: Runtime, businessId: string): BusinessContext {
  return {runtime, database: runtime.database, businessId, now: runtime.clock.now().toISOString(), changes: []};
}

export function createRequestContext(runtime: Runtime, user: AuthenticatedUser): RequestContext {
  return {...createBusinessContext(runtime, user.businessId), user};
}
