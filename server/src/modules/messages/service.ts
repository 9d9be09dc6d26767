import {v7 as createId} from 'uuid';
import type {BusinessContext} from '../../context.ts';
import {createFieldError} from '../../http/apiError.ts';
import {enqueueJob} from '../../jobs/job.ts';
import {insertCommEntry} from '../commEntries/queries.ts';
import type {Customer} from '../customers/schemas.ts';
import {MESSAGE_JOBS} from './jobs.ts';
import type {Message, MessageChannel, MessageContent} from './schemas.ts';

export function isChannelConnected({runtime}: BusinessContext, channel: MessageChannel): boolean {
  return (channel === 'email' ? runtime.mailer : runtime.smsGateway) !== null;
}

export function queueMessage(context: BusinessContext, message: Message): void {
  enqueueJob(context, MESSAGE_JOBS[message.channel], message);
}

/**
 * Sends a message and adds it to the customer's log. When the channel is not connected, it does neither and returns
 * `shared`: the app opens the share sheet, and logs the message unless the user cancels.
 */
export function sendCustomerMessage(
  context: BusinessContext,
  customer: Customer,
  channel: MessageChannel,
  content: MessageContent,
): 'queued' | 'shared' {
  const contactField = channel === 'email' ? 'email' : 'phone';
  const to = customer[contactField];
  if (!to) {
    throw createFieldError(contactField, `customerId=${customer.id} has no ${contactField}`, `missing_${contactField}`);
  }
  if (!isChannelConnected(context, channel)) {
    return 'shared';
  }
  const commEntryId = createId();
  insertCommEntry(context, {
    id: commEntryId,
    customerId: customer.id,
    channel,
    summary: content.subject,
    deliveryStatus: 'queued',
    at: context.now,
    by: context.user?.id ?? null,
  });
  queueMessage(context, {...content, channel, to, commEntryId});
  return 'queued';
}
