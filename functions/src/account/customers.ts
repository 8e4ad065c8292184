import type { Purchase } from '@domain/purchases';
import type { DocumentReference } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { firestore } from '../shared/firestore';

/** The document `websiteCustomers/{emailHash}`. After the account's deletion it holds only `deletedAt`. */
export interface Customer {
  /** Reserved before the account is created, so that concurrent events create the same account. */
  userId?: string;
  purchases?: Purchase[];
  deletedAt?: number;
}

export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

export function getCustomerRef(email: string): DocumentReference {
  return firestore.collection('websiteCustomers').doc(hashEmail(email));
}

export async function loadCustomer(email: string): Promise<Customer> {
  return (await getCustomerRef(email).get()).data() ?? {};
}
