import Big from 'big.js';
import {roundToCents, subtractDecimals, sumDecimals} from './decimal.ts';

export const MANUAL_PAYMENT_METHODS = ['cash', 'check', 'card_terminal', 'financing'] as const;
export const PAYMENT_METHODS = ['link', ...MANUAL_PAYMENT_METHODS, 'refund'] as const;
export const PAYMENT_STATUSES = ['unpaid', 'requested', 'partial', 'paid', 'failed'] as const;
export const PAYMENT_REQUEST_STATUSES = ['pending', 'paid', 'expired', 'failed'] as const;
export const PAYMENT_LINK_DAYS = 14;

export type ManualPaymentMethod = (typeof MANUAL_PAYMENT_METHODS)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
export type PaymentRequestStatus = (typeof PAYMENT_REQUEST_STATUSES)[number];

/** As printed on receipts and invoices. */
export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  link: 'Payment link',
  cash: 'Cash',
  check: 'Check',
  card_terminal: 'Card',
  financing: 'Financing',
  refund: 'Refund',
};

interface RequestState {
  amount: number;
  status: PaymentRequestStatus;
  sentAt: string;
  expiresAt: string;
}

interface OrderLedger<Request extends RequestState> {
  total: number;
  payments: readonly {amount: number}[];
  returns: readonly {credit: number}[];
  /** Oldest first. */
  paymentRequests: readonly Request[];
}

export interface PaymentTotals {
  paid: number;
  amountOwed: number;
}

export function getBalanceDue({amountOwed, paid}: PaymentTotals): number {
  return Math.max(0, subtractDecimals(amountOwed, paid));
}

export function getRefundDue({amountOwed, paid}: PaymentTotals): number {
  return Math.max(0, subtractDecimals(paid, amountOwed));
}

/** The part of the deposit that has not been paid yet. */
export function getDepositDue({amountOwed, paid}: PaymentTotals, depositPercent: number): number {
  const deposit = roundToCents(new Big(amountOwed).times(depositPercent).div(100));
  return Math.max(0, deposit.minus(paid).toNumber());
}

export function applyRequestExpiry<Request extends RequestState>(request: Request, now: string): Request {
  return request.status === 'pending' && request.expiresAt <= now ? {...request, status: 'expired'} : request;
}

/** A failed request stays open, so that the customer can try another card. */
export function isRequestOpen({status}: RequestState): boolean {
  return status === 'pending' || status === 'failed';
}

/** Returns the oldest pending requests that must expire for the others to fit in `balance`. */
export function listExcessRequests<Request extends RequestState>(
  requests: readonly Request[],
  balance: number,
): Request[] {
  const pendingRequests = requests
    .filter(request => request.status === 'pending')
    .sort((left, right) => left.sentAt.localeCompare(right.sentAt));
  return pendingRequests.filter(
    (_, index) => sumDecimals(pendingRequests.slice(index).map(request => request.amount)) > balance,
  );
}

function getPaymentStatus({paid, amountOwed}: PaymentTotals, requests: readonly RequestState[]): PaymentStatus {
  if (paid >= amountOwed) {
    return 'paid';
  }
  if (paid > 0) {
    return 'partial';
  }
  if (requests.some(request => request.status === 'pending')) {
    return 'requested';
  }
  return requests[requests.length - 1]?.status === 'failed' ? 'failed' : 'unpaid';
}

/** Derives an order's payment fields from its ledger at the time `now`. */
export function summarizePayments<Request extends RequestState>(ledger: OrderLedger<Request>, now: string) {
  const totals = {
    paid: sumDecimals(ledger.payments.map(payment => payment.amount)),
    amountOwed: subtractDecimals(ledger.total, sumDecimals(ledger.returns.map(({credit}) => credit))),
  };
  const paymentRequests = ledger.paymentRequests.map(request => applyRequestExpiry(request, now));
  return {...totals, paymentRequests, paymentStatus: getPaymentStatus(totals, paymentRequests)};
}
