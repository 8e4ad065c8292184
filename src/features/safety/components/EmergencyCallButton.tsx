import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';

export function EmergencyCallButton(): ReactElement {
  const { t } = useTranslation();
  const number = useServices().config.emergencyNumber;

  async function startCall(): Promise<void> {
    try {
      await openURL(`tel:${number}`);
    } catch {
      showToast(t('safety.emergency.callFailed', { number }), 'error');
    }
  }

  return (
    <Button
      variant="accent"
      icon={Phone}
      label={t('safety.emergency.call', { number })}
      onPress={startCall}
    />
  );
}
