import {once} from 'node:events';
import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';
import {PASSWORD} from './business.ts';

export function logIn(server, email, password = PASSWORD, deviceName = 'Showroom iPad') {
  return server.publicClient.post('/auth/login').send({email, password, deviceName});
}

export function refreshTokens(server, refreshToken) {
  return server.publicClient.post('/auth/refresh').send({refreshToken});
}

export function getLinkToken(link) {
  return link.split('/').at(-1);
}

/** Delivers the queued emails and returns the links in those sent to `address`, oldest first. */
export async function listEmailedLinks(server, address) {
  await server.runDueJobs();
  return server.sentEmails.filter(email => email.to === address).map(email => email.text.match(/http\S+/)[0]);
}

export async function openSocket(server, client) {
  const auth = {accessToken: await client.getAccessToken()};
  const socket = io(server.url, {transports: ['websocket'], auth, reconnection: false, forceNew: true});
  onTestFinished(() => void socket.close());
  await once(socket, 'connect');
  return socket;
}
