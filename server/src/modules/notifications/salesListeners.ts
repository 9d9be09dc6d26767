import type {BusinessContext} from '../../context.ts';
import type {NotificationKind} from '../../domain/notifications.ts';
import {findCommEntry} from '../commEntries/queries.ts';
import {getCustomer} from '../customers/service.ts';
import {findOrderHeader} from '../orders/queries.ts';
import {listOrderPayments} from '../payments/queries.ts';
import {listRevisions, type Revision} from '../quotes/queries.ts';
import {getQuoteHeader} from '../quotes/service.ts';
import {hasEnteredState, notifyUsers} from './service.ts';

export function notifyQuoteChange(context: BusinessContext, quoteId: string): void {
  const quote = getQuoteHeader(context, quoteId);

  function notifyOnce(
    kind: NotificationKind,
    revision: Revision,
    state: string | null | undefined,
    userIds: string[],
  ): void {
    if (hasEnteredState(context, revision.id, kind, state)) {
      const {name} = getCustomer(context, revision.customerId);
      const details = {name, number: quote.number, amount: revision.total, text: revision.decline?.reason};
      notifyUsers(context, {kind, locationId: quote.locationId, recordId: quoteId, details}, user =>
        userIds.includes(user.id),
      );
    }
  }

  const revisions = listRevisions(context, quoteId);
  for (const revision of revisions) {
    const sellerIds = [quote.salespersonId, revision.authorId];
    const previousRevision = revisions.find(candidate => candidate.revision === revision.revision - 1);
    if (previousRevision && revision.revision === quote.revision) {
      notifyOnce('quoteRevised', revision, revision.createdAt, [previousRevision.authorId]);
    }
    notifyOnce('quoteViewed', revision, revision.viewedAt, sellerIds);
    notifyOnce('quoteAccepted', revision, revision.acceptance?.at, sellerIds);
    notifyOnce('quoteDeclined', revision, revision.decline?.at, sellerIds);
    notifyOnce('quoteSuperseded', revision, revision.revision > quote.revision ? 'superseded' : null, [
      revision.authorId,
    ]);
  }
}

export function notifyPayments(context: BusinessContext, orderId: string): void {
  for (const payment of listOrderPayments(context, orderId)) {
    const isNewPayment = payment.amount > 0 && hasEnteredState(context, payment.id, 'paymentReceived', payment.at);
    const order = isNewPayment && findOrderHeader(context, orderId);
    if (order) {
      const details = {name: getCustomer(context, order.customerId).name, number: order.number, amount: payment.amount};
      notifyUsers(
        context,
        {kind: 'paymentReceived', locationId: order.locationId, recordId: orderId, details},
        user => user.id === order.salespersonId || (payment.method === 'link' && user.role === 'admin'),
      );
    }
  }
}

export function notifyFailedMessage(context: BusinessContext, commEntryId: string): void {
  const entry = findCommEntry(context, commEntryId);
  if (entry?.deliveryStatus === 'failed' && hasEnteredState(context, commEntryId, 'messageFailed', 'failed')) {
    const details = {name: getCustomer(context, entry.customerId).name, text: entry.summary};
    notifyUsers(context, {kind: 'messageFailed', locationId: null, recordId: entry.customerId, details}, user =>
      entry.by === null ? user.role === 'admin' : user.id === entry.by,
    );
  }
}
