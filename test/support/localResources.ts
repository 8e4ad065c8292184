// Servers and directories that belong to one Jest test file and are removed after it.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { LOOPBACK_HOST } from '../../dev/settings';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'paddlekin-test-'));
const servers: Server[] = [];

afterAll(() => {
  servers.forEach((server) => server.close().closeAllConnections());
  rmSync(rootDirectory, { recursive: true, force: true });
});

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(rootDirectory, 'directory-'));
}

/** Returns the file's URI. */
export function createTemporaryFile(content: string | Uint8Array): string {
  const filePath = path.join(rootDirectory, randomUUID());
  writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

/** Listens on a free loopback port and returns the server's URL. */
export async function startHttpServer(handleRequest: RequestListener): Promise<string> {
  const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  servers.push(server);
  await once(server, 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
