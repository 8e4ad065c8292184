import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { artworkColors, useTheme } from '@/design-system';

const LIGHT_RAYS_PATH = 'M20 0h11L10 100h-20ZM55 0h7L52 100H36ZM82 0h10l4 100H74Z';

export function Water({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();

  return (
    <LinearGradient colors={[colors.chainBackgroundStart, colors.chainBackgroundEnd]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d={LIGHT_RAYS_PATH} fill={artworkColors.white} opacity={0.035} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}
