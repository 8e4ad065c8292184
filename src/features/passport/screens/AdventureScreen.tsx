import { Button, Card, ConfirmDialog, IconButton, radii, Screen, Stack, Text } from '@/design-system';
import { MediaThumbnail } from '@/features/media';
import type { ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { useDocument } from '@/services/store';
import { showToast } from '@/services/toast';
import type { Adventure } from '@domain/passport';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deleteAdventure } from '../adventureOperations';
import { adventuresCollection } from '../collections';
import { DeletedAdventure } from '../components/DeletedAdventure';
import { UploadStatus } from '../components/UploadStatus';

export function AdventureScreen({ navigation, route }: ScreenProps<'Adventure'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const storedAdventure = useDocument(adventuresCollection, route.params.adventureId);
  // Keeps the content on screen during the transition that follows a deletion.
  const [deletedAdventure, setDeletedAdventure] = useState<Adventure | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const adventure = storedAdventure ?? deletedAdventure;
  if (!adventure) return <DeletedAdventure />;

  const place = adventure.place || t('passport.adventures.untitled');

  const confirmDeletion = (): void => {
    setIsConfirming(false);
    setDeletedAdventure(adventure);
    deleteAdventure(session, adventure);
    showToast(t('passport.adventure.deleted'), 'success');
    navigation.goBack();
  };

  return (
    <Screen
      title={t('passport.adventure.title')}
      onBack={navigation.goBack}
      headerRight={
        <IconButton
          icon={Trash}
          label={t('passport.adventure.delete')}
          onPress={() => setIsConfirming(true)}
        />
      }
      footer={
        <Button
          label={t('passport.adventure.edit')}
          icon={Pencil}
          variant="tonal"
          onPress={() => navigation.navigate('AdventureForm', { adventureId: adventure.id })}
        />
      }
    >
      <MediaThumbnail
        media={{ mediaId: adventure.photoId, kind: 'photo', durationSec: null }}
        label={t('passport.adventure.photoLabel', { place })}
        style={styles.photo}
      />
      <Card padding="xl" gap="sm">
        <Stack gap="xs">
          <Text variant="overline" color="textSecondary">
            {format(parseISO(adventure.date), 'EEEE d MMMM yyyy')}
          </Text>
          <Text role="heading" variant="title" align="auto">
            {place}
          </Text>
        </Stack>
        {adventure.note ? (
          <Text selectable align="auto">
            {adventure.note}
          </Text>
        ) : null}
        <UploadStatus adventureId={adventure.id} />
      </Card>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('passport.adventure.deleteTitle')}
        message={t('passport.adventure.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card },
});
