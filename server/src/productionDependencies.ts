import {mkdirSync} from 'node:fs';
import type {Logger} from 'pino';
import type {Config} from './config.ts';
import {getDatabasePath, openDatabase} from './database/database.ts';
import {migrateDatabase} from './database/migrate.ts';
import type {Dependencies} from './dependencies.ts';
import {createSmtpMailer} from './gateways/mailer.ts';
import {createHttpSmsGateway, type SmsGateway} from './gateways/smsGateway.ts';

function createSmsGateway(config: Config): SmsGateway | null {
  if (!config.SMS_GATEWAY_URL) {
    return null;
  }
  return createHttpSmsGateway({
    url: config.SMS_GATEWAY_URL,
    authorization: config.SMS_GATEWAY_AUTHORIZATION,
    encoding: config.SMS_GATEWAY_ENCODING,
    toField: config.SMS_GATEWAY_TO_FIELD,
    textField: config.SMS_GATEWAY_TEXT_FIELD,
    extraFields: Object.fromEntries(new URLSearchParams(config.SMS_GATEWAY_EXTRA_FIELDS)),
  });
}

/** Opens and migrates the database in `DATA_DIRECTORY`, and creates the configured gateways. */
export function createProductionDependencies(config: Config, logger: Logger): Dependencies {
  mkdirSync(config.DATA_DIRECTORY, {recursive: true, mode: 0o700});
  const database = openDatabase(getDatabasePath(config.DATA_DIRECTORY));
  migrateDatabase(database);
  return {
    database,
    logger,
    clock: {now: () => new Date()},
    mailer: config.SMTP_URL && config.MAIL_FROM ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : null,
    smsGateway: createSmsGateway(config),
    settings: {
      publicUrl: config.PUBLIC_URL,
      secretKey: config.SECRET_KEY,
      dataDirectory: config.DATA_DIRECTORY,
      registrationMode: config.REGISTRATION_MODE,
      trustProxy: config.TRUST_PROXY,
      allowedPrivateHosts: config.ALLOWED_PRIVATE_HOSTS,
    },
  };
}
