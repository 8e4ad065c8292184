import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createRootComponent } from '@/app/createRootComponent';
import type { Services } from '@/services/services';

// A dynamic import keeps native-only libraries from loading in the browser, and sql.js on a phone.
async function createDevServices(): Promise<Services> {
  if (Platform.OS === 'web') return (await import('./browser/createPreviewServices')).createPreviewServices();
  return (await import('./createPhoneDevServices')).createPhoneDevServices();
}

registerRootComponent(createRootComponent(createDevServices()));
