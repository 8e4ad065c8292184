import { hasActiveSubscription, isCourseOwned, type Entitlement } from '@domain/access';
import type { AuthService, AuthUser } from '../auth/authService';
import type { Backend, QuerySpec } from '../backend/backend';
import { BackendError } from '../backend/BackendError';
import type { Unsubscribe } from '../unsubscribe';
import type { Product, PurchaseOutcome } from './billing';

const ENTITLEMENT_TIMEOUT_MS = 30_000;

export interface ServerAccess {
  auth: AuthService;
  backend: Backend;
}

export function requireUser(auth: AuthService): AuthUser {
  const user = auth.getUser();
  if (!user) throw new BackendError('unauthenticated', 'No user is signed in');
  return user;
}

function buildEntitlementsQuery(auth: AuthService): QuerySpec {
  return { path: `users/${requireUser(auth).id}/entitlements` };
}

export function isProductGranted(entitlements: Entitlement[], product: Product): boolean {
  return product.kind === 'course'
    ? isCourseOwned(entitlements, product.courseId)
    : hasActiveSubscription(entitlements, Date.now());
}

export async function fetchEntitlements({ auth, backend }: ServerAccess): Promise<Entitlement[]> {
  return backend.fetchQuery<Entitlement>(buildEntitlementsQuery(auth));
}

/** Waits for the server to grant a paid product. The payment stands, so a timeout or error means `pending`. */
export function waitForEntitlement(
  { auth, backend }: ServerAccess,
  product: Product,
): Promise<PurchaseOutcome> {
  let timer: ReturnType<typeof setTimeout>;
  let unsubscribe: Unsubscribe | undefined;
  return new Promise<PurchaseOutcome>((resolve) => {
    timer = setTimeout(() => resolve('pending'), ENTITLEMENT_TIMEOUT_MS);
    unsubscribe = backend.subscribeToQuery<Entitlement>(
      buildEntitlementsQuery(auth),
      (entitlements) => {
        if (isProductGranted(entitlements, product)) resolve('purchased');
      },
      () => resolve('pending'),
    );
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe?.();
  });
}
