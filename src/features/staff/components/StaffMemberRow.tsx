import type { StaffMember } from '@domain/account';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, ConfirmDialog, IconButton, ListRow } from '@/design-system';
import { useProfile } from '@/features/profile';
import { showErrorToast, showToast } from '@/services/toast';
import { useSetRoleMutation } from '../staffMembers';

export function StaffMemberRow({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useProfile().id === member.id;
  const setRoleMutation = useSetRoleMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = member.displayName;

  async function removeRole(): Promise<void> {
    try {
      await setRoleMutation.mutateAsync({ email: member.email, role: 'parent' });
      showToast(t('staff.team.removed', { name }), 'success');
    } catch (error) {
      showErrorToast(error);
    }
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={member.email}
        trailing={
          isCurrentUser ? (
            <Badge label={t('staff.team.you')} />
          ) : (
            <IconButton
              icon={UserMinus}
              variant="plain"
              color="error"
              label={t('staff.team.removeLabel', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('staff.team.removeTitle', { name })}
        message={t('staff.team.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        isLoading={setRoleMutation.isPending}
        onConfirm={removeRole}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
