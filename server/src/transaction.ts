import type {BusinessContext, RecordChange} from './context.ts';

function notifyChangeListeners(context: BusinessContext): RecordChange[] {
  const handledChanges: RecordChange[] = [];
  // A listener may record further changes, which the next iteration handles.
  while (context.changes.length > 0) {
    const uniqueChanges = new Map(
      context.changes.splice(0).map(change => [change.collectionName + change.recordId, change]),
    );
    for (const change of uniqueChanges.values()) {
      for (const serverModule of context.runtime.modules) {
        serverModule.changeListeners?.[change.collectionName]?.(context, change.recordId);
      }
      handledChanges.push(change);
    }
  }
  return handledChanges;
}

/** Runs `callback` and the change listeners in one transaction, then emits `commit`. */
export function runTransaction<Result>(context: BusinessContext, callback: () => Result): Result {
  context.changes.length = 0;
  const {result, changes} = context.database.runInTransaction(() => ({
    result: callback(),
    changes: notifyChangeListeners(context),
  }));
  context.runtime.events.emit('commit', context.businessId, changes);
  return result;
}
