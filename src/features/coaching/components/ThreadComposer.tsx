import { MAX_MESSAGE_LENGTH, messageContentSchema, type ThreadKey } from '@domain/coaching';
import type { MediaAttachment } from '@domain/media';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardChangesDialog, IconButton, MessageComposer, Row, Text } from '@/design-system';
import { deleteLocalMedia, MediaThumbnail, useMediaPicker } from '@/features/media';
import { useSession } from '@/services/session';
import type { MessageDraft } from '../hooks/useMessageDraft';
import { enqueueMessage } from '../messages';

const MEDIA_KINDS = ['photo', 'video'] as const;
const COUNTER_VISIBLE_LENGTH = MAX_MESSAGE_LENGTH * 0.9;

interface ThreadComposerProps {
  threadKey: ThreadKey;
  draft: MessageDraft;
  placeholder: string;
}

export function ThreadComposer({ threadKey, draft, placeholder }: ThreadComposerProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [error, setError] = useState<string>();
  const { text, media } = draft.content;
  const picker = useMediaPicker({
    target: { purpose: 'coaching', ...threadKey },
    kinds: MEDIA_KINDS,
    onPicked: replaceMedia,
  });

  function replaceMedia(newMedia: MediaAttachment | null): void {
    if (media) void deleteLocalMedia(session, media.mediaId);
    setError(undefined);
    draft.save({ text, media: newMedia });
  }

  function changeText(newText: string): void {
    setError(undefined);
    draft.save({ text: newText, media });
  }

  function sendMessage(): void {
    const result = messageContentSchema.safeParse(draft.content);
    if (!result.success) {
      const isTooLong = result.error.issues.some((issue) => issue.message === 'tooLong');
      setError(
        isTooLong
          ? t('coaching.composer.tooLong', { limit: MAX_MESSAGE_LENGTH })
          : t('coaching.composer.empty'),
      );
      return;
    }
    session.store.runTransaction(() => {
      enqueueMessage(session, threadKey, result.data);
      draft.clear();
    });
  }

  return (
    <>
      {media && (
        <Row gap="md">
          <MediaThumbnail
            media={media}
            label={t(`coaching.mediaKinds.${media.kind}`)}
            style={styles.thumbnail}
          />
          <Text variant="label" style={styles.attachmentText}>
            {t(`coaching.composer.attached.${media.kind}`)}
          </Text>
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={X}
            label={t('coaching.composer.removeAttachment')}
            onPress={() => replaceMedia(null)}
          />
        </Row>
      )}
      <MessageComposer
        value={text}
        placeholder={placeholder}
        error={error}
        characterLimit={text.length > COUNTER_VISIBLE_LENGTH ? MAX_MESSAGE_LENGTH : undefined}
        leading={
          <IconButton
            variant="tonal"
            size={52}
            icon={Camera}
            label={t('coaching.composer.attach')}
            isDisabled={picker.isPreparing}
            onPress={picker.openPicker}
          />
        }
        onChangeText={changeText}
        onSend={sendMessage}
      />
      {picker.dialog}
      <DiscardChangesDialog hasChanges={picker.isPreparing} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 68 },
  attachmentText: { flex: 1 },
});
