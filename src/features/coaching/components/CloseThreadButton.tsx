import type { CloseThreadRequest, CoachThread } from '@domain/coaching';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton } from '@/design-system';
import { useServices } from '@/services/services';
import { showErrorToast, showToast } from '@/services/toast';

export function CloseThreadButton({ thread }: { thread: CoachThread }): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  // Captured when the dialog opens, so that the server refuses if a message arrives behind the dialog.
  const [request, setRequest] = useState<CloseThreadRequest | null>(null);
  const { userId, childId, messageCount, family } = thread;
  const closeThread = useMutation({
    mutationFn: (payload: CloseThreadRequest) => backend.callFunction('closeCoachThread', payload),
    onSuccess: () => showToast(t('coaching.staff.closeDone'), 'success'),
    onError: (error) => showErrorToast(error, { threadChanged: t('coaching.staff.threadChanged') }),
    onSettled: () => setRequest(null),
  });

  return (
    <>
      <IconButton
        icon={Archive}
        label={t('coaching.staff.close')}
        onPress={() => setRequest({ userId, childId, messageCount })}
      />
      <ConfirmDialog
        isVisible={request !== null}
        isLoading={closeThread.isPending}
        title={t('coaching.staff.closeTitle')}
        message={t('coaching.staff.closeMessage', { name: family.parentName })}
        confirmLabel={t('coaching.staff.closeConfirm')}
        cancelLabel={t('coaching.staff.closeCancel')}
        onConfirm={() => request && closeThread.mutate(request)}
        onCancel={() => setRequest(null)}
      />
    </>
  );
}
