import type {RequestContext} from '../../context.ts';
import {isSnapshotReport, listPermittedReports, listWeekStarts, type ReportName} from '../../domain/reports.ts';
import {ApiError} from '../../http/apiError.ts';
import {FACT_SOURCES, type Fact} from './facts.ts';
import {AGE_GROUPS, type Group} from './groups.ts';
import {
  RECORD_CURSOR_PATTERN,
  type Figures,
  type PeriodQuery,
  type RecordsQuery,
  type Report,
  type ReportGroup,
  type ReportRecord,
} from './schemas.ts';
import {listLocationScopes} from './scope.ts';

/** Sums facts in integer cents. */
class Accumulator {
  #amountCents = 0;
  #baseCents = 0;
  #wonCount = 0;
  readonly #recordKeys = new Set<string>();

  addFact(fact: Fact): void {
    this.#amountCents += fact.amountCents;
    this.#baseCents += fact.baseCents;
    this.#wonCount += Number(fact.record.outcome === 'won');
    this.#recordKeys.add(fact.record.key);
  }

  #getRate(name: ReportName): number | null {
    if (name === 'margin' && this.#baseCents > 0) {
      return this.#amountCents / this.#baseCents;
    }
    return name === 'winRate' && this.#recordKeys.size > 0 ? this.#wonCount / this.#recordKeys.size : null;
  }

  getFigures(name: ReportName): Figures {
    return {
      amount: this.#amountCents / 100,
      baseAmount: this.#baseCents / 100,
      recordCount: this.#recordKeys.size,
      rate: this.#getRate(name),
    };
  }
}

async function visitFacts(
  context: RequestContext,
  name: ReportName,
  query: PeriodQuery,
  visitFact: (fact: Fact) => void,
): Promise<void> {
  if (!listPermittedReports(context.user.role).includes(name)) {
    throw new ApiError(403, 'forbidden', `role=${context.user.role} may not read report=${name}`);
  }
  for (const scope of listLocationScopes(context, isSnapshotReport(name) ? {locationId: query.locationId} : query)) {
    for await (const facts of FACT_SOURCES[name](context, scope)) {
      facts.forEach(visitFact);
    }
  }
}

/** The groups that a report shows even when they are empty. */
function listAxisGroups(name: ReportName, {from, to}: PeriodQuery): Group[] {
  if (name === 'salesByWeek' && from && to) {
    return listWeekStarts(from, to).map(weekStart => ({key: weekStart, label: weekStart}));
  }
  return name === 'receivables' ? AGE_GROUPS : [];
}

function compareGroups(name: ReportName, left: ReportGroup, right: ReportGroup): number {
  if (name === 'salesByWeek' || name === 'receivables') {
    return compareStrings(left.key, right.key);
  }
  const rateDifference = name === 'winRate' ? (right.rate ?? 0) - (left.rate ?? 0) : 0;
  return rateDifference || right.amount - left.amount || left.label.localeCompare(right.label);
}

export async function buildReport(context: RequestContext, name: ReportName, query: PeriodQuery): Promise<Report> {
  const total = new Accumulator();
  const entries = new Map(listAxisGroups(name, query).map(({key, label}) => [key, {label, sum: new Accumulator()}]));
  await visitFacts(context, name, query, fact => {
    const entry = entries.get(fact.group.key) ?? {label: fact.group.label, sum: new Accumulator()};
    entries.set(fact.group.key, entry);
    entry.sum.addFact(fact);
    total.addFact(fact);
  });
  const groups = [...entries].map(([key, {label, sum}]) => ({key, label, ...sum.getFigures(name)}));
  return {name, total: total.getFigures(name), groups: groups.sort((left, right) => compareGroups(name, left, right))};
}

type RecordPosition = Pick<ReportRecord, 'date' | 'amount' | 'key'>;

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Newest first, then largest first. */
function compareRecords(left: RecordPosition, right: RecordPosition): number {
  return (
    compareStrings(right.date ?? '', left.date ?? '') ||
    right.amount - left.amount ||
    compareStrings(left.key, right.key)
  );
}

/** Returns the records behind one group or the whole report. */
export async function listReportRecords(
  context: RequestContext,
  name: ReportName,
  query: PeriodQuery & {group?: string},
): Promise<ReportRecord[]> {
  const factsByRecord = new Map<string, Fact>();
  await visitFacts(context, name, query, fact => {
    if (query.group === undefined || query.group === fact.group.key) {
      const {amountCents = 0, baseCents = 0} = factsByRecord.get(fact.record.key) ?? {};
      factsByRecord.set(fact.record.key, {
        ...fact,
        amountCents: amountCents + fact.amountCents,
        baseCents: baseCents + fact.baseCents,
      });
    }
  });
  return [...factsByRecord.values()]
    .map(({record, amountCents, baseCents}) => ({...record, amount: amountCents / 100, baseAmount: baseCents / 100}))
    .sort(compareRecords);
}

/** The cursor is a position in the sort order, so a write between two pages neither repeats nor skips a record. */
export async function listReportRecordPage(
  context: RequestContext,
  name: ReportName,
  query: RecordsQuery,
): Promise<{items: ReportRecord[]; nextCursor: string | null}> {
  const records = await listReportRecords(context, name, query);
  const [, date = '', amount, key] = query.cursor?.match(RECORD_CURSOR_PATTERN) ?? [];
  const remainingRecords =
    key === undefined
      ? records
      : records.filter(record => compareRecords({date, amount: Number(amount), key}, record) < 0);
  const items = remainingRecords.slice(0, query.limit);
  const last = remainingRecords.length > query.limit ? items.at(-1) : undefined;
  return {items, nextCursor: last ? `${last.date ?? ''}_${last.amount}_${last.key}` : null};
}
