import type { Lesson } from '@domain/catalog';
import { isBelowMinimumAge, type Child } from '@domain/children';
import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/design-system';

const MONTHS_PER_YEAR = 12;

export function AgeNotice({ lesson, child }: { lesson: Lesson; child: Child }): ReactElement | null {
  const { t } = useTranslation();
  const ageMonths = lesson.minimumAgeMonths;
  if (!isBelowMinimumAge(child, ageMonths, new Date())) return null;

  const title =
    ageMonths % MONTHS_PER_YEAR === 0
      ? t('lesson.age.years', { count: ageMonths / MONTHS_PER_YEAR })
      : t('lesson.age.months', { count: ageMonths });
  return (
    <Notice tone="info" icon={Baby} title={title} message={t('lesson.age.message', { name: child.name })} />
  );
}
