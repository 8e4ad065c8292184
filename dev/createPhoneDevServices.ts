import { createPhoneServices, initializePersistentAuth } from '@/app/createPhoneServices';
import type { Services } from '@/services/services';
import { createEmulatorServices } from './createEmulatorServices';

export async function createPhoneDevServices(): Promise<Services> {
  return { ...createEmulatorServices(initializePersistentAuth), ...(await createPhoneServices()) };
}
