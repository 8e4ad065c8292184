import { useSetting, type Setting } from '@/services/store';

export const hasSeenSafetySetting: Setting<boolean> = { name: 'hasSeenSafety', defaultValue: false };

/** Kept per device, so that each parent who shares the account meets the page once. */
export function useHasSeenSafety(): boolean {
  const [hasSeenSafety] = useSetting(hasSeenSafetySetting);
  return hasSeenSafety;
}
