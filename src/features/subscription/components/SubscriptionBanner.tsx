import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, createThemedStyles, Icon, Row, Stack, Text } from '@/design-system';
import { useCatalog, useHasCourseAccess } from '@/features/catalog';
import { useAppNavigation } from '@/features/routes';
import { useSubscription } from '../hooks/useSubscription';

/** Renders nothing while every course is open. */
export function SubscriptionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { courses } = useCatalog();
  const hasCourseAccess = useHasCourseAccess();
  const hasSubscribedBefore = useSubscription() !== null;
  if (courses.every((course) => hasCourseAccess(course.id))) return null;

  return (
    <Card radius="row" onPress={() => navigation.navigate('Subscription')} style={styles.banner}>
      <Row gap="md">
        <Icon icon={LockKeyholeOpen} color="warning" size={26} />
        <Stack flex={1}>
          <Text variant="subheading">
            {t(hasSubscribedBefore ? 'subscription.banner.endedTitle' : 'subscription.banner.title')}
          </Text>
          <Text variant="small" color="warning">
            {t(hasSubscribedBefore ? 'subscription.banner.endedMessage' : 'subscription.banner.message')}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="warning" size={20} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { backgroundColor: colors.warningContainer },
}));
