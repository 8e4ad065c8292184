import type { ReactElement } from 'react';
import { Row } from '@/design-system';
import { CoachingShortcut } from '@/features/coaching';
import { DownloadsShortcut } from '@/features/downloads';

export function Shortcuts(): ReactElement {
  return (
    <Row gap="md" align="stretch" wrap>
      <CoachingShortcut />
      <DownloadsShortcut />
    </Row>
  );
}
