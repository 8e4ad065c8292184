import type { CoachMessage } from '@domain/coaching';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, MessageBubble } from '@/design-system';
import { formatMessageTime } from '../formatMessage';
import { MessageMedia } from './MessageMedia';
import { MessageStatus } from './MessageStatus';

export const SentMessageBubble = memo(function SentMessageBubble({
  message,
  isOwn,
}: {
  message: CoachMessage;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const time = formatMessageTime(message.createdAt);
  const signature = t('coaching.message.signature', { name: message.senderName, time });
  // Several coaches share a thread, so a reply always names its sender.
  const ownStatus = message.senderRole === 'staff' ? signature : t('coaching.message.sent', { time });

  return (
    <MessageBubble
      isOwn={isOwn}
      text={message.text}
      footer={
        isOwn ? (
          <MessageStatus icon={<Icon icon={CheckCheck} color="textSecondary" size={14} />} text={ownStatus} />
        ) : (
          signature
        )
      }
    >
      {message.media && <MessageMedia media={message.media} />}
    </MessageBubble>
  );
});
