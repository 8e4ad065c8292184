import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { combineUnsubscribes, type Unsubscribe } from '../unsubscribe';

/** Feeds the device's connection and foreground state to TanStack Query, from which the app reads both. */
export function trackDeviceState(): Unsubscribe {
  // The reachability probe calls a third party's server, and our own requests already reveal a dead network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return combineUnsubscribes(
    NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    () => appStateSubscription.remove(),
  );
}
