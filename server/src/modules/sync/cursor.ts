import type {RequestContext} from '../../context.ts';
import {addDaysToDate} from '../../domain/time.ts';
import {hashToken} from '../../security/tokens.ts';
import {getDatabaseEpoch} from './queries.ts';

const HISTORY_DAY_COUNT = 90;
const CURSOR_PATTERN = /^([\w-]+)\.(\d{4}-\d\d-\d\d)\.(\d{1,15})(?:\.(\d{1,9}))?$/;

export interface Cursor {
  /** Identifies the database epoch, role and locations under which the device pulled. */
  scope: string;
  /** Fixed at the first pull, so that a device that was offline for months misses no change. */
  historyStart: string;
  version: number;
  /** At least this many changes follow `version`. It saves counting a long backlog again for every page. */
  remainingCount: number;
}

export function createInitialCursor(context: RequestContext): Cursor {
  const {role, locationIds} = context.user;
  // An Admin reads every location, so adding one changes nothing that the device already holds.
  const scopeParts = [getDatabaseEpoch(context), role, ...(role === 'admin' ? [] : locationIds.toSorted())];
  return {
    scope: hashToken(scopeParts.join()).slice(0, 10),
    historyStart: addDaysToDate(context.now, -HISTORY_DAY_COUNT),
    version: 0,
    remainingCount: 0,
  };
}

export function parseCursor(text: string | undefined): Cursor | undefined {
  const [, scope, historyStart, version, remainingCount = 0] = CURSOR_PATTERN.exec(text ?? '') ?? [];
  return scope && historyStart
    ? {scope, historyStart, version: Number(version), remainingCount: Number(remainingCount)}
    : undefined;
}

export function formatCursor({scope, historyStart, version, remainingCount}: Cursor): string {
  return `${scope}.${historyStart}.${version}.${remainingCount}`;
}
