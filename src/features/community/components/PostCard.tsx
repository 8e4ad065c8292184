import type { Post } from '@domain/community';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Pressable, sizes, spacing, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { AuthorRow } from './AuthorRow';
import { ContributionBody } from './ContributionBody';
import { ContributionMenu } from './ContributionMenu';

export function PostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card role="article" gap="sm" style={styles.card}>
      <AuthorRow contribution={post} trailing={<ContributionMenu contribution={post} />} />
      <ContributionBody contribution={post} />
      <Pressable
        role="link"
        onPress={() => navigation.navigate('Post', { postId: post.id })}
        style={styles.commentsLink}
      >
        <Icon icon={MessageCircle} color="primary" size={20} />
        <Text variant="label" color="primary">
          {t('community.commentCount', { count: post.commentCount })}
        </Text>
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  commentsLink: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
  },
});
