import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST, PORTS } from '../settings';

const PHONE_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.devServer];

export function findLocalNetworkAddress(): string {
  const address =
    (process.env.EXPO_PUBLIC_DEV_HOST as string | undefined) ??
    Object.values(networkInterfaces())
      .flat()
      .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('No local network address was found. Set EXPO_PUBLIC_DEV_HOST to one.');
  return address;
}

/** Forwards the ports that the app uses from `host` to loopback. The other emulator ports stay private. */
export async function exposeBackend(host: string): Promise<void> {
  for (const port of PHONE_PORTS) {
    const server = createServer((socket) => {
      // pipeline destroys both sockets on an error, which the client sees as a dropped connection.
      pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => {});
    });
    await once(server.listen(port, host), 'listening');
  }
}
