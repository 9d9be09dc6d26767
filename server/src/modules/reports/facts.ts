import type {BusinessContext} from '../../context.ts';
import {formatTaxRate} from '../../domain/formatting.ts';
import {getDueDate, getWeekStart, type ReportName} from '../../domain/reports.ts';
import {getLocalDate, MILLISECONDS_PER_DAY} from '../../domain/time.ts';
import {multiplyToCents, sumCents} from './cents.ts';
import {AGE_GROUPS, getFixedGroup, getLeadSourceGroup, getPaymentMethodGroup, type Group} from './groups.ts';
import type {LineShare} from './lineShares.ts';
import {mapPages} from './pages.ts';
import {iteratePayments, iterateQuotes, iterateStock, type QuoteRow} from './queries.ts';
import {iterateSalesEntries, type SalesEntry} from './salesEntries.ts';
import {iterateOrderBalances, type LineRow} from './salesQueries.ts';
import type {ReportRecord} from './schemas.ts';
import type {LocationScope} from './scope.ts';

interface Contribution {
  group: Group;
  amountCents: number;
  baseCents: number;
}

/** What one record contributes to one group. A report and its record list both sum the same facts. */
export interface Fact extends Contribution {
  record: Omit<ReportRecord, 'amount' | 'baseAmount'>;
}

/** The facts of one record share its `record` object, and are adjacent in one page. */
type FactSource = (context: BusinessContext, scope: LocationScope) => AsyncGenerator<Fact[]>;

function describeRecord(
  scope: LocationScope,
  at: string | null,
  fields: Pick<ReportRecord, 'key' | 'type' | 'id' | 'number' | 'name'>,
): Fact['record'] {
  const date = at && getLocalDate(at, scope.timeZone);
  return {...fields, locationName: scope.locationName, date, dueDate: null, outcome: null};
}

function createSalesSource(listContributions: (entry: SalesEntry, scope: LocationScope) => Contribution[]): FactSource {
  return (context, scope) =>
    mapPages(iterateSalesEntries(context, scope), entry => {
      const {kind, number, order} = entry;
      const record = describeRecord(scope, entry.at, {
        key: `${kind}:${number}`,
        type: kind,
        id: order?.orderId ?? null,
        number,
        name: order?.customerName ?? getFixedGroup(':counterSales').label,
      });
      return listContributions(entry, scope)
        .filter(({amountCents, baseCents}) => amountCents !== 0 || baseCents !== 0)
        .map(({group, amountCents, baseCents}) => ({group, amountCents, baseCents, record}));
    });
}

function getFeeContribution({feeCents}: SalesEntry): Contribution {
  return {group: getFixedGroup(':restockingFees'), amountCents: feeCents, baseCents: feeCents};
}

function createEntrySalesSource(getGroup: (entry: SalesEntry, scope: LocationScope) => Group): FactSource {
  return createSalesSource((entry, scope) => {
    const baseCents = entry.feeCents + sumCents(entry.shares.map(share => share.netCents));
    const amountCents = baseCents + sumCents(entry.shares.map(share => share.taxCents));
    return [{group: getGroup(entry, scope), amountCents, baseCents}];
  });
}

function createLineSalesSource(getGroup: (line: LineRow) => Group): FactSource {
  return createSalesSource(entry => [
    ...entry.shares.map(({line, netCents, taxCents}) => {
      return {group: getGroup(line), amountCents: netCents + taxCents, baseCents: netCents};
    }),
    getFeeContribution(entry),
  ]);
}

function getWeekGroup({at}: SalesEntry, {timeZone}: LocationScope): Group {
  const weekStart = getWeekStart(getLocalDate(at, timeZone));
  return {key: weekStart, label: weekStart};
}

function getSalespersonGroup({order}: SalesEntry): Group {
  return order ? {key: order.salespersonId, label: order.salespersonName} : getFixedGroup(':counterSales');
}

function getCategoryGroup({category}: {category: string | null}): Group {
  return category === null ? getFixedGroup(':customLines') : {key: category, label: category};
}

function getProductGroup({productId, currentName, name}: LineRow): Group {
  return productId === null ? getFixedGroup(':customLines') : {key: productId, label: currentName ?? name};
}

