import type { ScreenDefinition } from '@/features/featureModule';
import { DocumentViewerScreen } from './screens/DocumentViewerScreen';
import { DownloadsScreen } from './screens/DownloadsScreen';

declare module '@/features/routes' {
  interface RouteParams {
    Downloads: undefined;
    /** `downloadId` is the id of a certificate or of a file in the catalog. */
    DocumentViewer: { downloadId: string };
  }
}

export const downloadsScreens: ScreenDefinition[] = [
  { name: 'Downloads', component: DownloadsScreen, path: 'downloads' },
  { name: 'DocumentViewer', component: DocumentViewerScreen, path: 'downloads/:downloadId' },
];
