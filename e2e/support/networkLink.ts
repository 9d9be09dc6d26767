import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** A TCP relay between one device and the server, which a test can disconnect. */
export async function startNetworkLink(serverUrl) {
  const {hostname, port} = new URL(serverUrl);
  const sockets = new Set();
  let isConnected = true;
  const relay = createServer({noDelay: true}, client => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    const upstream = connect({host: hostname, port: Number(port), noDelay: true});
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => [client, upstream].forEach(end => end.destroy()));
      socket.on('close', () => sockets.delete(socket));
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function setConnected(value) {
    isConnected = value;
    if (!value) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    setConnected,
    stop() {
      setConnected(false);
      relay.close();
    },
  };
}
