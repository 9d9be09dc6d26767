const REQUEST_TIMEOUT_MS = 15_000;

export interface Sms {
  to: string;
  text: string;
}

export interface SmsGateway {
  sendSms(sms: Sms): Promise<void>;
}

export interface SmsGatewayOptions {
  url: string;
  authorization?: string;
  encoding: 'form' | 'json';
  toField: string;
  textField: string;
  /** Constant fields that the provider requires, such as the sender's number. */
  extraFields: Record<string, string>;
}

export function createHttpSmsGateway(options: SmsGatewayOptions): SmsGateway {
  return {
    async sendSms({to, text}) {
      const fields = {...options.extraFields, [options.toField]: to, [options.textField]: text};
      const isJson = options.encoding === 'json';
      const response = await fetch(options.url, {
        method: 'POST',
        headers: {
          'content-type': isJson ? 'application/json' : 'application/x-www-form-urlencoded',
          ...(options.authorization ? {authorization: options.authorization} : {}),
        },
        body: isJson ? JSON.stringify(fields) : new URLSearchParams(fields).toString(),
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The SMS gateway answered status=${response.status}`);
      }
    },
  };
}
