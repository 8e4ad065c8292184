import { MAX_POST_LENGTH } from '@domain/community';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Shirt from 'lucide-react-native/icons/shirt';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Button,
  DiscardChangesDialog,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  Screen,
  spacing,
  Stack,
  Text,
  TextField,
} from '@/design-system';
import { MediaThumbnail, useMediaPicker } from '@/features/media';
import { useProfile } from '@/features/profile';
import type { ScreenProps } from '@/features/routes';
import { PHOTO_ASPECT_RATIO } from '../components/ContributionBody';
import { usePostComposer } from '../hooks/usePostComposer';

export function NewPostScreen({ navigation }: ScreenProps<'NewPost'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const composer = usePostComposer();
  const { draft, isSending, isShared } = composer;
  const picker = useMediaPicker({
    target: { purpose: 'post', userId: profile.id, postId: draft.postId },
    kinds: ['photo'],
    onPicked: composer.changePhoto,
  });

  useEffect(() => {
    if (isShared) navigation.goBack();
  }, [isShared, navigation]);

  function openPicker(): void {
    // Android may close the app during a pick, whose result then needs the stored draft's postId.
    composer.changeText(draft.text);
    picker.openPicker();
  }

  return (
    <Screen
      title={t('community.composer.title')}
      contentStyle={styles.content}
      footer={
        <>
          {isSending && draft.photo && (
            <ProgressBar progress={composer.uploadFraction} label={t('community.composer.uploading')} />
          )}
          <Button
            label={t('community.composer.submit')}
            isLoading={isSending}
            isDisabled={picker.isPreparing}
            onPress={composer.submit}
          />
        </>
      }
    >
      <Row gap="md">
        <Avatar name={profile.displayName} size={44} />
        <Stack flex={1}>
          <Text variant="subheading">{profile.displayName}</Text>
          <Text variant="small" color="textSecondary">
            {t('community.composer.postingAs')}
          </Text>
        </Stack>
      </Row>
      <TextField
        multiline
        label={t('community.composer.label')}
        placeholder={t('community.composer.placeholder')}
        characterLimit={MAX_POST_LENGTH}
        value={draft.text}
        onChangeText={composer.changeText}
        readOnly={isSending}
        error={composer.validationError}
      />
      {draft.photo ? (
        <View>
          <MediaThumbnail
            media={draft.photo}
            label={t('community.composer.photoLabel')}
            style={styles.photo}
          />
          <IconButton
            icon={X}
            label={t('community.composer.removePhoto')}
            isDisabled={isSending}
            onPress={() => composer.changePhoto(null)}
            style={styles.removeButton}
          />
        </View>
      ) : (
        <Button
          variant="tonal"
          icon={ImagePlus}
          label={t('community.composer.addPhoto')}
          isLoading={picker.isPreparing}
          isDisabled={isSending}
          onPress={openPicker}
        />
      )}
      <Notice
        tone="warning"
        icon={Shirt}
        title={t('community.composer.photoRuleTitle')}
        message={t('community.composer.photoRule')}
      />
      {picker.dialog}
      {/* The draft outlasts the screen, but a photo joins it only once it is prepared. */}
      <DiscardChangesDialog hasChanges={picker.isPreparing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
