import {
  Button,
  createThemedStyles,
  FieldError,
  IconTile,
  radii,
  Row,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import {
  CameraPermissionNotice,
  MediaImage,
  useIsCameraDenied,
  type MediaPickerControls,
} from '@/features/media';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface AdventurePhotoFieldProps {
  /** Empty until a photo is picked. */
  photoId: string;
  error: string | undefined;
  picker: MediaPickerControls;
}

export function AdventurePhotoField({ photoId, error, picker }: AdventurePhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCameraDenied = useIsCameraDenied();
  const { openPicker, pickFrom, isPreparing, dialog } = picker;

  return (
    <Stack gap="md">
      {photoId ? (
        <View>
          <MediaImage mediaId={photoId} label={t('passport.form.photoLabel')} style={styles.photo} />
          <Button
            label={t('passport.form.changePhoto')}
            icon={Camera}
            variant="surface"
            size="medium"
            isLoading={isPreparing}
            onPress={openPicker}
            style={styles.changeButton}
          />
        </View>
      ) : (
        <>
          {isCameraDenied && <CameraPermissionNotice />}
          <Stack gap="md" align="center" style={[styles.prompt, error !== undefined && styles.invalidPrompt]}>
            {!isCameraDenied && <IconTile icon={ImagePlus} size={56} isRound />}
            <Stack>
              <Text variant="subheading" align="center">
                {t('passport.form.photoPrompt')}
              </Text>
              <Text variant="small" color="textSecondary" align="center">
                {t('passport.form.photoPrivacy')}
              </Text>
            </Stack>
            <Row wrap gap="sm" justify="center">
              {!isCameraDenied && (
                <Button
                  label={t('passport.form.camera')}
                  aria-label={t('passport.form.takePhoto')}
                  icon={Camera}
                  variant="tonal"
                  size="medium"
                  isDisabled={isPreparing}
                  onPress={() => pickFrom('camera', 'photo')}
                />
              )}
              <Button
                label={t('passport.form.library')}
                aria-label={t('passport.form.choosePhoto')}
                icon={ImageIcon}
                variant="tonal"
                size="medium"
                isLoading={isPreparing}
                onPress={() => pickFrom('library', 'photo')}
              />
            </Row>
            <FieldError message={error} />
          </Stack>
        </>
      )}
      {dialog}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.card },
  changeButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  prompt: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalidPrompt: { borderColor: colors.error },
}));
