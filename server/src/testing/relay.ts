import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface Relay {
  /** The database's address, by way of the relay. */
  url: string;
  /** The open connections go silent without closing, as after a failover. New ones work. */
  hang: () => void;
  stop: () => void;
}

export async function startRelay(databaseUrl: string): Promise<Relay> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), allowHalfOpen: true };
  const sockets: Socket[] = [];
  const relay = createServer({ allowHalfOpen: true }, (client) => {
    const database = connect(target);
    client.pipe(database).pipe(client);
    sockets.push(...[client, database].map((socket) => socket.on('error', () => {})));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  return {
    url: url.href,
    hang: () => sockets.forEach((socket) => socket.unpipe()),
    stop(): void {
      sockets.forEach((socket) => socket.destroy());
      relay.close();
    },
  };
}
