import type {ServerResponse} from 'node:http';
import {html, type SafeHtml} from '../../../server/src/domain/html.ts';

export const FAULTS = ['timeout', 'serverError', 'rateLimit', 'malformedResponse', 'redirect'] as const;
export type Fault = (typeof FAULTS)[number];

const RETRY_AFTER_SECONDS = 120;

export function sendJson(response: ServerResponse, status: number, body: object, headers = {}): void {
  response.writeHead(status, {'content-type': 'application/json', ...headers}).end(JSON.stringify(body));
}

export function sendFault(response: ServerResponse, fault: Fault): void {
  const sendersByFault = {
    timeout: () => undefined,
    serverError: () => sendJson(response, 500, {}),
    rateLimit: () => sendJson(response, 429, {}, {'retry-after': RETRY_AFTER_SECONDS}),
    malformedResponse: () => response.end('<html>Down for maintenance</html>'),
    redirect: () => sendJson(response, 307, {}, {location: '/ping'}),
  };
  sendersByFault[fault]();
}

export function parseFault(value: unknown): Fault | null {
  return FAULTS.find(fault => fault === value) ?? null;
}

export function renderFaultForm(currentFault: Fault | null, url: string): SafeHtml {
  const options = FAULTS.map(fault => html`<option ${fault === currentFault && 'selected'}>${fault}</option>`);
  return html`<form method="post" action="${url}/controls/fault">
    <label
      >Fault
      <select name="fault">
        <option>none</option>
        ${options}
      </select></label
    >
    <button>Apply</button>
  </form>`;
}
