import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { getServerUrls } from './testServer';

/** A TCP proxy in front of the test server, which can make the server unreachable. */
export class ApiProxy {
  /** A request that matches loses its connection before it reaches the server. */
  droppedRequestPattern: RegExp | null = null;
  private readonly clients: Socket[] = [];
  private readonly server = createServer(client =>
    this.forwardConnection(client),
  );

  get url() {
    // address() returns AddressInfo for a server that listens on a TCP port.
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stop() {
    this.server.close();
    this.clients.forEach(client => client.destroy());
  }

  private forwardConnection(client: Socket) {
    const { hostname, port } = new URL(getServerUrls().apiUrl);
    const upstream = connect(Number(port), hostname);
    this.clients.push(client);

    upstream.on('error', () => client.destroy()).pipe(client);
    client
      .on('error', () => upstream.destroy())
      .on('close', () => upstream.destroy())
      .on('data', chunk =>
        this.droppedRequestPattern?.test(chunk.toString())
          ? client.destroy()
          : upstream.write(chunk),
      );
  }
}
