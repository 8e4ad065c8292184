import { getContributionKey, type ModerateRequest, type Post, type PostComment } from '@domain/community';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, ConfirmDialog, Notice, Row } from '@/design-system';
import { showToast } from '@/services/toast';
import { useContributionMutation } from '../hooks/useContributionMutation';
import { AuthorRow } from './AuthorRow';
import { ContributionBody } from './ContributionBody';

export function ModerationCard({ contribution }: { contribution: Post | PostComment }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useContributionMutation<ModerateRequest>('moderateContribution', ({ verdict }) =>
    showToast(t(`community.moderation.done.${verdict}`), 'success'),
  );
  const { hidden, reportCount, reportReasons } = contribution;
  const key = getContributionKey(contribution);
  const kind = key.commentId ? 'comment' : 'post';
  const pendingVerdict = mutation.isPending ? mutation.variables.verdict : null;

  function confirmRemoval(): void {
    setIsConfirming(false);
    mutation.mutate({ ...key, verdict: 'remove' });
  }

  const visibilityBadge = hidden ? (
    <Badge tone="error" icon={EyeOff} label={t('community.moderation.hidden')} />
  ) : (
    <Badge icon={Eye} label={t('community.moderation.visible')} />
  );

  return (
    <Card role="article" gap="md">
      <AuthorRow contribution={contribution} trailing={visibilityBadge} />
      <ContributionBody contribution={contribution} />
      <Notice
        tone="warning"
        icon={Flag}
        title={t(`community.moderation.summary.${kind}`, { count: reportCount })}
        message={reportReasons.map((reason) => t(`community.reasons.${reason}`)).join(' · ')}
      />
      <Row gap="sm" wrap>
        <Button
          variant="destructive"
          size="medium"
          icon={Trash}
          label={t('common.remove')}
          isLoading={pendingVerdict === 'remove'}
          isDisabled={pendingVerdict === 'restore'}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
        <Button
          variant="tonal"
          size="medium"
          icon={Check}
          label={t(hidden ? 'community.moderation.restore' : 'community.moderation.keep')}
          isLoading={pendingVerdict === 'restore'}
          isDisabled={pendingVerdict === 'remove'}
          onPress={() => mutation.mutate({ ...key, verdict: 'restore' })}
          style={styles.action}
        />
      </Row>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t(`community.moderation.removeTitle.${kind}`)}
        message={t(`community.menu.deleteMessage.${kind}`)}
        confirmLabel={t('common.remove')}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
