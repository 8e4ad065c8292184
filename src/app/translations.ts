import { commonTranslations } from '@/design-system/translations';
import { accountTranslations } from '@/features/account/translations';
import { agendaTranslations } from '@/features/agenda/translations';
import { askTranslations } from '@/features/ask/translations';
import { authTranslations } from '@/features/auth/translations';
import { beadsTranslations } from '@/features/beads/translations';
import { catalogTranslations } from '@/features/catalog/translations';
import { childrenTranslations } from '@/features/children/translations';
import { coachingTranslations } from '@/features/coaching/translations';
import { communityTranslations } from '@/features/community/translations';
import { coursesTranslations } from '@/features/courses/translations';
import { downloadsTranslations } from '@/features/downloads/translations';
import { finalTestTranslations } from '@/features/final-test/translations';
import { homeTranslations } from '@/features/home/translations';
import { lessonTranslations } from '@/features/lesson/translations';
import { mediaTranslations } from '@/features/media/translations';
import { passportTranslations } from '@/features/passport/translations';
import { poolsTranslations } from '@/features/pools/translations';
import { progressTranslations } from '@/features/progress/translations';
import { safetyTranslations } from '@/features/safety/translations';
import { staffTranslations } from '@/features/staff/translations';
import { subscriptionTranslations } from '@/features/subscription/translations';
import { workshopsTranslations } from '@/features/workshops/translations';
import { navigationTranslations } from '@/navigation/translations';
import { errorsTranslations } from '@/services/toast/translations';

export const englishTranslations = {
  common: commonTranslations,
  errors: errorsTranslations,
  navigation: navigationTranslations,
  account: accountTranslations,
  agenda: agendaTranslations,
  ask: askTranslations,
  auth: authTranslations,
  beads: beadsTranslations,
  catalog: catalogTranslations,
  children: childrenTranslations,
  coaching: coachingTranslations,
  community: communityTranslations,
  courses: coursesTranslations,
  downloads: downloadsTranslations,
  finalTest: finalTestTranslations,
  home: homeTranslations,
  lesson: lessonTranslations,
  media: mediaTranslations,
  passport: passportTranslations,
  pools: poolsTranslations,
  progress: progressTranslations,
  safety: safetyTranslations,
  staff: staffTranslations,
  subscription: subscriptionTranslations,
  workshops: workshopsTranslations,
};
