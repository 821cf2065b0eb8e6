import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export const FAULTS = ['none', 'timeout', 'stall', 'refuse', 'garbage', 'truncate'] as const;
export type Fault = (typeof FAULTS)[number];

export type LibraryStandIn = {
  address: string;
  /** The API records to serve, in version order. */
  records: { version: number }[];
  fault: Fault;
  close: () => Promise<void>;
};

function sendPage(response: ServerResponse, body: string, fault: Fault): void {
  const firstHalf = body.slice(0, body.length / 2);
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Content-Type', 'application/json');
  switch (fault) {
    case 'none':
      response.end(body);
      break;
    case 'timeout':
      break;
    case 'stall':
      response.write(firstHalf);
      break;
    case 'refuse':
      response.writeHead(503).end();
      break;
    case 'garbage':
      response.end('<html>Sign in to this network</html>');
      break;
    case 'truncate':
      response.end(firstHalf);
      break;
  }
}

/** Serves GET /masters on loopback. Port 0 takes a free port. */
export async function startLibraryStandIn(
  records: LibraryStandIn['records'],
  port = 0,
): Promise<LibraryStandIn> {
  const server = createServer((request, response) => {
    const parameters = new URL(request.url ?? '/', standIn.address).searchParams;
    const page = standIn.records
      .filter(({ version }) => version > Number(parameters.get('since')))
      .slice(0, Number(parameters.get('limit') ?? Infinity));
    sendPage(response, JSON.stringify(page), standIn.fault);
  });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));

  const standIn: LibraryStandIn = {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    records,
    fault: 'none',
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
  return standIn;
}
