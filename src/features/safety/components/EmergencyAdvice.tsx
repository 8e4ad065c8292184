import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { EmergencyCallButton } from './EmergencyCallButton';
import { EmergencyPanel } from './EmergencyPanel';

export function EmergencyAdvice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmergencyPanel title={t('safety.emergency.title')}>
      <EmergencyCallButton />
      <Text role="alert" aria-live="assertive">
        {t('safety.emergency.message')}
      </Text>
      <Button
        variant="surface"
        size="medium"
        icon={LifeBuoy}
        label={t('safety.emergency.openPage')}
        onPress={() => navigation.navigate('Safety')}
      />
    </EmergencyPanel>
  );
}
