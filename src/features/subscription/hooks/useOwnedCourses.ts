import { isCourseOwned } from '@domain/access';
import type { Course } from '@domain/catalog';
import { useCatalog, useEntitlements } from '@/features/catalog';

export function useOwnedCourses(): Course[] {
  const entitlements = useEntitlements();
  return useCatalog().courses.filter((course) => isCourseOwned(entitlements, course.id));
}
