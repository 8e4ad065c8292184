import type { TestStatus } from '@domain/finalTest';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconComponent, type Tone } from '@/design-system';

const APPEARANCES: Record<TestStatus, { tone: Tone; icon?: IconComponent }> = {
  draft: { tone: 'neutral' },
  submitted: { tone: 'primary' },
  inReview: { tone: 'warning', icon: Eye },
  passed: { tone: 'success', icon: Check },
  needsRetry: { tone: 'warning', icon: RotateCcw },
};

export function StatusBadge({ status }: { status: TestStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`finalTest.statuses.${status}`)} {...APPEARANCES[status]} />;
}
