import type { Entitlement } from '@domain/access';
import { deriveEntitlement, getPurchaseEntitlementId, mergePurchase, type Purchase } from '@domain/purchases';
import { Timestamp, type DocumentData, type WriteBatch } from 'firebase-admin/firestore';
import { getCustomerRef, type Customer } from '../account/customers';
import { getUserRef } from '../shared/firestore';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';

function serializeEntitlement(userId: string, entitlement: Entitlement): DocumentData {
  const expiresAt = entitlement.expiresAt ? Timestamp.fromMillis(entitlement.expiresAt) : null;
  return { ...entitlement, userId, expiresAt };
}

function writeEntitlement(
  batch: WriteBatch,
  userId: string,
  entitlementId: string,
  purchases: Purchase[],
): void {
  const entitlementRef = getUserRef(userId).collection('entitlements').doc(entitlementId);
  const entitlement = deriveEntitlement(purchases, entitlementId);
  if (entitlement) batch.set(entitlementRef, serializeEntitlement(userId, entitlement));
  else batch.delete(entitlementRef);
}

/**
 * Merges `purchase` into the customer's purchases and atomically rewrites the entitlement that it affects.
 * With a null `userId` it only records the purchase, which still outranks an older event that arrives later.
 */
export function recordPurchase(email: string, userId: string | null, purchase: Purchase): Promise<void> {
  return updateWithPrecondition<Customer, void>(getCustomerRef(email), (customer) => {
    const purchases = mergePurchase(customer?.purchases ?? [], purchase);
    return {
      data: { purchases },
      addWrites: (batch) => {
        if (userId) writeEntitlement(batch, userId, getPurchaseEntitlementId(purchase), purchases);
      },
      result: undefined,
    };
  });
}
