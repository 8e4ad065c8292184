export { DownloadsRow } from './components/DownloadsRow';
export { DownloadsShortcut } from './components/DownloadsShortcut';
export { CourseDownloadButton, LessonDownloadButton } from './components/VideoDownloadButton';
export { getOfflineVideoUri } from './savedFiles';
