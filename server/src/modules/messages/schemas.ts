import {z} from 'zod';

export const messageChannelSchema = z.enum(['email', 'sms']);
export type MessageChannel = z.infer<typeof messageChannelSchema>;

export interface MessageContent {
  /** The subject and heading of an email. An SMS omits it. */
  subject: string;
  paragraphs: string[];
  link?: {label: string; url: string};
}

export interface Message extends MessageContent {
  channel: MessageChannel;
  to: string;
  /** The entry in the customer's log that shows the delivery status. */
  commEntryId?: string;
}
