import { getThreadId, getThreadRole } from '@domain/coaching';
import type { ReactElement } from 'react';
import { useChildren } from '@/features/children';
import type { ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { FamilyThread } from '../components/FamilyThread';
import { MissingThread } from '../components/MissingThread';
import { StaffThread } from '../components/StaffThread';

export function CoachThreadScreen({ route }: ScreenProps<'CoachThread'>): ReactElement {
  const threadKey = route.params;
  const { userId } = useSession();
  const child = useChildren().find(({ id }) => id === threadKey.childId);

  if (getThreadRole(threadKey, userId) === 'staff')
    return <StaffThread key={getThreadId(threadKey)} threadKey={threadKey} />;
  return child ? <FamilyThread key={child.id} child={child} /> : <MissingThread />;
}
