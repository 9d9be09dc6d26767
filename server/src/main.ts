import {mkdirSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';
import {pino} from 'pino';
import {createApp} from './app.ts';
import {parseConfig, type Config} from './config.ts';
import {openDatabase} from './database/database.ts';
import {migrateDatabase} from './database/migrate.ts';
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

const config = parseConfig(process.env);
const logger = pino();
mkdirSync(config.DATA_DIRECTORY, {recursive: true});
const database = openDatabase(path.join(config.DATA_DIRECTORY, 'floorwright.sqlite'));
migrateDatabase(database);

const app = createApp({
  database,
  logger,
  clock: {now: () => new Date()},
  mailer: config.SMTP_URL && config.MAIL_FROM ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : null,
  smsGateway: createSmsGateway(config),
  settings: {
    publicUrl: (config.PUBLIC_URL ?? `http://${config.HOST}:${config.PORT}`).replace(/\/$/, ''),
    secretKey: config.SECRET_KEY,
    dataDirectory: config.DATA_DIRECTORY,
    registrationMode: config.REGISTRATION_MODE,
    trustProxy: config.TRUST_PROXY,
    allowedPrivateHosts: config.ALLOWED_PRIVATE_HOSTS.split(',')
      .map(host => host.trim())
      .filter(Boolean),
  },
});
const httpServer = createServer(app.requestHandler);
app.start(httpServer);
httpServer.listen(config.PORT, config.HOST, () => logger.info({address: httpServer.address()}, 'Listening'));
