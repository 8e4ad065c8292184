import { Button, Notice } from '@/design-system';
import { useServices } from '@/services/services';
import { showErrorToast } from '@/services/toast';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function CameraPermissionNotice(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices();

  return (
    <Notice
      tone="warning"
      icon={CameraOff}
      title={t('media.permission.title')}
      message={t('media.permission.message')}
    >
      <Button
        label={t('media.permission.openSettings')}
        icon={Settings}
        variant="surface"
        size="medium"
        onPress={() => openSettings().catch(showErrorToast)}
      />
    </Notice>
  );
}
