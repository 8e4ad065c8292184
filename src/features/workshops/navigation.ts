import type { ScreenDefinition } from '@/features/featureModule';
import { TicketDetailsScreen } from './screens/TicketDetailsScreen';
import { WorkshopEditorScreen } from './screens/WorkshopEditorScreen';
import { WorkshopSlotsScreen } from './screens/WorkshopSlotsScreen';
import { WorkshopsScreen } from './screens/WorkshopsScreen';

declare module '@/features/routes' {
  interface RouteParams {
    Workshops: undefined;
    TicketDetails: { ticketId: string };
    WorkshopSlots: { workshopId: string };
    WorkshopEditor: { workshopId: string } | undefined;
  }
}

export const workshopsScreens: ScreenDefinition[] = [
  { name: 'Workshops', component: WorkshopsScreen, path: 'workshops' },
  { name: 'TicketDetails', component: TicketDetailsScreen },
  { name: 'WorkshopSlots', component: WorkshopSlotsScreen },
  { name: 'WorkshopEditor', component: WorkshopEditorScreen },
];
