import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType } from 'react';
import type { Services } from '@/services/services';
import { App } from './App';

/** Keeps the splash screen up until the services are built. A failure to build them is fatal. */
export function createRootComponent(servicesPromise: Promise<Services>): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  // Suspense would hold its fallback for 300 ms.
  return function Root() {
    const [result, setResult] = useState<{ services: Services } | { error: unknown } | null>(null);

    useEffect(() => {
      servicesPromise.then(
        (services) => setResult({ services }),
        (error: unknown) => setResult({ error }),
      );
    }, []);

    if (result && 'error' in result) throw result.error;
    return result && <App services={result.services} />;
  };
}
