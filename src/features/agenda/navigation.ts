import type { ScreenDefinition } from '@/features/featureModule';
import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventFormScreen } from './screens/EventFormScreen';
import { LiveStreamScreen } from './screens/LiveStreamScreen';

declare module '@/features/routes' {
  interface RouteParams {
    EventDetail: { eventId: string };
    LiveStream: { eventId: string };
    EventForm: { eventId?: string };
  }
}

export const agendaScreens: ScreenDefinition[] = [
  { name: 'EventDetail', component: EventDetailScreen, path: 'events/:eventId' },
  { name: 'LiveStream', component: LiveStreamScreen },
  { name: 'EventForm', component: EventFormScreen },
];