/** The POS reports the tax that it charged, and not its rate. */
function getTaxGroup({kind}: SalesEntry, {taxRate, taxCents}: LineShare): Group {
  if (kind === 'counterSale' && taxCents > 0) {
    return getFixedGroup(':counterSales');
  }
  return taxRate > 0 ? {key: String(taxRate), label: formatTaxRate(taxRate)} : getFixedGroup(':untaxed');
}

const iterateMarginFacts = createSalesSource(entry => [
  ...entry.shares
    .filter(({line}) => line.cost !== null)
    .map(({line, netCents, costCents}) => {
      return {group: getCategoryGroup(line), amountCents: netCents - costCents, baseCents: netCents};
    }),
  getFeeContribution(entry),
]);

const iterateTaxFacts = createSalesSource(entry => [
  ...entry.shares.map(share => {
    return {group: getTaxGroup(entry, share), amountCents: share.taxCents, baseCents: share.netCents};
  }),
  {group: getFixedGroup(':untaxed'), amountCents: 0, baseCents: entry.feeCents},
]);

const iterateReceivableFacts: FactSource = (context, scope) => {
  const today = getLocalDate(context.now, scope.timeZone);
  return mapPages(iterateOrderBalances(context, scope), order => {
    const {orderId: id, number, customerName: name, at, paymentTermsDays, amountOwedCents, paidCents} = order;
    if (paidCents >= amountOwedCents) {
      return [];
    }
    const dueDate = getDueDate({createdAt: at, paymentTermsDays}, scope.timeZone);
    const overdueDays = (Date.parse(today) - Date.parse(dueDate)) / MILLISECONDS_PER_DAY;
    const group = AGE_GROUPS.find(({maxOverdueDays}) => overdueDays <= maxOverdueDays);
    const record = {...describeRecord(scope, at, {key: id, type: 'order', id, number, name}), dueDate};
    return group ? {group, record, amountCents: amountOwedCents - paidCents, baseCents: amountOwedCents} : [];
  });
};

function getQuoteOutcome(quote: QuoteRow, now: string): ReportRecord['outcome'] {
  if (quote.status === 'accepted' || quote.status === 'converted') {
    return 'won';
  }
  return quote.status === 'declined' || quote.expiresAt < now ? 'lost' : 'open';
}

const iterateQuoteFacts: FactSource = (context, scope) =>
  mapPages(iterateQuotes(context, scope), quote => {
    const {id, number, customerName: name, at, totalCents} = quote;
    const outcome = getQuoteOutcome(quote, context.now);
    return {
      group: getLeadSourceGroup(quote.source),
      record: {...describeRecord(scope, at, {key: id, type: 'quote', id, number, name}), outcome},
      amountCents: outcome === 'won' ? totalCents : 0,
      baseCents: totalCents,
    };
  });

const iteratePaymentFacts: FactSource = (context, scope) =>
  mapPages(iteratePayments(context, scope), ({id, orderId, number, customerName, at, method, amountCents}) => ({
    group: getPaymentMethodGroup(method),
    record: describeRecord(scope, at, {key: id, type: 'payment', id: orderId, number, name: customerName}),
    amountCents,
    baseCents: 0,
  }));

const iterateStockFacts: FactSource = (context, scope) =>
  mapPages(iterateStock(context, scope), ({id, sku, name, category, onHand, cost, price}) => {
    if (onHand === 0) {
      return [];
    }
    return {
      group: getCategoryGroup({category}),
      record: describeRecord(scope, null, {key: `${id}:${scope.locationId}`, type: 'product', id, number: sku, name}),
      amountCents: multiplyToCents(onHand, cost ?? 0),
      baseCents: multiplyToCents(onHand, price),
    };
  });

export const FACT_SOURCES: Record<ReportName, FactSource> = {
  salesByWeek: createEntrySalesSource(getWeekGroup),
  salesBySalesperson: createEntrySalesSource(getSalespersonGroup),
  salesByCategory: createLineSalesSource(getCategoryGroup),
  salesByProduct: createLineSalesSource(getProductGroup),
  margin: iterateMarginFacts,
  winRate: iterateQuoteFacts,
  receivables: iterateReceivableFacts,
  payments: iteratePaymentFacts,
  tax: iterateTaxFacts,
  stockValue: iterateStockFacts,
};
