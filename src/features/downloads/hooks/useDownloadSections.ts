import type { Lesson } from '@domain/catalog';
import { getCertificateSource, getFileSource, getLessonSource, type DownloadSource } from '@domain/downloads';
import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { useCatalog } from '@/features/catalog';
import { useDocuments } from '@/services/store';
import { certificatesCollection, savedDownloadsCollection } from '../collections';
import { useDownloadProgress } from './useDownloads';

export interface DownloadListItem {
  source: DownloadSource;
  description: string;
  lesson?: Lesson;
}

export interface DownloadSection {
  key: 'certificates' | 'files' | 'videos';
  data: DownloadListItem[];
}

/** Lists every document, and the lessons that are saved or downloading. Only `videos` can be empty. */
export function useDownloadSections(): DownloadSection[] {
  const catalog = useCatalog();
  const certificates = useDocuments(certificatesCollection, { order: 'desc' });
  const savedDownloads = useDocuments(savedDownloadsCollection);
  const activeIds = useDownloadProgress(Object.keys);

  return useMemo(() => {
    const listedIds = new Set([...savedDownloads.map((saved) => saved.id), ...activeIds]);
    const courseTitles = new Map(catalog.courses.map((course) => [course.id, course.title]));
    const certificateItems = certificates.map((certificate) => ({
      source: getCertificateSource(certificate),
      description: format(certificate.createdAt, 'd MMMM yyyy'),
    }));
    const fileItems = catalog.files.map((file) => ({
      source: getFileSource(file),
      description: file.description,
    }));
    const videoItems = catalog.lessons
      .map((lesson) => ({
        source: getLessonSource(lesson),
        description: courseTitles.get(lesson.courseId) ?? '',
        lesson,
      }))
      .filter(({ source }) => listedIds.has(source.id));

    const sections: DownloadSection[] = [
      { key: 'certificates', data: certificateItems },
      { key: 'files', data: fileItems },
      { key: 'videos', data: videoItems },
    ];
    return sections.filter(({ key, data }) => key === 'videos' || data.length > 0);
  }, [catalog, certificates, savedDownloads, activeIds]);
}
