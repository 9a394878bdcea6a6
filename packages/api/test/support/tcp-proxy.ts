import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const POSTGRES_DEFAULT_PORT = 5432;

/** Starts a loopback proxy that simulates network faults. Its `url` replaces `targetUrl`. */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || POSTGRES_DEFAULT_PORT };
  const sockets = new Set();
  let isAvailable = true;
  let handleClientData;

  const server = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    socket.on('data', (data) => handleClientData?.(data));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  const proxy = {
    url: url.href,
    /** Closes the open connections, and every new one until `endOutage`. */
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    /** Starts an outage when a client sends `text`, before it receives the response. */
    startOutageAt(text) {
      return new Promise((resolve) => {
        handleClientData = (data) => {
          if (!data.includes(text)) return;
          handleClientData = undefined;
          proxy.startOutage();
          resolve();
        };
      });
    },
    endOutage() {
      isAvailable = true;
    },
    /** Discards what clients send on the open connections, without closing them. */
    stallConnections() {
      for (const socket of sockets) socket.unpipe().resume();
    },
    close() {
      proxy.startOutage();
      server.close();
    },
  };
  return proxy;
}
