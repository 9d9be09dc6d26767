import type {BusinessContext} from '../../context.ts';
import {formatTaxRate} from '../../domain/formatting.ts';
import {getWeekStart, type ReportName} from '../../domain/reports.ts';
import {getLocalDate, MILLISECONDS_PER_DAY} from '../../domain/time.ts';
import {AGE_GROUPS, getFixedGroup, getLeadSourceGroup, getPaymentMethodGroup, type Group} from './groups.ts';
import {
  calculateCostCents,
  calculateKeptShares,
  getAmountOwedCents,
  multiplyToCents,
  sumCents,
  type LineShare,
} from './orderShares.ts';
import {
  iterateOrders,
  iteratePayments,
  iterateQuotes,
  iterateStock,
  listOrderLines,
  type OrderLineRow,
  type OrderRow,
  type QuoteRow,
} from './queries.ts';
import type {ReportRecord} from './schemas.ts';
import type {LocationScope} from './scope.ts';

/** What one record contributes to one group. A report and its record list both sum the same facts. */
export interface Fact {
  group: Group;
  record: Omit<ReportRecord, 'amount' | 'baseAmount'>;
  amountCents: number;
  baseCents: number;
}

type FactSource = (context: BusinessContext, scope: LocationScope) => AsyncGenerator<Fact[]>;

interface ReportedOrder extends OrderRow {
  date: string;
  ageDays: number;
  shares: LineShare[];
  feeCents: number;
}

function describeDocument(
  type: 'order' | 'quote',
  row: Pick<OrderRow, 'id' | 'number' | 'customerName' | 'at'>,
  scope: LocationScope,
) {
  const {id, number, customerName} = row;
  const date = getLocalDate(row.at, scope.timeZone);
  return {key: id, type, id, number, name: customerName, locationName: scope.locationName, date, outcome: null};
}

function createOrderSource(buildFacts: (order: ReportedOrder) => Omit<Fact, 'record'>[]): FactSource {
  return async function* (context, scope) {
    const today = getLocalDate(context.now, scope.timeZone);
    for await (const orders of iterateOrders(context, scope)) {
      yield orders.flatMap(order => {
        const record = describeDocument('order', order, scope);
        const ageDays = (Date.parse(today) - Date.parse(record.date)) / MILLISECONDS_PER_DAY;
        const keptShares = calculateKeptShares(order, listOrderLines(context, order));
        return buildFacts({...order, ...keptShares, date: record.date, ageDays})
          .filter(fact => fact.amountCents !== 0 || fact.baseCents !== 0)
          .map(fact => ({...fact, record}));
      });
    }
  };
}

function buildFeeFact({feeCents}: ReportedOrder): Omit<Fact, 'record'> {
  return {group: getFixedGroup(':restockingFees'), amountCents: feeCents, baseCents: feeCents};
}

function createOrderSalesSource(getGroup: (order: ReportedOrder) => Group): FactSource {
  return createOrderSource(order => {
    const amountCents = getAmountOwedCents(order);
    const baseCents = amountCents - sumCents(order.shares.map(share => share.taxCents));
    return [{group: getGroup(order), amountCents, baseCents}];
  });
}

function createLineSalesSource(getGroup: (line: OrderLineRow) => Group): FactSource {
  return createOrderSource(order => [
    ...order.shares.map(({line, netCents, taxCents}) => {
      return {group: getGroup(line), amountCents: netCents + taxCents, baseCents: netCents};
    }),
    buildFeeFact(order),
  ]);
}

function getCategoryGroup({category}: {category: string | null}): Group {
  return category === null ? getFixedGroup(':customLines') : {key: category, label: category};
}

function getProductGroup({productId, currentName, name}: OrderLineRow): Group {
  return productId === null ? getFixedGroup(':customLines') : {key: productId, label: currentName ?? name};
}

const iterateMarginFacts = createOrderSource(order => [
  ...order.shares.flatMap(({line, netCents}) => {
    const costCents = calculateCostCents(order, line);
    return costCents === null
      ? []
      : {group: getCategoryGroup(line), amountCents: netCents - costCents, baseCents: netCents};
  }),
  buildFeeFact(order),
]);

const iterateTaxFacts = createOrderSource(order => {
  const rateGroup = {key: String(order.taxRate), label: formatTaxRate(order.taxRate)};
  const untaxedGroup = getFixedGroup(':untaxed');
  return [
    ...order.shares.map(({line, netCents, taxCents}) => {
      return {
        group: line.taxable && order.taxRate > 0 ? rateGroup : untaxedGroup,
        amountCents: taxCents,
        baseCents: netCents,
      };
    }),
    {group: untaxedGroup, amountCents: 0, baseCents: order.feeCents},
  ];
});

const iterateReceivableFacts = createOrderSource(order => {
  const baseCents = getAmountOwedCents(order);
  const group = AGE_GROUPS.find(({maxAgeDays}) => order.ageDays <= maxAgeDays);
  return group && baseCents > order.paidCents ? [{group, amountCents: baseCents - order.paidCents, baseCents}] : [];
});

function getQuoteOutcome(quote: QuoteRow, now: string): ReportRecord['outcome'] {
  if (quote.status === 'accepted' || quote.status === 'converted') {
    return 'won';
  }
  return quote.status === 'declined' || quote.expiresAt < now ? 'lost' : 'open';
}

const iterateQuoteFacts: FactSource = async function* (context, scope) {
  for await (const quotes of iterateQuotes(context, scope)) {
    yield quotes.map(quote => {
      const outcome = getQuoteOutcome(quote, context.now);
      return {
        group: getLeadSourceGroup(quote.source),
        record: {...describeDocument('quote', quote, scope), outcome},
        amountCents: outcome === 'won' ? quote.totalCents : 0,
        baseCents: quote.totalCents,
      };
    });
  }
};

const iteratePaymentFacts: FactSource = async function* (context, scope) {
  for await (const payments of iteratePayments(context, scope)) {
    yield payments.map(payment => ({
      group: getPaymentMethodGroup(payment.method),
      record: {...describeDocument('order', payment, scope), key: payment.paymentId},
      amountCents: payment.amountCents,
      baseCents: 0,
    }));
  }
};

const iterateStockFacts: FactSource = async function* (context, scope) {
  const {locationId, locationName} = scope;
  for await (const levels of iterateStock(context, scope)) {
    yield levels
      .filter(level => level.onHand !== 0)
      .map(({id, sku, name, category, onHand, cost, price}) => ({
        group: getCategoryGroup({category}),
        record: {
          key: `${id}:${locationId}`,
          type: 'product',
          id,
          number: sku,
          name,
          locationName,
          date: null,
          outcome: null,
        },
        amountCents: multiplyToCents(onHand, cost ?? 0),
        baseCents: multiplyToCents(onHand, price),
      }));
  }
};

export const FACT_SOURCES: Record<ReportName, FactSource> = {
  salesByWeek: createOrderSalesSource(({date}) => ({key: getWeekStart(date), label: getWeekStart(date)})),
  salesBySalesperson: createOrderSalesSource(order => ({key: order.salespersonId, label: order.salespersonName})),
  salesByCategory: createLineSalesSource(getCategoryGroup),
  salesByProduct: createLineSalesSource(getProductGroup),
  margin: iterateMarginFacts,
  winRate: iterateQuoteFacts,
  receivables: iterateReceivableFacts,
  payments: iteratePaymentFacts,
  tax: iterateTaxFacts,
  stockValue: iterateStockFacts,
};
