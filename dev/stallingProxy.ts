import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from './httpApps.ts';

const DEFAULT_MYSQL_PORT = 3306;

export interface StallingProxy {
  /** The database's URL through the proxy. */
  databaseUrl: string;
  /** While stalled, the proxy accepts connections and forwards nothing, as MySQL does after SIGSTOP. */
  setStalled: (isStalled: boolean) => void;
  countConnections: () => number;
  close: () => void;
}

/** Starts a loopback TCP proxy to the MySQL server of `databaseUrl`. */
export async function startStallingProxy(databaseUrl: string): Promise<StallingProxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || DEFAULT_MYSQL_PORT) };
  const sockets = new Set<Socket>();
  let isStalled = false;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (isStalled) source.pause();
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ ...target, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  url.host = `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  return {
    databaseUrl: url.href,
    setStalled(value) {
      isStalled = value;
      for (const socket of sockets) socket[isStalled ? 'pause' : 'resume']();
    },
    countConnections: () => Math.ceil(sockets.size / 2),
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
