import type {RequestContext} from '../../context.ts';
import {isSnapshotReport, type ReportName} from '../../domain/reports.ts';
import {addDaysToDate, getLocalDate} from '../../domain/time.ts';
import type {Fact} from './facts.ts';
import {dateSchema, RECORD_CURSOR_PATTERN, type PeriodQuery, type RecordsQuery, type ReportRecord} from './schemas.ts';
import {compareStrings, iterateFacts} from './service.ts';

type RecordPosition = Pick<ReportRecord, 'date' | 'amount' | 'key'>;

type Period = Pick<PeriodQuery, 'from' | 'to'>;

const MAX_SUBPERIOD_DAYS = 1024;

/** Newest first, then largest first. */
function compareRecords(left: RecordPosition, right: RecordPosition): number {
  return (
    compareStrings(right.date ?? '', left.date ?? '') ||
    right.amount - left.amount ||
    compareStrings(left.key, right.key)
  );
}

function parseCursor(cursor: string | undefined): RecordPosition | undefined {
  const [, date = '', amount, key] = cursor?.match(RECORD_CURSOR_PATTERN) ?? [];
  return key === undefined ? undefined : {date, amount: Number(amount), key};
}

function sumFactsByRecord(facts: readonly Fact[]): ReportRecord[] {
  const sumsByRecord = new Map<Fact['record'], {amountCents: number; baseCents: number}>();
  for (const fact of facts) {
    const {amountCents = 0, baseCents = 0} = sumsByRecord.get(fact.record) ?? {};
    sumsByRecord.set(fact.record, {amountCents: amountCents + fact.amountCents, baseCents: baseCents + fact.baseCents});
  }
  return [...sumsByRecord].map(([record, {amountCents, baseCents}]) => {
    return {...record, amount: amountCents / 100, baseAmount: baseCents / 100};
  });
}

/** Yields the records behind one group or the whole report, by location and in the order of their source. */
export async function* iterateReportRecords(
  context: RequestContext,
  name: ReportName,
  query: PeriodQuery & {group?: string},
): AsyncGenerator<ReportRecord[]> {
  for await (const facts of iterateFacts(context, name, query)) {
    yield sumFactsByRecord(facts.filter(fact => query.group === undefined || fact.group.key === query.group));
  }
}

/** Splits a period into parts that double in length, newest first. The last part is all that remains. */
function* iterateSubperiods({from, to}: Period, today: string): Generator<Period> {
  let lastDate = to;
  for (let dayCount = 1; dayCount <= MAX_SUBPERIOD_DAYS; dayCount *= 2) {
    const firstDate = addDaysToDate(lastDate ?? today, 1 - dayCount);
    if (from && firstDate <= from) {
      break;
    }
    yield {from: firstDate, to: lastDate};
    lastDate = addDaysToDate(firstDate, -1);
  }
  yield {from, to: lastDate};
}

/** The part of the period that is not newer than the cursor. */
function getRemainingPeriod({from, to}: Period, position: RecordPosition | undefined): Period {
  const cursorDate = dateSchema.safeParse(position?.date).data;
  return {from, to: cursorDate && (!to || cursorDate < to) ? cursorDate : to};
}

/**
 * Reads back from the cursor only until the page is full, except for a snapshot, which has no period.
 * Holds only the first records after the cursor, however many the figure has. The cursor is a position
 * in the sort order, so a write between two pages neither repeats nor skips a record.
 */
export async function listReportRecordPage(
  context: RequestContext,
  name: ReportName,
  query: RecordsQuery,
): Promise<{items: ReportRecord[]; nextCursor: string | null}> {
  const position = parseCursor(query.cursor);
  let records: ReportRecord[] = [];
  const periods = isSnapshotReport(name)
    ? [{}]
    : iterateSubperiods(getRemainingPeriod(query, position), getLocalDate(context.now, 'UTC'));
  for (const period of periods) {
    for await (const page of iterateReportRecords(context, name, {...query, ...period})) {
      const laterRecords = page.filter(record => !position || compareRecords(position, record) < 0);
      // One extra record tells whether another page exists.
      records = [...records, ...laterRecords].sort(compareRecords).slice(0, query.limit + 1);
    }
    if (records.length > query.limit) {
      break;
    }
  }
  const items = records.slice(0, query.limit);
  const last = records.length > query.limit ? items.at(-1) : undefined;
  return {items, nextCursor: last ? `${last.date ?? ''}_${last.amount}_${last.key}` : null};
}
