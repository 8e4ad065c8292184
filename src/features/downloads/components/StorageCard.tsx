import { sumSizeBytes } from '@domain/downloads';
import { Image } from 'expo-image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  IconButton,
  lessonCovers,
  radii,
  Row,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import { useDocuments } from '@/services/store';
import { formatFileSize } from '../actions';
import { savedDownloadsCollection } from '../collections';
import { DeleteDownloadsDialog } from './DeleteDownloadsDialog';

export function StorageCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const savedDownloads = useDocuments(savedDownloadsCollection);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const count = savedDownloads.length;
  const size = formatFileSize(sumSizeBytes(savedDownloads));

  return (
    <View style={styles.card}>
      <Image
        source={lessonCovers.pool}
        accessibilityLabel=""
        contentPosition={{ top: '28%' }}
        style={styles.illustration}
      />
      <Row gap="md" style={styles.summary}>
        <Stack flex={1}>
          <Text variant="subheading">
            {count > 0 ? t('downloads.storage.used', { size }) : t('downloads.storage.emptyTitle')}
          </Text>
          <Text variant="small" color="textSecondary">
            {count > 0 ? t('downloads.storage.count', { count }) : t('downloads.storage.emptyMessage')}
          </Text>
        </Stack>
        {count > 0 && (
          <IconButton
            icon={Trash2}
            label={t('downloads.storage.deleteAll')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </Row>
      {isConfirmingDelete && (
        <DeleteDownloadsDialog
          title={t('downloads.confirmDelete.allTitle')}
          downloads={savedDownloads}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.primaryContainer },
  illustration: { width: '100%', aspectRatio: 3 },
  summary: { paddingVertical: spacing.md, paddingLeft: spacing.xl, paddingRight: spacing.md },
}));
