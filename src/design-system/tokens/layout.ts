import { useWindowDimensions } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { card: 28, row: 22, input: 18, thumbnail: 18, iconTile: 12, pill: 999 } as const;

export const sizes = {
  screenPadding: spacing.xl,
  touchTarget: 48,
  button: 56,
  icon: 22,
  navigationRail: 104,
  maxContentWidth: 680,
  tabletBreakpoint: 768,
} as const;

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
