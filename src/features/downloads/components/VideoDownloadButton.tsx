import { getCourseLessons, type Lesson } from '@domain/catalog';
import { getCopyStatus, getLessonSource, sumSizeBytes, type DownloadSource } from '@domain/downloads';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/design-system';
import { useCatalog, useHasCourseAccess } from '@/features/catalog';
import { useSession } from '@/services/session';
import { useDocuments } from '@/services/store';
import { cancelDownloads, formatFileSize, startDownloads } from '../actions';
import { savedDownloadsCollection } from '../collections';
import type { ProgressById } from '../DownloadQueue';
import { useDownloadProgress } from '../hooks/useDownloads';
import { DeleteDownloadsDialog } from './DeleteDownloadsDialog';

interface VideoDownloadButtonProps {
  scope: 'lesson' | 'course';
  title: string;
  lessons: Lesson[];
}

/** Returns null while none of `neededSources` is downloading. The rest of `sources` count as complete. */
function getTotalPercent(
  sources: DownloadSource[],
  neededSources: DownloadSource[],
  progressById: ProgressById,
): number | null {
  if (!neededSources.some((source) => source.id in progressById)) return null;
  const remainingBytes = neededSources.reduce(
    (totalBytes, source) => totalBytes + source.sizeBytes * (1 - (progressById[source.id] ?? 0) / 100),
    0,
  );
  return Math.round(100 * (1 - remainingBytes / sumSizeBytes(sources)));
}

/** Downloads, cancels or deletes the videos of `lessons`, whichever their state calls for. */
function VideoDownloadButton({ scope, title, lessons }: VideoDownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const savedById = new Map(useDocuments(savedDownloadsCollection).map((saved) => [saved.id, saved]));
  const sources = lessons.map(getLessonSource);
  const neededSources = sources.filter(
    (source) => getCopyStatus(source, savedById.get(source.id)) !== 'current',
  );
  const percent = useDownloadProgress((progressById) =>
    getTotalPercent(sources, neededSources, progressById),
  );

  function getDownloadLabel(): string {
    const size = formatFileSize(sumSizeBytes(neededSources));
    if (neededSources.every((source) => savedById.has(source.id)))
      return t('downloads.button.update', { size });
    if (neededSources.length < sources.length) return t('downloads.button.remaining', { size });
    return t(`downloads.button.${scope}.download`, { size });
  }

  function getChipProps(): ComponentProps<typeof Chip> {
    if (percent !== null) {
      const onPress = (): void =>
        cancelDownloads(
          session,
          neededSources.map((source) => source.id),
        );
      return { label: t('downloads.button.cancel', { percent }), icon: X, onPress };
    }
    if (neededSources.length === 0) {
      const onPress = (): void => setIsConfirmingDelete(true);
      return { label: t(`downloads.button.${scope}.saved`), icon: CircleCheck, onPress };
    }
    const onPress = (): void => void startDownloads(session, sources);
    return { label: getDownloadLabel(), icon: Download, onPress };
  }

  return (
    <>
      <Chip {...getChipProps()} />
      {isConfirmingDelete && (
        <DeleteDownloadsDialog
          title={t('downloads.confirmDelete.title', { title })}
          downloads={sources}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

export function LessonDownloadButton({ lesson }: { lesson: Lesson }): ReactElement | null {
  const hasCourseAccess = useHasCourseAccess();
  if (!hasCourseAccess(lesson.courseId)) return null;
  return <VideoDownloadButton scope="lesson" title={lesson.title} lessons={[lesson]} />;
}

export function CourseDownloadButton({ courseId }: { courseId: string }): ReactElement | null {
  const catalog = useCatalog();
  const hasCourseAccess = useHasCourseAccess();
  const course = catalog.courses.find(({ id }) => id === courseId);
  if (!course || !hasCourseAccess(courseId)) return null;
  return (
    <VideoDownloadButton scope="course" title={course.title} lessons={getCourseLessons(catalog, courseId)} />
  );
}
