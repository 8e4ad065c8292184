import {
  getContributionKey,
  REPORT_REASONS,
  type ContributionKey,
  type Post,
  type PostComment,
  type ReportRequest,
} from '@domain/community';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet, ConfirmDialog, IconButton, spacing, type SheetAction } from '@/design-system';
import { useSession } from '@/services/session';
import { showToast } from '@/services/toast';
import { blockAuthor } from '../blockedMembers';
import { useContributionMutation } from '../hooks/useContributionMutation';

type Overlay = 'menu' | 'report' | 'block' | 'delete';

interface ContributionMenuProps {
  contribution: Post | PostComment;
  /** Called when the member deletes the contribution or blocks its author. */
  onRemoved?: () => void;
}

export function ContributionMenu({ contribution, onRemoved }: ContributionMenuProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const key = getContributionKey(contribution);
  const kind = key.commentId ? 'comment' : 'post';
  const name = contribution.displayName;

  const closeOverlay = (): void => setOverlay(null);

  function finishRemoval(): void {
    closeOverlay();
    onRemoved?.();
  }

  const deletion = useContributionMutation<ContributionKey>('deleteContribution', finishRemoval);
  const report = useContributionMutation<ReportRequest>('reportContribution', () =>
    showToast(t('community.menu.reported'), 'success'),
  );

  const ownActions: SheetAction[] = [
    {
      label: t(`community.menu.delete.${kind}`),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];
  const otherActions: SheetAction[] = [
    { label: t(`community.menu.report.${kind}`), icon: Flag, onPress: () => setOverlay('report') },
    {
      label: t('community.menu.block', { name }),
      icon: UserX,
      isDestructive: true,
      onPress: () => setOverlay('block'),
    },
  ];
  const reportActions = REPORT_REASONS.map((reason) => ({
    label: t(`community.reasons.${reason}`),
    onPress: () => report.mutate({ ...key, reason }),
  }));

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        color="textSecondary"
        label={t(`community.menu.open.${kind}`, { name })}
        onPress={() => setOverlay('menu')}
        style={styles.button}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={t(`community.menu.title.${kind}`, { name })}
        actions={contribution.userId === session.userId ? ownActions : otherActions}
        onClose={closeOverlay}
      />
      <ActionSheet
        isVisible={overlay === 'report'}
        title={t('community.menu.reportTitle')}
        actions={reportActions}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'block'}
        isDestructive
        title={t('community.menu.blockTitle', { name })}
        message={t('community.menu.blockMessage')}
        confirmLabel={t('community.menu.blockConfirm')}
        onConfirm={() => {
          blockAuthor(session, contribution);
          finishRemoval();
        }}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        isDestructive
        title={t(`community.menu.deleteTitle.${kind}`)}
        message={t(`community.menu.deleteMessage.${kind}`)}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(key, { onError: closeOverlay })}
        onCancel={closeOverlay}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.sm } });
