import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { combineUnsubscribes, type Unsubscribe } from '../unsubscribe';

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

function subscribeToOnlineChanges(onChange: () => void): Unsubscribe {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineChanges, isOnline);
}

/** Calls `onResume` when the device reconnects or the app returns to the foreground. */
export function subscribeToResume(onResume: () => void): Unsubscribe {
  return combineUnsubscribes(
    onlineManager.subscribe((isConnected) => isConnected && onResume()),
    focusManager.subscribe((isFocused) => isFocused && onResume()),
  );
}
