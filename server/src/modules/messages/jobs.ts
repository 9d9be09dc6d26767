import {parsePhoneNumberFromString, type CountryCode} from 'libphonenumber-js';
import type {BusinessContext} from '../../context.ts';
import type {JobHandler} from '../../jobs/job.ts';
import type {ServerModule} from '../../module.ts';
import {getBusiness} from '../businesses/queries.ts';
import {updateDeliveryStatus} from '../commEntries/queries.ts';
import type {Message, MessageChannel} from './schemas.ts';
import {renderEmailHtml, renderMessageText} from './templates.ts';

/** A business has no country setting, so its currency stands in for numbers typed without a country code. */
const COUNTRIES_BY_CURRENCY: Record<string, CountryCode> = {USD: 'US', CAD: 'CA', GBP: 'GB', AUD: 'AU', NZD: 'NZ'};

/** SMS providers expect E.164. A number that cannot be parsed is passed on as typed. */
function formatSmsRecipient(phone: string, currency: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone, COUNTRIES_BY_CURRENCY[currency]);
  return phoneNumber?.isPossible() ? phoneNumber.number : phone;
}

async function sendEmail(context: BusinessContext, message: Message): Promise<void> {
  const {mailer, settings} = context.runtime;
  if (!mailer) {
    throw new Error('SMTP_URL is not set');
  }
  const business = getBusiness(context);
  await mailer.sendEmail({
    senderName: business.name,
    to: message.to,
    subject: message.subject,
    text: renderMessageText(message),
    html: renderEmailHtml(message, business, settings.publicUrl),
  });
}

async function sendSms(context: BusinessContext, message: Message): Promise<void> {
  const {smsGateway} = context.runtime;
  if (!smsGateway) {
    throw new Error('SMS_GATEWAY_URL is not set');
  }
  const {name, currency} = getBusiness(context);
  await smsGateway.sendSms({
    to: formatSmsRecipient(message.to, currency),
    text: `${name}: ${renderMessageText(message)}`,
  });
}

function recordDelivery(context: BusinessContext, message: Message, status: 'succeeded' | 'failed'): void {
  if (message.commEntryId) {
    updateDeliveryStatus(context, message.commEntryId, status === 'succeeded' ? 'sent' : 'failed');
  }
}

export const MESSAGE_JOBS: Record<MessageChannel, JobHandler<Message>> = {
  email: {type: 'sendEmail', maxAttemptCount: 5, run: sendEmail, onFinished: recordDelivery},
  sms: {type: 'sendSms', maxAttemptCount: 5, run: sendSms, onFinished: recordDelivery},
};

export const messagesModule: ServerModule = {jobHandlers: Object.values(MESSAGE_JOBS)};
