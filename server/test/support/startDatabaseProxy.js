import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Starts a TCP proxy to PostgreSQL. Taking it down looks to a client like a database restart, and
 * affects no other user of the same PostgreSQL server.
 * @param {string} targetUrl
 */
export async function startDatabaseProxy(targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let isDown = false;

  const server = createServer((client) => {
    if (isDown) return client.resetAndDestroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.pipe(destination);
      source.on('error', () => source.destroy());
      source.on('close', () => {
        sockets.delete(source);
        destination.destroy();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setDown(value) {
    isDown = value;
    if (isDown) for (const socket of sockets) socket.destroy();
  }

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  return {
    databaseUrl: proxyUrl.href,
    setDown,
    async close() {
      setDown(true);
      await once(server.close(), 'close');
    },
  };
}
