import type {BusinessContext} from './context.ts';
import type {Collection} from './feed/collection.ts';
import type {Route} from './http/route.ts';
import type {JobHandler} from './jobs/job.ts';

/** Runs inside the transaction that changed the record, after the command. It must be idempotent. */
export type ChangeListener = (context: BusinessContext, recordId: string) => void;

export interface ServerModule {
  routes?: Route[];
  /** The collections that devices pull. */
  collections?: Collection[];
  /** Keyed by collection name. */
  changeListeners?: Record<string, ChangeListener>;
  jobHandlers?: JobHandler[];
}
