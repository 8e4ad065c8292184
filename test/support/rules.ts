import type { Role } from '@domain/profile';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  type DocumentData,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST, PORTS } from '../../dev/settings';

export { assertFails as expectDenied, assertSucceeds as expectAllowed } from '@firebase/rules-unit-testing';

/** Sends requests to Firestore as one user. */
export interface Actor {
  userId: string;
  getFirestore(): Firestore;
  get(path: string): Promise<unknown>;
  list(path: string, ...constraints: QueryConstraint[]): Promise<unknown>;
  set(path: string, data: DocumentData): Promise<void>;
  update(path: string, data: DocumentData): Promise<void>;
  delete(path: string): Promise<void>;
}

const PROFILE_ROLES: Record<string, Role> = {
  parent: 'parent',
  otherParent: 'parent',
  staff: 'staff',
  formerStaff: 'parent',
};

function getContextFirestore(context: RulesTestContext): Firestore {
  // The context returns a compat instance, which the modular functions accept.
  return context.firestore() as unknown as Firestore;
}

/**
 * Call once at the top of a test file. The file gets its own emulator project, and each test starts with
 * only the actors' user documents. An actor's user id equals its name.
 */
export function setUpRules() {
  let environment: RulesTestEnvironment;

  function createActor(userId: string, createContext: () => RulesTestContext): Actor {
    let firestore: Firestore | undefined;
    const getFirestore = () => (firestore ??= getContextFirestore(createContext()));
    return {
      userId,
      getFirestore,
      get: (path) => getDoc(doc(getFirestore(), path)),
      list: (path, ...constraints) => getDocs(query(collection(getFirestore(), path), ...constraints)),
      set: (path, data) => setDoc(doc(getFirestore(), path), data),
      update: (path, data) => updateDoc(doc(getFirestore(), path), data),
      delete: (path) => deleteDoc(doc(getFirestore(), path)),
    };
  }

  function createSignedInActor(userId: string, claims: DocumentData = {}): Actor {
    return createActor(userId, () => environment.authenticatedContext(userId, claims));
  }

  /** Writes documents, keyed by path, without the rules. */
  function seedDocuments(documents: Record<string, DocumentData>): Promise<void> {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = getContextFirestore(context);
      await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)));
    });
  }

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    const profiles = Object.entries(PROFILE_ROLES).map(([id, role]) => [
      `users/${id}`,
      { id, email: `${id}@example.com`, role, displayName: id, createdAt: 0 },
    ]);
    await seedDocuments(Object.fromEntries(profiles));
  });

  afterAll(() => environment.cleanup());

  return {
    parent: createSignedInActor('parent'),
    otherParent: createSignedInActor('otherParent'),
    staff: createSignedInActor('staff', { role: 'staff' }),
    /** Still has the staff claim, but the user document says parent. */
    formerStaff: createSignedInActor('formerStaff', { role: 'staff' }),
    /** Registered with Firebase Auth, without a user document. */
    nonMember: createSignedInActor('nonMember'),
    signedOut: createActor('signedOut', () => environment.unauthenticatedContext()),
    createSignedInActor,
    seedDocuments,
  };
}
