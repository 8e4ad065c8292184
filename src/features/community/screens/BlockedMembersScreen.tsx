import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, ListRow, ListSection, Screen, Text } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { useDocuments } from '@/services/store';
import { blockedMembersCollection, unblockMember } from '../blockedMembers';

export function BlockedMembersScreen({ navigation }: ScreenProps<'BlockedMembers'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const blockedMembers = useDocuments(blockedMembersCollection, { order: 'desc' });

  if (blockedMembers.length === 0) {
    return (
      <Screen title={t('community.blocked.title')}>
        <EmptyState
          title={t('community.blocked.emptyTitle')}
          message={t('community.blocked.emptyMessage')}
          action={{ label: t('community.backToFeed'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('community.blocked.title')}>
      <Text color="textSecondary">{t('community.blocked.explanation')}</Text>
      <ListSection>
        {blockedMembers.map(({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName}
            leading={<Avatar name={displayName} />}
            trailing={
              <Button
                variant="tonal"
                size="medium"
                label={t('community.blocked.unblock')}
                aria-label={t('community.blocked.unblockLabel', { name: displayName })}
                onPress={() => unblockMember(session, id)}
              />
            }
          />
        ))}
      </ListSection>
    </Screen>
  );
}
