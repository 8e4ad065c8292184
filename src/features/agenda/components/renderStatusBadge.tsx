import { hasEventEnded, hasEventStarted, isLiveWindowOpen, type AgendaEvent } from '@domain/agenda';
import Radio from 'lucide-react-native/icons/radio';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Badge } from '@/design-system';

/** Returns null when the event's time needs no remark. */
export function renderStatusBadge(event: AgendaEvent, now: number): ReactElement | null {
  if (hasEventEnded(event, now)) return <Badge tone="neutral" label={t('agenda.ended')} />;
  if (event.type === 'challenge' || !isLiveWindowOpen(event, now)) return null;
  return (
    <Badge
      tone="accent"
      icon={Radio}
      label={t(hasEventStarted(event, now) ? 'agenda.liveNow' : 'agenda.opensSoon')}
    />
  );
}
