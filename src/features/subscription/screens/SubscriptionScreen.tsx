import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroScreen, illustrations, Text } from '@/design-system';
import { useCatalog, useHasCourseAccess } from '@/features/catalog';
import type { ScreenProps } from '@/features/routes';
import { Benefits } from '../components/Benefits';
import { OfferSection } from '../components/OfferSection';
import { OwnedCoursesSection } from '../components/OwnedCoursesSection';
import { PlanSection } from '../components/PlanSection';
import { PurchaseLinks } from '../components/PurchaseLinks';
import { useSubscription } from '../hooks/useSubscription';

export function SubscriptionScreen({ navigation, route }: ScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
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
    <HeroScreen
      image={illustrations.sea}
      imageHeightRatio={courseId ? 0.24 : 0.32}
      onClose={() => navigation.goBack()}
    >
      <Text role="heading" variant="title" align="center">
        {t(subscription?.isActive ? 'subscription.activeTitle' : 'subscription.offerTitle')}
      </Text>
      <Benefits />
      {!subscription?.isActive && <OfferSection lockedCourse={lockedCourse} onPurchased={returnToCourse} />}
      {subscription && <PlanSection subscription={subscription} />}
      <OwnedCoursesSection />
      <PurchaseLinks />
    </HeroScreen>
  );
}
