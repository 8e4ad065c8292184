import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ListRow } from '@/design-system';
import { useUnsentCount } from '@/services/outbox';
import { useServices } from '@/services/services';
import { showErrorToast } from '@/services/toast';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut(): void {
    setIsConfirming(false);
    auth.signOut().catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('account.signOut.action')}
        trailing={false}
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(unsentCount > 0 ? 'account.signOut.unsentTitle' : 'account.signOut.sentTitle')}
        message={unsentCount > 0 ? t('account.signOut.unsentMessage', { count: unsentCount }) : undefined}
        confirmLabel={t(unsentCount > 0 ? 'account.signOut.confirm' : 'account.signOut.action')}
        cancelLabel={t('account.signOut.cancel')}
        isDestructive={unsentCount > 0}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
