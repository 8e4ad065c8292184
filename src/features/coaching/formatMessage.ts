import type { CoachThread, FamilySummary } from '@domain/coaching';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { t } from 'i18next';
import { formatChildAge } from '@/features/children';

export function formatMessageTime(createdAt: number): string {
  if (isToday(createdAt)) return format(createdAt, 'HH:mm');
  return format(createdAt, isThisYear(createdAt) ? 'd MMM, HH:mm' : 'd MMM yyyy');
}

export function formatLastMessage(
  { lastMessage, coachName, family }: CoachThread,
  isFamily: boolean,
): string {
  const { senderRole, mediaKind } = lastMessage;
  const preview = lastMessage.preview || (mediaKind ? t(`coaching.mediaKinds.${mediaKind}`) : '');
  if (senderRole === 'parent' && isFamily) return t('coaching.list.ownPreview', { preview });
  return t('coaching.list.namedPreview', {
    name: senderRole === 'staff' && coachName ? coachName : family.parentName,
    preview,
  });
}

export function prefixChildAge({ birthDate }: FamilySummary, detail: string): string {
  const age = formatChildAge(birthDate);
  return age ? t('coaching.staff.ageAndDetail', { age, detail }) : detail;
}
