/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-paddlekin';

export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports repeat those in firebase.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  devServer: 8090,
  smtp: 2525,
  preview: 8081,
} as const;

export function getServiceUrl(service: keyof typeof PORTS, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS[service]}`;
}

export const FUNCTIONS_REGION = 'us-central1';

export function getFunctionUrl(functionName: string): string {
  return `${getServiceUrl('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
