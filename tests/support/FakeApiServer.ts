/** An HTTP server with scripted responses, for cases that the real server cannot be made to produce. */
import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { ErrorResponse } from '../../src/data/api/generated/types';

interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: unknown;
}

type FakeResponse = { status?: number; body?: unknown } | 'disconnect';

/** Keyed by method and path, such as "GET /me". Other requests get 404. */
export type Handlers = Record<
  string,
  (request: RecordedRequest) => FakeResponse | Promise<FakeResponse>
>;

const runningServers: FakeApiServer[] = [];

afterAll(() => runningServers.forEach(server => server.stop()));

export class FakeApiServer {
  private readonly requests: RecordedRequest[] = [];
  private readonly server = createServer(
    (request, response) => void this.handleRequest(request, response),
  );

  constructor(readonly handlers: Handlers) {}

  get url() {
    // address() returns AddressInfo for a server that listens on a TCP port.
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stop() {
    this.server.close().closeAllConnections();
  }

  private async handleRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ) {
    const { pathname, searchParams } = new URL(
      message.url ?? '',
      'http://127.0.0.1',
    );
    const bodyText = await text(message);
    const request = {
      route: `${message.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: message.headers,
      body:
        message.headers['content-type'] === 'application/json'
          ? JSON.parse(bodyText)
          : bodyText,
    };
    this.requests.push(request);

    const result =
      (await this.handlers[request.route]?.(request)) ??
      buildErrorResponse(404);
    if (result === 'disconnect') {
      response.destroy();
    } else {
      response
        .writeHead(result.status ?? 200, { 'content-type': 'application/json' })
        .end(JSON.stringify(result.body));
    }
  }
}

export async function startFakeApiServer(
  handlers: Handlers = {},
): Promise<FakeApiServer> {
  const server = new FakeApiServer(handlers);
  runningServers.push(server);
  await server.start();
  return server;
}

export function buildErrorResponse(
  status: number,
  overrides = {},
): { status: number; body: ErrorResponse } {
  return {
    status,
    body: {
      code: 'error',
      message: `Error ${status}`,
      fieldErrors: {},
      ...overrides,
    },
  };
}
