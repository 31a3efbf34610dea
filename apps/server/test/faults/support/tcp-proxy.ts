import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a loopback proxy for the current test. `url` is `targetUrl` with the proxy's address. */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const clientSockets = new Set();
  let mode = 'forward';
  let pendingDrop = null;

  function forwardConnection(clientSocket) {
    const targetSocket = net.connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname);
    clientSocket.pipe(targetSocket);
    clientSocket.on('close', () => targetSocket.destroy());
    targetSocket.on('end', () => clientSocket.end());
    targetSocket.on('error', () => clientSocket.destroy());
    targetSocket.on('data', (chunk) => {
      if (pendingDrop && chunk.includes(pendingDrop.marker)) {
        pendingDrop.resolve(chunk.toString());
        pendingDrop = null;
        clientSocket.destroy();
      } else {
        clientSocket.write(chunk);
      }
    });
  }

  const proxyServer = net.createServer((clientSocket) => {
    clientSockets.add(clientSocket);
    clientSocket.on('close', () => clientSockets.delete(clientSocket));
    clientSocket.on('error', () => clientSocket.destroy());
    if (mode === 'forward') {
      forwardConnection(clientSocket);
    } else if (mode === 'reset') {
      clientSocket.resetAndDestroy();
    }
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  const closeConnections = () => clientSockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    proxyServer.close();
    closeConnections();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxyServer.address().port}`;
  return {
    url: url.href.replace(/\/$/, ''),
    closeConnections,
    /** Sets how new connections are treated. `ignore` accepts them and sends nothing. */
    setMode(newMode: 'forward' | 'reset' | 'ignore') {
      mode = newMode;
    },
    /**
     * Closes a connection instead of forwarding the target's next chunk that contains `marker`.
     * Resolves with that chunk.
     */
    dropResponse(marker) {
      return new Promise((resolve) => {
        pendingDrop = { marker, resolve };
      });
    },
  };
}
