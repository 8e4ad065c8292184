import { AwsClient } from 'aws4fetch';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEV_PARAMETERS, DEV_SECRETS } from '../../dev/secrets';
import { LOOPBACK_HOST } from '../../dev/settings';

const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 250;
/** Large enough to need a volume: SeaweedFS can keep a small object with its metadata. */
const PROBE_SIZE_BYTES = 2_000_000;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);
const { MEDIA_ACCESS_KEY_ID: accessKey, MEDIA_REGION: region } = DEV_PARAMETERS;
const { MEDIA_SECRET_ACCESS_KEY: secretKey } = DEV_SECRETS;

export interface SeaweedFs {
  bucketUrl: string;
  stop: () => Promise<void>;
}

async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** The port opens before a volume is writable, so readiness means that an object can be stored. */
async function isBucketWritable(bucketUrl: string): Promise<boolean> {
  const client = new AwsClient({
    service: 's3',
    region,
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    retries: 0,
  });
  try {
    await client.fetch(bucketUrl, { method: 'PUT' });
    return (
      await client.fetch(`${bucketUrl}/ready`, { method: 'PUT', body: new Uint8Array(PROBE_SIZE_BYTES) })
    ).ok;
  } catch {
    return false;
  }
}

/** Starts the `weed` on PATH on free loopback ports, with one empty bucket and the development credentials. */
export async function startSeaweedFs(): Promise<SeaweedFs> {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'paddlekin-seaweedfs-'));
  const identity = {
    name: 'app',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(path.join(dataDirectory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    `-dir=${dataDirectory}`,
    `-ip=${LOOPBACK_HOST}`,
    `-ip.bind=${LOOPBACK_HOST}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const server = spawn('weed', ['server', ...flags], {
    cwd: dataDirectory,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  server.stderr.on('data', (chunk) => (log += chunk));
  await once(server, 'spawn');
  const exit = once(server, 'exit');

  async function stop(): Promise<void> {
    // The data is discarded, so the slow graceful shutdown is skipped.
    server.kill('SIGKILL');
    await exit;
    rmSync(dataDirectory, { recursive: true, force: true });
  }

  const bucketUrl = `http://${LOOPBACK_HOST}:${ports[0]}/paddlekin`;
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isBucketWritable(bucketUrl))) {
    if (server.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`SeaweedFS did not become writable at ${bucketUrl}:\n${log}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { bucketUrl, stop };
}
