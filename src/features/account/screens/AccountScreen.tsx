import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, Screen } from '@/design-system';
import { useOpenWebsitePage } from '@/services/website/useOpenWebsitePage';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';
import { DisplayNameForm } from '../components/DisplayNameForm';
import { ProfileHeader } from '../components/ProfileHeader';
import { SignOutRow } from '../components/SignOutRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const openWebsitePage = useOpenWebsitePage();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen title={t('account.title')}>
      <ProfileHeader />
      <DisplayNameForm />
      <ListSection title={t('account.legalSection')}>
        <ListRow icon={FileText} title={t('account.terms')} onPress={() => openWebsitePage('terms')} />
        <ListRow icon={ShieldCheck} title={t('account.privacy')} onPress={() => openWebsitePage('privacy')} />
      </ListSection>
      <ListSection title={t('account.leaveSection')}>
        <SignOutRow />
        <ListRow
          icon={Trash2}
          tone="error"
          title={t('account.delete.action')}
          onPress={() => setIsDeleting(true)}
        />
      </ListSection>
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
