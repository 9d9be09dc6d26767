import {formatMoney} from '../../../server/src/domain/formatting.ts';
import {html} from '../../../server/src/domain/html.ts';
import {renderFaultForm, type Fault} from './faults.ts';

export interface Checkout {
  paymentRequestId: string;
  amount: number;
  currency: string;
  description: string;
  returnUrl: string;
}

export function renderCheckoutPage({amount, currency, description}: Checkout): string {
  const amountText = formatMoney(amount, currency);
  return html`<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test checkout</title>
    <style>
      body {
        max-width: 420px;
        margin: 48px auto;
        padding: 0 20px;
        color: #0f172a;
        font: 16px/24px sans-serif;
      }
      button {
        width: 100%;
        margin-top: 12px;
        padding: 14px;
        border: 1px solid;
        border-radius: 10px;
        background: none;
        font: inherit;
      }
      button[value='pay'] {
        background: #0f172a;
        color: #fff;
      }
    </style>
    <p>Test checkout. No money moves.</p>
    <h1>${amountText}</h1>
    <p>${description}</p>
    <form method="post">
      <button name="outcome" value="pay">Pay ${amountText}</button>
      <button name="outcome" value="decline">Decline the card</button>
      <button name="outcome" value="payWithoutWebhook">Pay, and lose the webhook</button>
    </form>`.markup;
}

export function renderControlPage(fault: Fault | null, url: string): string {
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>Fake payment gateway</title>
    <body style="font: 15px/2 system-ui; max-width: 720px; margin: 32px auto">
      <h1>Fake payment gateway</h1>
      <p>Address <code>${url}</code></p>
      ${renderFaultForm(fault, url)}
    </body>`.markup;
}
