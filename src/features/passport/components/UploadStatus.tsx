import { Icon, Row, Text } from '@/design-system';
import { useIsOnline } from '@/services/network/connectivity';
import { useOutboxEntry } from '@/services/outbox';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { saveAdventureOperation } from '../adventureOperations';

/** Shows nothing once the adventure has reached the server. */
export function UploadStatus({ adventureId }: { adventureId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const entry = useOutboxEntry(saveAdventureOperation, adventureId);
  if (!entry) return null;

  return (
    <Row gap="xs" style={styles.status}>
      <Icon icon={CloudUpload} color="primary" size={14} strokeWidth={2.4} />
      <Text variant="caption" color="primary" style={styles.text}>
        {t(isOnline ? 'passport.adventures.sending' : 'passport.adventures.unsent')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: 2 },
  text: { flexShrink: 1 },
});
