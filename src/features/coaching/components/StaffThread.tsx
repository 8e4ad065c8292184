import type { ThreadKey } from '@domain/coaching';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listContentStyle, QueryView, Screen, sizes, spacing } from '@/design-system';
import { useSyncedQuery } from '@/services/store';
import { prefixChildAge } from '../formatMessage';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { useMessages } from '../hooks/useMessages';
import { useStaffThread } from '../hooks/useStaffThread';
import { CloseThreadButton } from './CloseThreadButton';
import { EarnedBeads } from './EarnedBeads';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';
import { MissingThread } from './MissingThread';
import { ThreadComposer } from './ThreadComposer';
import { ThreadHeader } from './ThreadHeader';
import { ThreadNotice } from './ThreadNotice';

export function StaffThread({ threadKey }: { threadKey: ThreadKey }): ReactElement {
  const { t } = useTranslation();
  const thread = useStaffThread(threadKey);
  const messages = useMessages(threadKey);
  const draft = useMessageDraft(threadKey);
  const loadedThreadQuery = useSyncedQuery(thread && messages.sentMessages.length > 0 ? thread : undefined);
  if (thread === null) return <MissingThread />;

  const family = thread?.family;
  const isClosed = thread?.status === 'closed';
  return (
    <Screen
      isScrollable={false}
      title={t('coaching.title')}
      headerContent={
        family && (
          <ThreadHeader
            avatarName={family.childName}
            title={family.childName}
            subtitle={prefixChildAge(family, t('coaching.staff.parent', { name: family.parentName }))}
          />
        )
      }
      headerRight={thread && !isClosed && <CloseThreadButton thread={thread} />}
      footer={
        family && (
          <ThreadComposer
            threadKey={threadKey}
            draft={draft}
            placeholder={t('coaching.composer.placeholder')}
          />
        )
      }
    >
      {family && (
        <View style={styles.beads}>
          <EarnedBeads beadKeys={family.earnedBeadKeys} />
        </View>
      )}
      <QueryView
        query={loadedThreadQuery}
        skeleton={
          <View style={listContentStyle}>
            <MessagesSkeleton />
          </View>
        }
      >
        {() => (
          <MessageList
            messages={messages}
            viewerRole="staff"
            notice={isClosed ? <ThreadNotice icon={Archive} text={t('coaching.staff.closed')} /> : undefined}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  beads: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.xs },
});
