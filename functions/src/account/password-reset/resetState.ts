import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { firestore } from '../../shared/firestore';
import { hashEmail } from '../customers';

const SALT_SIZE_BYTES = 16;
const HASH_SIZE_BYTES = 32;

export interface HashedSecret {
  salt: string;
  hash: string;
  expiresAt: number;
}

/**
 * The document `passwordResets/{emailHash}`. It is kept for unknown addresses too, so that no response
 * shows whether an address belongs to a member.
 */
export interface ResetState {
  requestTimesMs: number[];
  code: HashedSecret | null;
  attemptCount: number;
  token: HashedSecret | null;
  /** The field of the collection's TTL policy. */
  deleteAfter: Timestamp;
}

export function getResetStateRef(email: string): DocumentReference {
  return firestore.collection('passwordResets').doc(hashEmail(email));
}

// A code has only a million values, so its hash has to be slow to compute.
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export async function hashSecret(secret: string, expiresAt: number): Promise<HashedSecret> {
  const salt = randomBytes(SALT_SIZE_BYTES).toString('hex');
  const key = await deriveKey(secret, salt, HASH_SIZE_BYTES);
  return { salt, hash: key.toString('hex'), expiresAt };
}

export async function isSecretMatch(secret: string, { salt, hash }: HashedSecret): Promise<boolean> {
  return timingSafeEqual(await deriveKey(secret, salt, HASH_SIZE_BYTES), Buffer.from(hash, 'hex'));
}
