import {renderBrand} from '../../domain/documents/branding.ts';
import {renderDocumentBody} from '../../domain/documents/layout.ts';
import {buildInvoice} from '../../domain/documents/orderDocuments.ts';
import {formatDate, formatMoney} from '../../domain/formatting.ts';
import {html, type SafeHtml} from '../../domain/html.ts';
import {createPublicPage, renderNotice} from '../../http/publicPage.ts';
import type {CustomResponse} from '../../http/route.ts';
import {getBusiness} from '../businesses/queries.ts';
import type {Business} from '../businesses/schemas.ts';
import {getCustomer} from '../customers/service.ts';
import {getLocation} from '../locations/service.ts';
import type {PaymentLink} from './service.ts';

/** What happened to the visitor's last attempt to pay. */
export type CheckoutOutcome = 'none' | 'returned' | 'unavailable';

function renderStatusNotice(link: PaymentLink, outcome: CheckoutOutcome, business: Business): SafeHtml | null {
  if (link.request.status === 'paid') {
    return renderNotice('success', 'Payment received', `Thank you. ${business.name} has your payment.`);
  }
  if (!link.isPayable) {
    return renderNotice(
      'warning',
      'This link has expired',
      `Ask ${business.name} for a new one if you still need to pay.`,
    );
  }
  if (outcome === 'unavailable') {
    return renderNotice(
      'danger',
      'We couldn’t open the checkout',
      'You weren’t charged. Please try again in a few minutes.',
    );
  }
  if (link.request.status === 'failed') {
    return renderNotice('danger', 'Your payment didn’t go through', 'Please try again, or use another card.');
  }
  if (outcome === 'returned') {
    return renderNotice(
      'info',
      'Waiting for confirmation',
      'If you just paid, don’t pay again. Reload this page in a minute.',
    );
  }
  return null;
}

function renderPaymentAction({hasCheckout}: PaymentLink, business: Business): SafeHtml {
  return hasCheckout
    ? html`<form method="post"><button class="button" type="submit">Pay now</button></form>`
    : html`<div>
        <h2 class="label">How to pay</h2>
        <p class="multiline">
          ${business.paymentInstructions || `Please contact ${business.name} to arrange payment.`}
        </p>
      </div>`;
}

export function createPaymentPage(link: PaymentLink, outcome: CheckoutOutcome): CustomResponse {
  const {context, request, order, isPayable} = link;
  const business = getBusiness(context);
  const location = getLocation(context, order.locationId);
  const invoice = buildInvoice({
    branding: business,
    currency: business.currency,
    location,
    order,
    customer: getCustomer(context, order.customerId),
    paymentInstructions: '',
    terms: business.terms,
  });
  // An expired or withdrawn link no longer discloses the order.
  const showsInvoice = isPayable || request.status === 'paid';
  return createPublicPage({
    branding: business,
    title: `Payment for order ${order.number}`,
    status: outcome === 'unavailable' ? 502 : 200,
    allowsExternalRedirect: true,
    body: html`<section class="card stack screen-only">
        ${renderBrand(business, [location.name])}
        <div>
          <p class="label">Payment for order ${order.number}</p>
          <p class="amount">${formatMoney(request.amount, business.currency)}</p>
          ${isPayable && html`<p class="detail">This link works until ${formatDate(request.expiresAt, location.timeZone)}.</p>`}
        </div>
        ${renderStatusNotice(link, outcome, business)} ${isPayable && renderPaymentAction(link, business)}
      </section>
      ${showsInvoice && html`<div class="card">${renderDocumentBody(invoice)}</div>`}`,
  });
}
