import { connect } from 'node:net';
import { LOOPBACK_HOST, PORTS } from '../settings';
import { findChromium, findExecutable } from './findExecutable';

function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

/** Throws an error that lists every missing program and busy port. */
export async function checkPrerequisites({ needsChromium }: { needsChromium: boolean }): Promise<void> {
  const problems: string[] = [];
  if (!findExecutable('java')) {
    problems.push('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!findExecutable('firebase')) {
    problems.push('The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14');
  }
  if (needsChromium && !findChromium()) {
    problems.push('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to the browser executable.');
  }
  for (const [service, port] of Object.entries(PORTS)) {
    if (await isPortInUse(port)) {
      problems.push(`Port ${port} (${service}) is in use. Stop its process, such as another npm run dev.`);
    }
  }
  if (problems.length > 0) throw new Error(['Paddlekin cannot start:', ...problems].join('\n- '));
}
