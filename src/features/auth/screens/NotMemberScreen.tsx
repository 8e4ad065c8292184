import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/design-system';
import { signOutAndDeleteLocalData, useSession } from '@/services/session';
import { showErrorToast } from '@/services/toast';
import { useOpenWebsitePage } from '@/services/website/useOpenWebsitePage';

/** For a user who registered directly with Firebase. */
export function NotMemberScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const openWebsitePage = useOpenWebsitePage();

  return (
    <Screen>
      <EmptyState
        title={t('auth.notMember.title')}
        message={t('auth.notMember.message', { email: session.services.auth.getUser()?.email ?? '' })}
        action={{ label: t('auth.createAccount'), onPress: () => openWebsitePage('createAccount') }}
      />
      <Button
        label={t('auth.signOut')}
        variant="plain"
        onPress={() => signOutAndDeleteLocalData(session).catch(showErrorToast)}
      />
    </Screen>
  );
}
