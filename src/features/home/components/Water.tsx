import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient as SvgGradient, Path, Stop } from 'react-native-svg';
import { artworkColors, useTheme } from '@/design-system';

const LIGHT_RAYS_PATH = 'M20 0h11L10 100h-20ZM55 0h7L52 100H36ZM82 0h10l4 100H74Z';

export function Water({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <LinearGradient colors={[colors.chainBackgroundStart, colors.chainBackgroundEnd]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <SvgGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={artworkColors.white} stopOpacity={0} />
              <Stop offset={0.12} stopColor={artworkColors.white} stopOpacity={0.035} />
            </SvgGradient>
          </Defs>
          <Path d={LIGHT_RAYS_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}
