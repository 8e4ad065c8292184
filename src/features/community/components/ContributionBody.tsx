import type { Post, PostComment } from '@domain/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/design-system';
import { MediaThumbnail } from '@/features/media';

export const PHOTO_ASPECT_RATIO = 16 / 10;

export function ContributionBody({ contribution }: { contribution: Post | PostComment }): ReactElement {
  const { t } = useTranslation();
  const photoId = 'photoId' in contribution ? contribution.photoId : null;

  return (
    <>
      <Text selectable align="auto">
        {contribution.text}
      </Text>
      {photoId && (
        <MediaThumbnail
          media={{ mediaId: photoId, kind: 'photo', durationSec: null }}
          label={t('community.photoLabel', { name: contribution.displayName })}
          style={styles.photo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
});
