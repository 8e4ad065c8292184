// Clients of the emulators for Jest. Playwright tests use ./playwright instead.
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable, type Functions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION, getServiceUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/settings';
import { createAccount, type Account, type AccountOptions } from './admin';

export * from './admin';

/** One client SDK app, as one device has. Its requests are subject to the security rules. */
export interface Client {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export type Member = Account & Client;

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Creates a signed-out client. */
export function createClient(): Client {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, getServiceUrl('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, PORTS.functions);
  return { auth, firestore, functions };
}

export async function signIn(account: Account): Promise<Member> {
  const client = createClient();
  await signInWithEmailAndPassword(client.auth, account.email, account.password);
  return { ...account, ...client };
}

/** Creates an account and a client that is signed in to it. */
export async function createMember(options: AccountOptions = {}): Promise<Member> {
  return signIn(await createAccount(options));
}

/** A refusal rejects with `{ code: 'functions/<code>', details: { reason } }`. */
export async function callFunction<Result = unknown>(
  client: Client,
  functionName: string,
  input: unknown = {},
): Promise<Result> {
  const response = await httpsCallable<unknown, Result>(client.functions, functionName)(input);
  return response.data;
}

export async function expectRefusal(call: Promise<unknown>, reason: string): Promise<void> {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
