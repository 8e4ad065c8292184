import type { Collection } from './collection';
import type { LocalStore } from './LocalStore';

/** One value that stays on this device, per account. */
export interface Setting<Value> {
  name: string;
  defaultValue: Value;
  /** Names the child with whom the value is deleted. */
  childId?: string;
}

export const settingsCollection: Collection<{ id: string; value: unknown; childId: string | null }> = {
  name: 'settings',
  getChildId: (setting) => setting.childId,
};

export function readSetting<Value>(store: LocalStore, setting: Setting<Value>): Value {
  const stored = store.get(settingsCollection, setting.name);
  return stored ? (stored.value as Value) : setting.defaultValue;
}

export function writeSetting<Value>(store: LocalStore, setting: Setting<Value>, value: Value): void {
  store.put(settingsCollection, { id: setting.name, value, childId: setting.childId ?? null });
}

export function clearSetting(store: LocalStore, setting: Setting<unknown>): void {
  store.remove(settingsCollection, setting.name);
}
