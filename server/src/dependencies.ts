import type {Logger} from 'pino';
import type {Database} from './database/database.ts';
import type {OutboundOptions} from './gateways/guardedHttp.ts';
import type {Mailer} from './gateways/mailer.ts';
import type {SmsGateway} from './gateways/smsGateway.ts';

export interface Clock {
  now(): Date;
}

export interface Settings {
  /** The origin of links sent to customers and staff, without a trailing slash. */
  publicUrl: string;
  /** The prefix of deep links. Defaults to the app's URL scheme. */
  appUrl?: string;
  secretKey: string;
  dataDirectory: string;
  registrationMode: 'first-business' | 'open';
  /** Express's `trust proxy` setting. */
  trustProxy?: string | number;
  /** Hosts that a connection may use although they are private, loopback or plain HTTP. */
  allowedPrivateHosts: string[];
}

/** What an entry point hands to `createApp`. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  /** `null` when the channel is not configured. */
  mailer: Mailer | null;
  smsGateway: SmsGateway | null;
  /** The resolver and timeout of calls to connections. */
  outboundOptions?: OutboundOptions;
}
