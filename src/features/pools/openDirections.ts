import type { Pool } from '@domain/pools';
import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { showToast } from '@/services/toast';

/** The link holds only the destination. The maps app finds the starting point by itself. */
export function openDirections({ lat, lng }: Pool): void {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });
  openURL(url).catch(() => showToast(t('pools.directionsFailed'), 'error'));
}
