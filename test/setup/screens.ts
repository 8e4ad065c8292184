import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { dismissToast } from '@/services/toast';
import './node';

setUpTests();

// The first render of a file loads modules lazily, which is slow on a cold transform cache.
configure({ asyncUtilTimeout: 20_000 });

// The query cache's garbage collection timers would keep a finished worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-video', () => require('../fakes/fakeExpoVideo'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// Listeners and query refreshes update the screen from outside act(), as they do on a device.
// Tests wait for the result with findBy and waitFor.
const logError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts);
};

beforeEach(() => {
  onlineManager.setOnline(true);
  dismissToast();
});
