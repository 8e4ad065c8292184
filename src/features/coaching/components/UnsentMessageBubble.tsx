import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, ConfirmDialog, Icon, IconButton, MessageBubble, Row, useTheme } from '@/design-system';
import { isOnline } from '@/services/network/connectivity';
import { useSendProgress } from '@/services/outbox';
import { useSession } from '@/services/session';
import { showToast } from '@/services/toast';
import { discardMessage, type UnsentMessage } from '../messages';
import { MessageMedia } from './MessageMedia';
import { MessageStatus } from './MessageStatus';

function SendingStatus({ uploadFraction }: { uploadFraction?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text =
    uploadFraction === undefined
      ? t('coaching.message.sending')
      : t('coaching.message.uploading', { percent: Math.round(uploadFraction * 100) });

  return <MessageStatus icon={<ActivityIndicator size="small" color={colors.textSecondary} />} text={text} />;
}

function FailedStatus({ entry }: { entry: UnsentMessage }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function retryMessage(): void {
    if (isOnline()) session.outbox.retry(entry);
    else showToast(t('errors.connection'), 'error');
  }

  return (
    <>
      <MessageStatus
        isError
        icon={<Icon icon={CircleAlert} color="error" size={14} strokeWidth={2.4} />}
        text={t(`coaching.message.failed.${entry.payload.media?.kind ?? 'text'}`)}
      />
      <Row gap="xs">
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={Trash}
          label={t('coaching.message.discard')}
          onPress={() => setIsDialogVisible(true)}
        />
        <Button
          variant="destructive"
          size="medium"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={retryMessage}
        />
      </Row>
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t('coaching.message.discardTitle')}
        message={t('coaching.message.discardMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => discardMessage(session, entry)}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

export function UnsentMessageBubble({ entry }: { entry: UnsentMessage }): ReactElement {
  const { text, media } = entry.payload;
  const isFailed = entry.status === 'failed';
  const reportedFraction = useSendProgress(entry.documentId) ?? 0;
  const uploadFraction = media && !isFailed ? reportedFraction : undefined;

  return (
    <MessageBubble
      isOwn
      text={text}
      footer={isFailed ? <FailedStatus entry={entry} /> : <SendingStatus uploadFraction={uploadFraction} />}
    >
      {media && <MessageMedia media={media} isFailed={isFailed} uploadFraction={uploadFraction} />}
    </MessageBubble>
  );
}
