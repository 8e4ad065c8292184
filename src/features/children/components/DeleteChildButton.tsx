import type { Child } from '@domain/children';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '@/design-system';
import { useSession } from '@/services/session';
import { showToast } from '@/services/toast';
import { deleteChild } from '../children';

export function DeleteChildButton({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmDeletion(): void {
    setIsDialogVisible(false);
    deleteChild(session, child.id);
    showToast(t('children.deletion.done', { name: child.name }));
  }

  return (
    <>
      <Button
        variant="destructive"
        size="medium"
        icon={Trash}
        label={t('children.deletion.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t('children.deletion.title', { name: child.name })}
        message={t('children.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
