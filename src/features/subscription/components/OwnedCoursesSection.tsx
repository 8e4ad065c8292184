import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/design-system';
import { useOwnedCourses } from '../hooks/useOwnedCourses';

export function OwnedCoursesSection(): ReactElement | null {
  const { t } = useTranslation();
  const ownedCourses = useOwnedCourses();
  if (ownedCourses.length === 0) return null;

  return (
    <ListSection title={t('subscription.ownedSection')}>
      {ownedCourses.map((course) => (
        <ListRow key={course.id} icon={BookCheck} tone="success" title={course.title} />
      ))}
    </ListSection>
  );
}
