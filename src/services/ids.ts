import { randomUUID } from 'expo-crypto';

/** Ids are generated on the device, so that repeating a write is harmless. */
export function createId(): string {
  return randomUUID();
}
