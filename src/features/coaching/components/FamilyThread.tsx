import type { Child } from '@domain/children';
import { REPLY_TIME_WORKING_DAYS, type CoachThread } from '@domain/coaching';
import { isEmergency } from '@domain/emergency';
import { MAX_VIDEO_DURATION_SEC } from '@domain/media';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  illustrations,
  listContentStyle,
  QueryView,
  Screen,
  sizes,
  spacing,
} from '@/design-system';
import { EmergencyAdvice } from '@/features/safety';
import { useSyncedQuery } from '@/services/store';
import { useFamilyThread } from '../hooks/useFamilyThread';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { useMessages, type ThreadMessages } from '../hooks/useMessages';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';
import { ThreadComposer } from './ThreadComposer';
import { ThreadHeader } from './ThreadHeader';
import { ThreadNotice } from './ThreadNotice';

/** Returns the text of the family's messages that staff have neither answered nor closed. */
function listUnansweredTexts(
  { sentMessages, unsentMessages }: ThreadMessages,
  thread?: CoachThread | null,
): string[] {
  const waitingMessages =
    thread?.status === 'open'
      ? sentMessages.filter((message) => message.createdAt >= thread.statusChangedAt)
      : [];
  return [...unsentMessages.map((entry) => entry.payload), ...waitingMessages].map(({ text }) => text);
}

interface ConversationProps {
  childName: string;
  thread: CoachThread | null | undefined;
  messages: ThreadMessages;
  draftText: string;
}

function Conversation({ childName, thread, messages, draftText }: ConversationProps): ReactElement {
  const { t } = useTranslation();
  const hasMessages = messages.sentMessages.length + messages.unsentMessages.length > 0;
  const loadedQuery = useSyncedQuery(hasMessages || thread === null ? messages : undefined);
  const hasEmergency = [draftText, ...listUnansweredTexts(messages, thread)].some((text) =>
    isEmergency(text),
  );

  if (hasMessages) {
    const closedNotice =
      thread?.status === 'closed' ? (
        <ThreadNotice icon={Archive} text={t('coaching.thread.closed')} />
      ) : undefined;
    return (
      <MessageList
        messages={messages}
        viewerRole="parent"
        notice={hasEmergency ? <EmergencyAdvice /> : closedNotice}
      />
    );
  }
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={listContentStyle}>
      {hasEmergency ? (
        <EmergencyAdvice />
      ) : (
        <QueryView query={loadedQuery} skeleton={<MessagesSkeleton />}>
          {() => (
            <EmptyState
              isCompact
              title={t('coaching.thread.emptyTitle', { name: childName })}
              message={t('coaching.thread.emptyMessage', { seconds: MAX_VIDEO_DURATION_SEC })}
            />
          )}
        </QueryView>
      )}
    </ScrollView>
  );
}

interface FamilyThreadProps {
  child: Child;
  /** Text from another screen, which is added to the draft. */
  suggestedText?: string;
}

export function FamilyThread({ child, suggestedText }: FamilyThreadProps): ReactElement {
  const { t } = useTranslation();
  const threadKey = { userId: child.userId, childId: child.id };
  const messages = useMessages(threadKey);
  const thread = useFamilyThread(threadKey, messages.sentMessages[0]?.sequence ?? 0);
  const draft = useMessageDraft(threadKey);
  const coachName = thread?.coachName;
  const dayCount = REPLY_TIME_WORKING_DAYS;

  const appendToDraft = useEffectEvent((newText: string) => {
    const { text, media } = draft.content;
    if (!text.includes(newText)) draft.save({ text: text ? `${text}\n${newText}` : newText, media });
  });
  useEffect(() => {
    if (suggestedText) appendToDraft(suggestedText);
  }, [suggestedText]);

  return (
    <Screen
      isScrollable={false}
      headerContent={
        <ThreadHeader
          avatarName={coachName ?? ''}
          avatarImage={coachName ? undefined : illustrations.logoMark}
          title={
            coachName ? t('coaching.thread.coach', { name: coachName }) : t('coaching.thread.unknownCoach')
          }
          subtitle={t('coaching.thread.about', { name: child.name })}
        />
      }
      footer={
        <ThreadComposer
          threadKey={threadKey}
          draft={draft}
          placeholder={
            coachName
              ? t('coaching.composer.namedPlaceholder', { name: coachName })
              : t('coaching.composer.placeholder')
          }
        />
      }
    >
      <View style={styles.replyTime}>
        <ThreadNotice
          icon={Clock}
          text={
            coachName
              ? t('coaching.thread.namedReplyTime', { name: coachName, dayCount })
              : t('coaching.thread.replyTime', { dayCount })
          }
        />
      </View>
      <Conversation
        childName={child.name}
        thread={thread}
        messages={messages}
        draftText={draft.content.text}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  replyTime: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.xs },
});
