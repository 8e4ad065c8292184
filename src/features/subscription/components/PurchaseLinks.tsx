import { hasActiveSubscription } from '@domain/access';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, spacing } from '@/design-system';
import { useProfile } from '@/features/profile';
import { getServerTime, useSession } from '@/services/session';
import { showErrorToast, showToast } from '@/services/toast';
import { useOpenWebsitePage } from '@/services/website/useOpenWebsitePage';

export function PurchaseLinks(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = useProfile();
  const openWebsitePage = useOpenWebsitePage();

  const restoreMutation = useMutation({
    mutationFn: () => session.services.billing.restore(),
    onSuccess: (entitlements) => {
      const hasAccess =
        hasActiveSubscription(entitlements, getServerTime(session)) ||
        entitlements.some((entitlement) => entitlement.kind === 'course');
      if (hasAccess) showToast(t('subscription.restored'), 'success');
      else showToast(t('subscription.nothingToRestore', { email }));
    },
    onError: (error) => showErrorToast(error),
  });

  return (
    <Row justify="center" wrap>
      <Button
        variant="plain"
        label={t('subscription.restore')}
        isLoading={restoreMutation.isPending}
        onPress={() => restoreMutation.mutate()}
        style={styles.link}
      />
      <Button
        variant="plain"
        label={t('subscription.terms')}
        onPress={() => openWebsitePage('terms')}
        style={styles.link}
      />
      <Button
        variant="plain"
        label={t('subscription.privacy')}
        onPress={() => openWebsitePage('privacy')}
        style={styles.link}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: spacing.md } });
