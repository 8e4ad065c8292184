import express from 'express';
import { once } from 'node:events';
import { getServiceUrl, LOOPBACK_HOST, PORTS } from '../settings';
import { logProgress } from './lifecycle';
import { runSubprocess, startSubprocess, type Subprocess } from './subprocess';

/** Requests the page and its script, so that the first visit does not wait for Metro. */
async function warmUpBundle(): Promise<void> {
  const previewUrl = getServiceUrl('preview');
  const page = await (await fetch(previewUrl)).text();
  const scriptPath = /<script src="([^"]+)"/.exec(page)?.[1];
  if (scriptPath) await (await fetch(new URL(scriptPath, previewUrl))).arrayBuffer();
}

/** Starts Metro for the browser preview and for development builds, reachable at `host`. */
export async function startMetro(host: string, onLine: (line: string) => void): Promise<Subprocess> {
  logProgress('Bundling the app (a minute or two the first time)');
  const hostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
  const metro = startSubprocess({
    name: 'Expo',
    command: 'expo',
    args: ['start', 'dev', '--web', '--dev-client', '--host', hostType, '--port', String(PORTS.preview)],
    env: { EXPO_PUBLIC_DEV_HOST: host },
    onLine,
  });
  await metro.waitForLine(/waiting on/i);
  // Metro prints its own bundling errors, and recovers when the file is fixed.
  await warmUpBundle().catch(() =>
    logProgress('The app is not bundled yet: the first visit will take longer'),
  );
  return metro;
}

/** Exports the preview in production mode and serves it until the launcher exits. */
export async function serveStaticPreview(): Promise<void> {
  logProgress('Exporting the preview');
  await runSubprocess({
    name: 'The preview export',
    command: 'expo',
    args: ['export', '--platform', 'web'],
    cwd: 'dev',
    env: { EXPO_PUBLIC_DEV_HOST: LOOPBACK_HOST },
  });
  const app = express();
  app.use(express.static('dev/dist', { dotfiles: 'allow' }));
  app.use((_request, response) => response.sendFile('index.html', { root: 'dev/dist' }));
  await once(app.listen(PORTS.preview, LOOPBACK_HOST), 'listening');
  logProgress('The preview is exported');
}
