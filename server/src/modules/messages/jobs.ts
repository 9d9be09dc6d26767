import type {BusinessContext} from '../../context.ts';
import type {JobHandler} from '../../jobs/job.ts';
import type {ServerModule} from '../../module.ts';
import {getBusiness} from '../businesses/queries.ts';
import {updateDeliveryStatus} from '../commEntries/queries.ts';
import type {Message, MessageChannel} from './schemas.ts';
import {renderEmailHtml, renderMessageText} from './templates.ts';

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
  await smsGateway.sendSms({to: message.to, text: `${getBusiness(context).name}: ${renderMessageText(message)}`});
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
