import type {RequestContext} from '../../context.ts';
import {isSnapshotReport, listPermittedReports, listWeekStarts, type ReportName} from '../../domain/reports.ts';
import {ApiError} from '../../http/apiError.ts';
import {FACT_SOURCES, type Fact} from './facts.ts';
import {AGE_GROUPS, type Group} from './groups.ts';
import type {Figures, PeriodQuery, Report, ReportGroup} from './schemas.ts';
import {listLocationScopes} from './scope.ts';

/** Sums facts in integer cents. */
class Accumulator {
  #amountCents = 0;
  #baseCents = 0;
  #wonCount = 0;
  #recordCount = 0;
  #lastRecord: Fact['record'] | undefined;

  addFact(fact: Fact): void {
    this.#amountCents += fact.amountCents;
    this.#baseCents += fact.baseCents;
    this.#wonCount += Number(fact.record.outcome === 'won');
    this.#recordCount += Number(fact.record !== this.#lastRecord);
    this.#lastRecord = fact.record;
  }

  #getRate(name: ReportName): number | null {
    if (name === 'margin' && this.#baseCents > 0) {
      return this.#amountCents / this.#baseCents;
    }
    return name === 'winRate' && this.#recordCount > 0 ? this.#wonCount / this.#recordCount : null;
  }

  getFigures(name: ReportName): Figures {
    return {
      amount: this.#amountCents / 100,
      baseAmount: this.#baseCents / 100,
      recordCount: this.#recordCount,
      rate: this.#getRate(name),
    };
  }
}

export async function* iterateFacts(
  context: RequestContext,
  name: ReportName,
  query: PeriodQuery,
): AsyncGenerator<Fact[]> {
  if (!listPermittedReports(context.user.role).includes(name)) {
    throw new ApiError(403, 'forbidden', `role=${context.user.role} may not read report=${name}`);
  }
  for (const scope of listLocationScopes(context, isSnapshotReport(name) ? {locationId: query.locationId} : query)) {
    yield* FACT_SOURCES[name](context, scope);
  }
}

/** The groups that a report shows even when they are empty. */
function listAxisGroups(name: ReportName, {from, to}: PeriodQuery): Group[] {
  if (name === 'salesByWeek' && from && to) {
    return listWeekStarts(from, to).map(weekStart => ({key: weekStart, label: weekStart}));
  }
  return name === 'receivables' ? AGE_GROUPS : [];
}

export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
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
  for await (const facts of iterateFacts(context, name, query)) {
    for (const fact of facts) {
      const entry = entries.get(fact.group.key) ?? {label: fact.group.label, sum: new Accumulator()};
      entries.set(fact.group.key, entry);
      entry.sum.addFact(fact);
      total.addFact(fact);
    }
  }
  const groups = [...entries].map(([key, {label, sum}]) => ({key, label, ...sum.getFigures(name)}));
  return {name, total: total.getFigures(name), groups: groups.sort((left, right) => compareGroups(name, left, right))};
}
