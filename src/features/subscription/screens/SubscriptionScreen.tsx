import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HeroScreen, illustrations, Stack, Text } from '@/design-system';
import { useCatalog, useHasCourseAccess } from '@/features/catalog';
import type { ScreenProps } from '@/features/routes';
import { Benefits } from '../components/Benefits';
import { OfferSection } from '../components/OfferSection';
import { OwnedCoursesSection } from '../components/OwnedCoursesSection';
import { PlanSection } from '../components/PlanSection';
import { PurchaseLinks } from '../components/PurchaseLinks';
import { useSubscription } from '../hooks/useSubscription';

const IMAGE_ASPECT_RATIO = 1.6;
const MAX_IMAGE_HEIGHT = 280;

export function SubscriptionScreen({ navigation, route }: ScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
  const imageHeight = Math.min(useWindowDimensions().width / IMAGE_ASPECT_RATIO, MAX_IMAGE_HEIGHT);
  const subscription = useSubscription();
  const hasCourseAccess = useHasCourseAccess();
  const courseId = route.params?.courseId;
  const lockedCourse = useCatalog().courses.find(
    (course) => course.id === courseId && !hasCourseAccess(course.id),
  );

  // A user who came from a locked lesson returns to it, unless they left during the checkout.
  function returnToCourse(): void {
    if (courseId && navigation.isFocused()) navigation.goBack();
  }

  return (
    <HeroScreen image={illustrations.sea} imageHeight={imageHeight} onClose={() => navigation.goBack()}>
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {t(subscription?.isActive ? 'subscription.activeTitle' : 'subscription.offerTitle')}
      </Text>
      <Stack align="center">
        <Benefits />
      </Stack>
      {!subscription?.isActive && <OfferSection lockedCourse={lockedCourse} onPurchased={returnToCourse} />}
      {subscription && <PlanSection subscription={subscription} />}
      <OwnedCoursesSection />
      <PurchaseLinks />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: 310, alignSelf: 'center' } });
