import type { ScreenDefinition } from '@/features/featureModule';

declare module '@/features/routes' {
  interface RouteParams {
    AdventureForm: { adventureId?: string } | undefined;
  }
}

export const passportScreens: ScreenDefinition[] = [];
