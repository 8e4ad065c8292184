import type { CoachMessage } from '@domain/coaching';
import type { Role } from '@domain/profile';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, FieldError, sizes, spacing, Stack } from '@/design-system';
import type { ThreadMessages } from '../hooks/useMessages';
import type { UnsentMessage } from '../messages';
import { SentMessageBubble } from './SentMessageBubble';
import { UnsentMessageBubble } from './UnsentMessageBubble';

type ListItem = CoachMessage | UnsentMessage;

interface MessageListProps {
  messages: ThreadMessages;
  viewerRole: Role;
  /** Shown below the newest message. */
  notice?: ReactElement;
}

export function MessageList({ messages, viewerRole, notice }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { sentMessages, unsentMessages, earlierPage } = messages;
  const listRef = useRef<FlatList<ListItem>>(null);
  const newestUnsentId = unsentMessages[0]?.documentId;

  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  return (
    <FlatList<ListItem>
      ref={listRef}
      inverted
      tabIndex={0}
      data={[...unsentMessages, ...sentMessages]}
      keyExtractor={(item) => ('payload' in item ? item.documentId : item.id)}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {'payload' in item ? (
            <UnsentMessageBubble entry={item} />
          ) : (
            <SentMessageBubble message={item} isOwn={item.senderRole === viewerRole} />
          )}
        </View>
      )}
      onEndReached={earlierPage.isError ? undefined : earlierPage.loadMessages}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={notice}
      ListFooterComponent={
        earlierPage.isAvailable ? (
          <Stack align="center">
            <Button
              variant="plain"
              label={t('coaching.thread.loadEarlier')}
              isLoading={earlierPage.isLoading}
              onPress={earlierPage.loadMessages}
            />
            {earlierPage.isError && <FieldError message={t('coaching.thread.loadEarlierFailed')} />}
          </Stack>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` starts a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.sm,
  },
  item: { paddingVertical: 6 },
});
