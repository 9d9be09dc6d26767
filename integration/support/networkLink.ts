import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {buffer as readBuffer} from 'node:stream/consumers';
import {SERVER_TIME_HEADER} from '../../server/src/domain/protocol.ts';

function sendHtml(response, status) {
  response.writeHead(status, {'content-type': 'text/html'}).end('<html><body>Not the API</body></html>');
}

/** Answers in the server's name without reaching it. */
export function createProblemFault(status, code) {
  return ({response}) =>
    response
      .writeHead(status, {'content-type': 'application/json', [SERVER_TIME_HEADER]: 'unknown'})
      .end(JSON.stringify({status, code, detail: 'Injected by the test'}));
}

/** What a network can do to one request. `forward` sends it to the server, and `deliver` passes an answer back. */
export const FAULTS = {
  none: async ({forward, deliver}) => deliver(await forward()),
  dropRequest: ({response}) => response.destroy(),
  async loseResponse({forward, response}) {
    await forward();
    response.destroy();
  },
  async duplicateRequest({forward, deliver}) {
    await forward();
    deliver(await forward());
  },
  captivePortal: ({response}) => sendHtml(response, 200),
  badGateway: ({response}) => sendHtml(response, 502),
  proxyUnauthorized: ({response}) => sendHtml(response, 401),
  serverError: createProblemFault(500, 'internal_error'),
  neverAnswer() {},
};

/** An HTTP relay between one device and the server. `selectFault(request)` decides what happens to each request. */
export async function startNetworkLink(server) {
  const link = {
    selectFault: _request => FAULTS.none,
    /** "POST /orders" for each request that the device sent. */
    requestLog: [],
    dropsIdempotencyKeys: false,
  };

  async function forwardRequest({method, url, headers}, body) {
    const {'idempotency-key': _key, ...headersWithoutKey} = headers;
    const options = {method, headers: link.dropsIdempotencyKeys ? headersWithoutKey : headers};
    const [answer] = await once(createRequest(server.url + url, options).end(body), 'response');
    return {status: answer.statusCode, headers: answer.headers, body: await readBuffer(answer)};
  }

  const relay = createServer(async (request, response) => {
    link.requestLog.push(`${request.method} ${request.url}`);
    try {
      const body = await readBuffer(request);
      await link.selectFault(request)({
        response,
        forward: () => forwardRequest(request, body),
        deliver: answer => response.writeHead(answer.status, answer.headers).end(answer.body),
      });
    } catch {
      // The device or the server closed its connection.
      response.destroy();
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  return Object.assign(link, {
    url: `http://127.0.0.1:${relay.address().port}`,
    setFault: fault => void (link.selectFault = () => fault),
    /** Applies `fault` to the next request whose path matches, and `laterFault` to every request after it. */
    setFaultOnce(pathPattern, fault, laterFault = FAULTS.none) {
      link.selectFault = request => {
        if (!pathPattern.test(request.url)) {
          return FAULTS.none;
        }
        link.setFault(laterFault);
        return fault;
      };
    },
    stop: () => relay.close().closeAllConnections(),
  });
}
