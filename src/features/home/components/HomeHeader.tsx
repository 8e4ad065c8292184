import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, createThemedStyles, Pressable, radii, Row, spacing, Text } from '@/design-system';
import { ChildSwitcher } from '@/features/children';
import { useUnreadReplyCount } from '@/features/coaching';
import { useProfile } from '@/features/profile';
import { useAppNavigation } from '@/features/routes';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const unreadCount = useUnreadReplyCount();

  return (
    <Row gap="md" justify="space-between">
      <ChildSwitcher />
      <Pressable
        aria-label={unreadCount > 0 ? t('home.moreWithUnread', { count: unreadCount }) : t('home.more')}
        onPress={() => navigation.navigate('More')}
        style={styles.moreButton}
      >
        <Avatar name={profile.displayName || profile.email} size={42} />
        {unreadCount > 0 && (
          <View style={styles.unreadBadge}>
            <Text variant="caption" color="onAccent" align="center" allowFontScaling={false}>
              {unreadCount}
            </Text>
          </View>
        )}
      </Pressable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  moreButton: { alignItems: 'center', borderRadius: radii.pill, backgroundColor: colors.surface },
  unreadBadge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
