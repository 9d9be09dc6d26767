import {Router} from 'express';
import {html} from '../../server/src/domain/html.ts';
import type {Mailer} from '../../server/src/gateways/mailer.ts';
import type {SmsGateway} from '../../server/src/gateways/smsGateway.ts';

export interface InboxMessage {
  channel: 'email' | 'sms';
  to: string;
  subject: string;
  text: string;
  link: string | undefined;
  html?: string;
}

const STYLE = html`<style>
  body {
    max-width: 720px;
    margin: 0 auto;
    padding: 24px;
    background: #f8fafc;
    color: #0f172a;
    font: 15px/22px sans-serif;
  }
  article {
    margin: 12px 0;
    padding: 4px 20px;
    border: 1px solid #e2e8f0;
    border-radius: 20px;
    background: #fff;
  }
  p {
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
</style>`;

function renderMessage(message: InboxMessage, index: number) {
  return html`<article>
    <h2>${message.subject}</h2>
    <p>${message.channel === 'sms' ? 'Text' : 'Email'} to ${message.to}</p>
    <p>${message.text}</p>
    <p>
      ${message.link && html`<a href="${message.link}">Open link</a> `}${message.html && html`<a href="/dev/inbox/${index}">View email</a>`}
    </p>
  </article>`;
}

/** Collects outgoing email and SMS, and shows them at `/dev/inbox`. */
export function createInbox() {
  const messages: InboxMessage[] = [];
  const receiveMessage = async (message: Omit<InboxMessage, 'link'>) => {
    messages.push({...message, link: /https?:\/\/\S+/.exec(message.text)?.[0]});
  };
  const mailer: Mailer = {sendEmail: email => receiveMessage({...email, channel: 'email'})};
  const smsGateway: SmsGateway = {sendSms: sms => receiveMessage({...sms, channel: 'sms', subject: 'Text message'})};
  const router = Router()
    .get('/dev/inbox', (_request, response) => {
      const body =
        messages.length > 0 ? messages.map(renderMessage).reverse() : html`<p>Nothing has been sent yet.</p>`;
      response.send(
        html`<!doctype html><title>Inbox</title>${STYLE}
          <h1>Inbox</h1>
          ${body}`.markup,
      );
    })
    .get('/dev/inbox/:index', (request, response) => {
      response.send(messages[Number(request.params.index)]?.html ?? 'No such email');
    });
  return {messages, mailer, smsGateway, router};
}
