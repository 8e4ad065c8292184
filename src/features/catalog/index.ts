export { readCatalog, readEntitlements } from './collections';
export { LessonCover } from './components/LessonCover';
export { LessonLink } from './components/LessonLink';
export { useEntitlements, useHasActiveSubscription, useHasCourseAccess } from './hooks/useAccess';
export { CatalogContext, useCatalog, useCatalogQuery, useLessonMarkdown } from './hooks/useCatalog';
