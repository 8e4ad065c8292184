import { roleRequestSchema } from '@domain/account';
import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormTextField, Stack, Text } from '@/design-system';
import { EMAIL_INPUT_PROPS } from '@/features/auth';
import { getRefusalReason } from '@/services/backend/BackendError';
import { showErrorToast, showToast } from '@/services/toast';
import { useSetRoleMutation } from '../staffMembers';

function isEmailRefusal(reason: string | null): reason is 'memberNotFound' | 'ownRole' {
  return reason === 'memberNotFound' || reason === 'ownRole';
}

export function AddStaffForm(): ReactElement {
  const { t } = useTranslation();
  const setRoleMutation = useSetRoleMutation();
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(roleRequestSchema),
    defaultValues: { email: '', role: 'staff' as const },
  });

  const addStaffMember = handleSubmit(async (request) => {
    try {
      await setRoleMutation.mutateAsync(request);
      reset();
      showToast(t('staff.team.added', { email: request.email }), 'success');
    } catch (error) {
      const reason = getRefusalReason(error);
      if (isEmailRefusal(reason)) setError('email', { message: reason });
      else showErrorToast(error);
    }
  });

  return (
    <Card radius="row" gap="md">
      <Stack gap="xs">
        <Text role="heading" variant="subheading">
          {t('staff.team.addTitle')}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('staff.team.addMessage')}
        </Text>
      </Stack>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('staff.team.email')}
        errorMessage={(key) => t(`staff.team.${isEmailRefusal(key) ? key : 'emailInvalid'}`)}
        autoComplete="off"
      />
      <Button
        label={t('staff.team.add')}
        icon={UserPlus}
        size="medium"
        isLoading={formState.isSubmitting}
        onPress={addStaffMember}
      />
    </Card>
  );
}
