import {subtractDecimals, sumDecimals} from '../../domain/decimal.ts';
import {multiplyToCents, splitCents, sumCents} from './cents.ts';
import type {ContentRow, CreditRow, LineRow} from './salesQueries.ts';

/** What one line adds to the sales. The figures are negative where it takes away from them. */
export interface LineShare {
  line: LineRow;
  /** 0 for a line that is not taxed. */
  taxRate: number;
  qty: number;
  /** After the discount and before tax. */
  netCents: number;
  discountCents: number;
  taxCents: number;
  /** 0 for a line without a recorded cost. */
  costCents: number;
}

/** The shares of a document's lines, which sum to its total. */
export function calculateInvoicedShares({lines, taxRate, taxCents, totalCents}: ContentRow): LineShare[] {
  const netParts = splitCents(
    totalCents - taxCents,
    lines.map(line => line.amountCents),
  );
  const taxParts = splitCents(
    taxCents,
    lines.map(line => line.taxable * line.amountCents),
  );
  return lines.map((line, index) => {
    const netCents = netParts[index] ?? 0;
    return {
      line,
      taxRate: line.taxable ? taxRate : 0,
      qty: line.qty,
      netCents,
      discountCents: line.amountCents - netCents,
      taxCents: taxParts[index] ?? 0,
      costCents: multiplyToCents(line.qty, line.cost ?? 0),
    };
  });
}

function sumReturnedQty(credits: readonly CreditRow[], lineId: string): number {
  return sumDecimals(credits.flatMap(({lines}) => lines.filter(line => line.lineId === lineId).map(({qty}) => qty)));
}

/**
 * The shares that `credits` have taken back in all, valued by `content`. Their sum minus `feeCents` is the
 * sum of the credits. A cancellation takes back every line and the earlier restocking fees.
 */
export function calculateCreditedShares(
  content: ContentRow,
  credits: readonly CreditRow[],
): {shares: LineShare[]; feeCents: number} {
  const isCancelled = credits.some(credit => credit.kind === 'cancellation');
  const writeOffs = credits.filter(credit => !credit.restock);
  const estimates = calculateInvoicedShares(content).map(share => {
    const {line} = share;
    const qty = isCancelled ? line.qty : sumReturnedQty(credits, line.id);
    const scaleCents = (cents: number) => Math.round((cents * qty) / line.qty);
    return {
      ...share,
      qty,
      netCents: scaleCents(share.netCents),
      discountCents: scaleCents(share.discountCents),
      taxCents: scaleCents(share.taxCents),
      // Goods that were written off stay a cost.
      costCents: multiplyToCents(subtractDecimals(qty, sumReturnedQty(writeOffs, line.id)), line.cost ?? 0),
    };
  });
  const creditCents = sumCents(credits.map(credit => credit.creditCents));
  const keptFeeCents = isCancelled ? 0 : sumCents(credits.map(credit => credit.feeCents));
  // The estimates are rounded one by one, so they only weight the exact sum.
  const parts = splitCents(
    creditCents + keptFeeCents,
    estimates.flatMap(share => [share.netCents, share.taxCents]),
  );
  return {
    shares: estimates.map((share, index) => {
      return {...share, netCents: parts[2 * index] ?? 0, taxCents: parts[2 * index + 1] ?? 0};
    }),
    feeCents: sumCents(parts) - creditCents,
  };
}

function getShareKey({line, taxRate}: LineShare): string {
  return `${line.id} ${line.unitPrice} ${taxRate}`;
}

/** Returns the differences by line. A line whose price or tax rate changed gives one share for each version. */
export function subtractShares(minuend: readonly LineShare[], subtrahend: readonly LineShare[]): LineShare[] {
  const sharesByKey = new Map(minuend.map(share => [getShareKey(share), share]));
  for (const share of subtrahend) {
    const match = sharesByKey.get(getShareKey(share));
    sharesByKey.set(getShareKey(share), {
      ...(match ?? share),
      qty: subtractDecimals(match?.qty ?? 0, share.qty),
      netCents: (match?.netCents ?? 0) - share.netCents,
      discountCents: (match?.discountCents ?? 0) - share.discountCents,
      taxCents: (match?.taxCents ?? 0) - share.taxCents,
      costCents: (match?.costCents ?? 0) - share.costCents,
    });
  }
  return [...sharesByKey.values()];
}
