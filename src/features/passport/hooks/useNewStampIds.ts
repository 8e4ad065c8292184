import { useSetting } from '@/services/store';
import type { Stamp } from '@domain/catalog';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getSeenStampIdsSetting } from '../collections';

/** Outlasts the unlock animation. */
const NEW_STAMP_DURATION_MS = 1500;

/** Returns the unlocked stamps that the passport is showing for the first time on this device. */
export function useNewStampIds(childId: string, unlockedStamps: Stamp[]): string[] {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [seenIds, setSeenIds] = useSetting(getSeenStampIdsSetting(childId));
  const newStamps = isFocused ? unlockedStamps.filter((stamp) => !seenIds.includes(stamp.id)) : [];
  const newIds = newStamps.map((stamp) => stamp.id);
  const titles = newStamps.map((stamp) => stamp.title).join(', ');
  const markSeen = useEffectEvent(() => setSeenIds([...seenIds, ...newIds]));

  useEffect(() => {
    if (!titles) return;
    AccessibilityInfo.announceForAccessibility(t('passport.stamps.announcement', { titles }));
    const timer = setTimeout(() => markSeen(), NEW_STAMP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [t, titles]);

  return newIds;
}
